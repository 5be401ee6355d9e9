import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useDayColor, useSetting } from "../../contexts/services";
import { useDayItems } from "../../contexts/useDayItems";
import ActionButton from "../common/ActionButton";
import { open, openItem } from "../common/navigation";
import PhoneBanners from "../common/PhoneBanners";
import Screen from "../common/Screen";
import WeekdayBand from "../Header/WeekdayBand";
import CardList from "../common/CardList";
import DayTools from "./DayTools";
import EmptyDay from "./EmptyDay";
import ItemCard from "./ItemCard";

export default function DayScreen({ day }) {
  const { wording, isShort, isWide } = useLook();
  const isLocked = useSetting("locked");
  const { items, loadMore } = useDayItems(day);
  // A phone on its side has no height to spare, so the button stands beside the list.
  const isLow = isWide && isShort;

  return (
    <Screen header={<WeekdayBand day={day} />} dayColor={useDayColor(day)}>
      {items?.length === 0 && <EmptyDay day={day} />}
      {items?.length > 0 && (
        <>
          <View style={[styles.main, isLow && styles.low]}>
            <ActionButton
              testID="play"
              tone="main"
              icon="play"
              iconSize={32}
              text={wording.t("day.play")}
              onPress={() => open(`/slideshow/${day}`)}
              style={[styles.play, !isShort && styles.tallPlay, isLow && styles.sidePlay]}
            />
            <CardList
              data={items}
              header={!isLocked && <PhoneBanners style={styles.banner} />}
              renderCard={(item) => <ItemCard item={item} onPress={() => openItem(item.id)} />}
              onEndReached={loadMore}
            />
          </View>
          {!isLocked && <DayTools day={day} />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  low: { flexDirection: "row" },
  play: { marginHorizontal: spacing.gutter, marginTop: spacing.cards, marginBottom: spacing.tight },
  tallPlay: { minHeight: 72 },
  sidePlay: { flexDirection: "column", width: "29%", marginRight: 0, marginTop: spacing.tight },
  banner: { marginHorizontal: spacing.tight, marginTop: spacing.tight }
});
