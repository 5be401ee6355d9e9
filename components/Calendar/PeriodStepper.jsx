import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { radii } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { monthOf } from "../../utils/days";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Tappable from "../common/Tappable";
import MonthJump from "./MonthJump";
import { usePeriod } from "./usePeriod";

const LONG_TITLE = 17;

export default function PeriodStepper({ style }) {
  const { wording, isNarrow } = useLook();
  const period = usePeriod();
  const [isJumping, setIsJumping] = useState(false);
  const title = period.title();

  const arrow = (direction, count, icon) => (
    <ActionButton
      testID={direction}
      tone="plain"
      icon={icon}
      iconSize={30}
      label={wording.t(`calendar.${direction}.${period.view}`)}
      disabled={!period.canStep(count)}
      onPress={() => period.step(count)}
    />
  );

  function jumpTo(month) {
    setIsJumping(false);
    period.show(`${month}-01`);
  }

  return (
    <View style={[styles.row, style]}>
      {arrow("previous", -1, "chevron-left")}
      <Tappable
        label={`${title}, ${wording.t("calendar.chooseMonth")}`}
        onPress={() => setIsJumping(true)}
        style={styles.title}
      >
        <AppText
          type={isNarrow || title.length > LONG_TITLE ? "heading" : "title"}
          maxScale={1.3}
          isCentered
          style={styles.text}
        >
          {title}
        </AppText>
        <Icon name="menu-down" size={22} />
      </Tappable>
      {arrow("next", 1, "chevron-right")}
      {isJumping && (
        <MonthJump
          shown={monthOf(period.start)}
          onChoose={jumpTo}
          onCancel={() => setIsJumping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  title: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile
  },
  text: { flexShrink: 1 }
});
