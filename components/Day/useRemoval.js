import { useWording } from "../../contexts/look";
import { useActions } from "../../contexts/services";

/** Gives a function that says what would be lost, asks, and resolves to whether it removed. */
export function useRemoval() {
  const { t } = useWording();
  const { editing, messages } = useActions();

  return async (ids) => {
    const losses = await editing.lossesOf(ids);
    const lines = Object.entries(losses)
      .filter(([, count]) => count > 0)
      .map(([kind, count]) => t(`remove.loses.${kind}`, { count }));
    if (losses.pictures < ids.length) lines.push(t("remove.libraryKeeps"));

    const title = t("remove.question", { count: ids.length });
    return (
      (await messages.confirm({ title, lines, confirmText: t("remove.short") })) &&
      editing.remove(ids)
    );
  };
}
