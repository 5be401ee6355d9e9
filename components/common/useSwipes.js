import { useAppStore } from "../../contexts/services";

export const useSwipes = () => useAppStore("settings", ({ swipes, locked }) => swipes || !locked);
