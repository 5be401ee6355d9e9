import { ScrollView, StyleSheet, View } from "react-native";
import { spacing, TARGET } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { clamp } from "../../utils/lists";
import PhoneBanners from "../common/PhoneBanners";
import Screen from "../common/Screen";
import DayTiles from "./DayTiles";
import HomeBar from "./HomeBar";
import ImportProgress from "./ImportProgress";
import PeriodCard from "./PeriodCard";
import PeriodStepper from "./PeriodStepper";
import ViewToggle from "./ViewToggle";

export default function HomeScreen() {
  const { width, isWide, isShort } = useLook();
  // Seven columns of full size come before any margin.
  const gutter = clamp((width - 7 * TARGET) / 2, 0, spacing.gutter);

  return (
    <Screen header={<HomeBar />}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
        <PhoneBanners />
        {!isWide && !isShort && <ViewToggle style={styles.toggle} />}
        {!isWide && <PeriodStepper style={styles.stepper} />}
        <View style={[styles.main, isWide && styles.wide, isWide && !isShort && styles.roomy]}>
          <PeriodCard style={{ marginLeft: gutter, marginRight: isWide ? 0 : gutter }} />
          <DayTiles />
        </View>
      </ScrollView>
      <ImportProgress />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  toggle: { marginHorizontal: spacing.gutter },
  stepper: { marginHorizontal: spacing.tight },
  main: { flexGrow: 1 },
  wide: { flexDirection: "row" },
  roomy: { paddingBottom: spacing.gutter }
});
