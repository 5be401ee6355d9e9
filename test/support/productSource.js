import { readdirSync, readFileSync } from "node:fs";

const FOLDERS = [
  "actions",
  "app",
  "components",
  "contexts",
  "database",
  "device",
  "locales",
  "stores",
  "utils"
];

const source = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`)
)
  .concat("App.js", "index.js")
  .filter((path) => /\.jsx?$/.test(path))
  .map((path) => readFileSync(path, "utf8"))
  .join("\n");

/** The groups of every match in the product's code. */
export const findInProduct = (pattern) =>
  [...source.matchAll(pattern)].map((match) => match.slice(1));
