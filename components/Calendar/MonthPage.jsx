import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { InSightContext } from "../../contexts/inSight";
import { useQuery } from "../../contexts/useQuery";
import MonthWeeks from "./MonthWeeks";

export default function MonthPage({ month, isShown, size }) {
  const covers = useQuery("covers", `${month}-01`, `${month}-31`);
  // Out of sight, drawing gives way to taps.
  const unhurried = useDeferredValue(covers);
  const isInSight = useDeferredValue(isShown);
  if (!size || !(isShown || unhurried)) return null;

  return (
    <View
      aria-hidden={!isShown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}
    >
      <InSightContext value={isInSight}>
        <MonthWeeks month={month} covers={isShown ? covers : unhurried} size={size} />
      </InSightContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: none`, under which pictures wouldn't load.
  hidden: { opacity: 0, visibility: "hidden", pointerEvents: "none" }
});
