import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { useDayColor, useToday } from "../../contexts/services";
import { clamp } from "../../utils/lists";
import CountBadge from "../common/CountBadge";
import { openDay } from "../common/navigation";
import Tappable from "../common/Tappable";
import Thumbnail from "../Picture/Thumbnail";
import DayFrame from "./DayFrame";
import DayNumber from "./DayNumber";

const INSET = 8;
const BAND = { lowest: 21, full: 29 };
const SIDE_BAND = 32;

export default function DayCell({ day, cover, width, height }) {
  const wording = useWording();
  const today = useToday();
  const color = useDayColor(day);

  const band = clamp(Math.round(height * 0.34), BAND.lowest, BAND.full);
  const roomBelow = Math.min(width, height - band);
  const roomBeside = Math.min(width - SIDE_BAND, height);
  // A low, wide cell has its number beside the picture, which can then be larger.
  const isFlat = roomBeside > roomBelow;
  const side = Math.max(roomBelow, roomBeside) - INSET;

  return (
    <Tappable
      testID={`day-${day}`}
      label={wording.describeDay(day, today, cover?.count ?? 0)}
      onPress={() => openDay(day)}
      style={styles.cell}
    >
      <DayFrame tint={color.tint} isToday={day === today} style={isFlat && styles.flat}>
        <DayNumber
          day={day}
          isComing={day > today}
          isSmall={band < BAND.full}
          color={color}
          style={isFlat ? styles.sideBand : { height: band }}
        />
        <View style={styles.body}>
          {cover && (
            <Thumbnail item={cover} style={[styles.picture, { width: side, height: side }]} />
          )}
        </View>
      </DayFrame>
      {cover && <CountBadge count={cover.count} style={styles.count} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minWidth: 0, borderRadius: radii.cell },
  flat: { flexDirection: "row" },
  sideBand: { width: SIDE_BAND, flexDirection: "column" },
  body: { flex: 1, alignItems: "center", justifyContent: "center" },
  picture: { borderRadius: radii.round, borderWidth: 2, borderColor: colors.white },
  count: { right: 3, bottom: 3 }
});
