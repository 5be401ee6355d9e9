import { LANGUAGES } from "../../constants/settings";
import { useActions, useSetting } from "../../contexts/services";

const options = Object.entries(LANGUAGES).map(([value, text]) => ({ value, text }));

export function useLanguageChoice() {
  const { settings } = useActions();
  return {
    options,
    value: useSetting("language"),
    onChange: (language) => settings.change({ language })
  };
}
