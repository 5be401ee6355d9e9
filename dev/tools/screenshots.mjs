// Pictures every screen into dev/screens. Arguments such as `fi:320x568` or `en:392x844:2`
// (text at 200%) choose the walks. With none, it takes the usual ones and renews docs/pictures.
import { chromium } from "@playwright/test";
import { copyFileSync, readdirSync } from "node:fs";
import { launchOptions } from "./chromium.mjs";
import { driverFor } from "./driver.mjs";
import { serve } from "./serve.mjs";
import { NOW, TIME_ZONE, tour } from "./tour.mjs";

const USUAL = ["en", "fi"].flatMap((language) =>
  ["392x844", "320x568", "844x392", "1024x768"].map((size) => `${language}:${size}`)
);
const HIDE_DRAWER = ".phone-drawer { display: none }";

const folderOf = (walk) => `dev/screens/${walk.replaceAll(":", "-")}`;

async function photograph(browser, baseURL, walk) {
  const [language, size, textScale = 1] = walk.split(":");
  const [width, height] = size.split("x").map(Number);
  const page = await browser.newPage({
    baseURL,
    viewport: { width, height },
    timezoneId: TIME_ZONE
  });
  await page.clock.install({ time: NOW });
  page.on("domcontentloaded", () => page.addStyleTag({ content: HIDE_DRAWER }));
  await tour(driverFor(page), { language, textScale: Number(textScale) }, async (name) => {
    // Ripples fade, and thumbnails are asked for only after a screen is drawn.
    await page.waitForTimeout(600);
    await page.screenshot({ path: `${folderOf(walk)}/${name}.png` });
  });
  await page.close();
}

const chosen = process.argv.slice(2);
const server = await serve();
const browser = await chromium.launch(launchOptions);
try {
  for (const walk of chosen.length > 0 ? chosen : USUAL)
    await photograph(browser, server.url, walk);
} finally {
  await browser.close();
  server.close();
}

for (const file of chosen.length > 0 ? [] : readdirSync("docs/pictures")) {
  const walk = file.startsWith("tablet-") ? "en:1024x768" : "en:392x844";
  copyFileSync(`${folderOf(walk)}/${file.replace("tablet-", "")}`, `docs/pictures/${file}`);
}
