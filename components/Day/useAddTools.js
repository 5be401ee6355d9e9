import { useWording } from "../../contexts/look";
import { useActions, useAppStore } from "../../contexts/services";
import { open } from "../common/navigation";

/** The two ways to put a picture on a day, as button props. */
export function useAddTools(day) {
  const { t } = useWording();
  const { adding } = useActions();
  const isRefused = useAppStore("access", ({ library }) => library === "refused");
  const isPicking = useAppStore("work", (work) => work.isPicking);

  return [
    { icon: "camera-outline", text: t("camera.title"), onPress: () => open(`/camera?from=${day}`) },
    {
      icon: isPicking ? "timer-sand" : "image-plus-outline",
      text: t("add.short"),
      label: t("add.fromLibrary"),
      disabled: isRefused || isPicking,
      onPress: () => adding.pick(day)
    }
  ];
}
