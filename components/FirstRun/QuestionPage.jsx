import { ScrollView, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Emblem from "../common/Emblem";
import { goBack } from "../common/navigation";
import Screen from "../common/Screen";
import TitleBar from "../Header/TitleBar";

const PAGES = 3;

export default function QuestionPage({ number, icon, title, text, next, children }) {
  const { wording, isShort } = useLook();

  const header =
    number === 1 ? (
      <AppText type="name" color={colors.rose} maxScale={1.3} isCentered style={styles.name}>
        Dagsaga
      </AppText>
    ) : (
      <TitleBar
        title={wording.t("common.position", { number, total: PAGES })}
        onBack={() => goBack("/welcome")}
      />
    );

  return (
    <Screen header={header}>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.content]}>
        {!isShort && <Emblem icon={icon} />}
        <AppText type="title" role="heading" maxScale={1.5} isCentered>
          {title}
        </AppText>
        <AppText isCentered>{text}</AppText>
        {children}
      </ScrollView>
      <View style={styles.column}>
        <ActionButton testID="next" tone="main" icon="arrow-right" isIconLast {...next} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { paddingTop: spacing.snug },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 520,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.snug
  },
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.cards }
});
