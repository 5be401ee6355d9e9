import { StyleSheet, View } from "react-native";
import { radii } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { useQuery } from "../../contexts/useQuery";
import { openItem } from "../common/navigation";
import Tappable from "../common/Tappable";
import Thumbnail from "../Picture/Thumbnail";

export default function StripPage({ ids, perPage, isShown }) {
  const wording = useWording();
  const items = useQuery("itemsById", ids) ?? [];

  return (
    <View style={styles.page}>
      {items.map((item) => (
        <View key={item.id} style={[styles.slot, { width: `${100 / perPage}%` }]}>
          <Tappable
            testID={`item-${item.id}`}
            label={`${wording.date(item.calendarDate)}, ${wording.describeItem(item)}`}
            tabIndex={isShown ? 0 : -1}
            onPress={() => openItem(item.id)}
            style={styles.picture}
          >
            <Thumbnail item={item} style={styles.picture} />
          </Tappable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: "row" },
  slot: { paddingHorizontal: 4 },
  picture: { flex: 1, borderRadius: radii.tile }
});
