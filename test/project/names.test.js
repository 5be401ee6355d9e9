// With no type checker, a misspelt name would otherwise show only on the screen that uses it.
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import en from "../../locales/en.json";
import { findInProduct } from "../support/productSource";

// ESLint checks the others, but can't read what these export.
const COMMON_JS = /^(react(-native.*)?|expo-router|zustand.*|date-fns.*|@shopify.*)$/;

test("every name that is imported from a CommonJS package exists there", () => {
  const imports = findInProduct(/import \{([^}]+)\} from "(.+)"/g).filter(([, from]) =>
    COMMON_JS.test(from)
  );
  const absent = imports.flatMap(([names, from]) =>
    names.match(/\w+/g).filter((name) => !(name in jest.requireActual(from)))
  );
  expect([imports.length > 100, absent]).toEqual([true, []]);
});

test("every icon exists", () => {
  const names = findInProduct(/(?:icon[=:] ?|<Icon[^>]* name=)"([\w-]+)"/g).flat();
  const absent = names.filter((name) => !(name in MaterialCommunityIcons.glyphMap));
  expect([names.length > 50, absent]).toEqual([true, []]);
});

test("every string that is asked for exists", () => {
  const keys = [
    ...findInProduct(new RegExp(`"((?:${Object.keys(en).join("|")})\\.[\\w.]+)"`, "g")).flat(),
    ...findInProduct(/new Refusal\("(\w+)"/g).map(([reason]) => `errors.${reason}`)
  ];
  const absent = keys.filter(
    (key) => !key.split(".").reduce((strings, part) => strings?.[part], en)
  );
  expect([keys.length > 150, absent]).toEqual([true, []]);
});
