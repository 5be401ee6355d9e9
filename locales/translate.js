import { I18n } from "i18n-js";
import da from "./da.json";
import en from "./en.json";
import fi from "./fi.json";
import nb from "./nb.json";
import sv from "./sv.json";

const i18n = new I18n({ da, en, fi, nb, sv });

/** Users' own text must never be one of the `values`: it could hold placeholders. */
export const translate = (language, key, values) => i18n.t(key, { ...values, locale: language });
