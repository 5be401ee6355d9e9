import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Tick from "../common/Tick";
import PictureCard from "../Picture/PictureCard";

/** With `isTicked` given, the card is a tick box. */
export default function ItemCard({ item, isTicked, onPress }) {
  const wording = useWording();
  const canBeTicked = isTicked !== undefined;

  return (
    <PictureCard
      item={item}
      testID={`item-${item.id}`}
      label={wording.describeItem(item)}
      onPress={onPress}
      {...(canBeTicked && { role: "checkbox", "aria-checked": isTicked })}
    >
      <AppText numberOfLines={3} style={item.cancelled === 1 && styles.crossedOut}>
        {item.caption}
      </AppText>
      <View style={styles.facts}>
        {item.cancelled === 1 && (
          <AppText type="tag" color={colors.rose} style={styles.cancelled}>
            {wording.t("item.cancelled")}
          </AppText>
        )}
        {item.kind === "video" && <Icon name="video-outline" size={20} />}
        {item.audioUri && <Icon name="microphone" size={20} />}
        <AppText type="small">{wording.time(item.shownTime)}</AppText>
        {canBeTicked && <Tick isOn={isTicked} style={styles.tick} />}
      </View>
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  crossedOut: { textDecorationLine: "line-through" },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4
  },
  cancelled: { flexGrow: 1 },
  tick: { marginLeft: 6 }
});
