import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";

/** A long list of cards, in two columns on a tablet. Each entry has an `id`. */
export default function CardList({ header, renderCard, columns, ...rest }) {
  const { isTablet } = useLook();
  return (
    <View style={styles.fill}>
      <FlashList
        numColumns={columns ?? (isTablet ? 2 : 1)}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <View style={styles.slot}>{renderCard(item)}</View>}
        ListHeaderComponent={header || null}
        // Otherwise a picture that is added first lands above the visible part.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: spacing.gutter - spacing.cards / 2, paddingBottom: spacing.tight },
  slot: { padding: spacing.cards / 2 }
});
