import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useDayColor, useToday } from "../../contexts/services";
import { useDayItems } from "../../contexts/useDayItems";
import AppText from "../common/AppText";
import { openDay, openItem } from "../common/navigation";
import Tappable from "../common/Tappable";
import Thumbnail from "../Picture/Thumbnail";
import DayFrame from "./DayFrame";
import DayNumber from "./DayNumber";

export default function WeekColumn({ day, count }) {
  const { wording, isNarrow } = useLook();
  const today = useToday();
  const color = useDayColor(day);
  const { items, loadMore } = useDayItems(day);

  const renderItem = ({ item }) => (
    <Tappable
      testID={`item-${item.id}`}
      label={wording.describeItem(item)}
      onPress={() => openItem(item.id)}
      style={styles.slot}
    >
      <Thumbnail item={item} style={styles.picture} />
    </Tappable>
  );

  return (
    <View style={styles.fill}>
      <DayFrame tint={color.tint} isToday={day === today}>
        <Tappable
          testID={`day-${day}`}
          label={wording.describeDay(day, today, count)}
          onPress={() => openDay(day)}
          style={[styles.head, { backgroundColor: color.band }]}
        >
          <AppText type="tag" color={color.text} maxScale={1.2} isCentered>
            {wording.shortWeekday(day)}
          </AppText>
          <DayNumber day={day} isComing={day > today} isSmall={isNarrow} color={color} />
        </Tappable>
        <View style={styles.fill}>
          {items?.length > 0 && (
            <View style={StyleSheet.absoluteFill}>
              <FlashList
                data={items}
                keyExtractor={(item) => item.id}
                renderItem={renderItem}
                onEndReached={loadMore}
                maintainVisibleContentPosition={{ disabled: true }}
                nestedScrollEnabled
                showsVerticalScrollIndicator={false}
              />
            </View>
          )}
        </View>
      </DayFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { minWidth: 0, minHeight: 62, justifyContent: "center" },
  slot: { minWidth: 0, justifyContent: "center", paddingHorizontal: 4, paddingTop: 6 },
  picture: {
    width: "100%",
    aspectRatio: 0.88,
    borderRadius: radii.cell - 2,
    borderWidth: 2,
    borderColor: colors.white
  }
});
