import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import Screen from "../common/Screen";
import TitleBar from "../Header/TitleBar";
import BackupSection from "./BackupSection";
import CalendarSection from "./CalendarSection";
import LockSection from "./LockSection";
import PicturesSection from "./PicturesSection";
import SlideshowSection from "./SlideshowSection";
import SpeechSection from "./SpeechSection";
import StorageSection from "./StorageSection";
import TouchSection from "./TouchSection";

const ROOM_FOR_TWO_COLUMNS = 740;

export default function SettingsScreen() {
  const { wording, width, textScale } = useLook();
  const hasColumns = width / textScale >= ROOM_FOR_TWO_COLUMNS;
  const column = [styles.sections, hasColumns && styles.half];

  return (
    <Screen header={<TitleBar title={wording.t("settings.title")} />}>
      <ScrollView contentContainerStyle={[styles.page, styles.sections, hasColumns && styles.row]}>
        <View style={column}>
          <CalendarSection />
          <PicturesSection />
          <SlideshowSection />
          <SpeechSection />
        </View>
        <View style={column}>
          <LockSection />
          <TouchSection />
          <BackupSection />
          <StorageSection />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.gutter, paddingTop: 4 },
  sections: { gap: spacing.sections },
  row: { flexDirection: "row" },
  half: { flex: 1 }
});
