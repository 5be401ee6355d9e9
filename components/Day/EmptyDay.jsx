import { StyleSheet } from "react-native";
import { useWording } from "../../contexts/look";
import { useSetting } from "../../contexts/services";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import PhoneBanners from "../common/PhoneBanners";
import { useAddTools } from "./useAddTools";

export default function EmptyDay({ day }) {
  const { t } = useWording();
  const isLocked = useSetting("locked");
  const [camera, library] = useAddTools(day);

  return (
    <EmptyState icon="image-outline" title={t("day.empty")}>
      {!isLocked && (
        <>
          <ActionButton tone="main" {...library} text={library.label} />
          <ActionButton {...camera} />
          <PhoneBanners style={styles.banner} />
        </>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0 }
});
