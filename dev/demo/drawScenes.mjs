// Composes the demo's pictures from Microsoft's Fluent Emoji (MIT) into dev/public/scenes.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";

const SIDE = 640;
const readJson = (address) => JSON.parse(readFileSync(new URL(address)));
const scenes = readJson(import.meta.resolve("./scenes.json"));
const { icons } = readJson(import.meta.resolve("@iconify-json/fluent-emoji-flat/icons.json"));
const folder = new URL("../public/scenes/", import.meta.url);

mkdirSync(folder, { recursive: true });
for (const [name, [emoji, sky, ground]] of Object.entries(scenes)) {
  writeFileSync(
    new URL(`${name}.svg`, folder),
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="0 0 48 48">
      <rect width="48" height="48" fill="${sky}"/>
      <path d="M0 37q24-5 48 0v11H0z" fill="${ground}"/>
      <g transform="translate(8 9)">${icons[emoji].body}</g>
    </svg>`
  );
}
