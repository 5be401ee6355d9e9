// Draws the app's icons: a calendar page that is also a speech bubble.
import { chromium } from "@playwright/test";
import { launchOptions } from "./chromium.mjs";

const ROSE = "#AE5A63";
const WEEK = ["#8FD193", "#93C4F2", "#FFFFFF", "#84532F", "#FFE25C", "#F8B3D1", "#C42B2B"];

const band = WEEK.map(
  (color, day) => `<rect x="${-28 + day * 8}" y="-30" width="8.1" height="12" fill="${color}"/>`
);

const mark = (scale) => `<g transform="scale(${scale})">
  <path d="M-18 26v13l15-13z" fill="#FCF9F4" stroke="#FCF9F4" stroke-width="3" stroke-linejoin="round"/>
  <rect x="-32" y="-34" width="64" height="62" rx="14" fill="#FCF9F4"/>
  <clipPath id="page"><rect x="-28" y="-30" width="56" height="54" rx="10"/></clipPath>
  <g clip-path="url(#page)">
    ${band.join("")}
    <rect x="-28" y="-16" width="56" height="40" fill="#F3D9DC"/>
    <circle cx="14" cy="-4" r="6" fill="#FCF9F4"/>
    <path d="M-32 26l21-24 14 15 7-7 18 16z" fill="#8F3A43" stroke="#8F3A43" stroke-width="4" stroke-linejoin="round"/>
  </g>
</g>`;

const ground = (radius) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${ROSE}"/>`;

const PICTURES = {
  "assets/icon.png": [1024, ground(0) + mark(1)],
  "assets/adaptive-icon.png": [1024, mark(0.66)],
  "assets/splash.png": [512, ground(50) + mark(0.9)],
  "dev/public/favicon.png": [64, ground(22) + mark(1.1)]
};

const browser = await chromium.launch(launchOptions);
for (const [path, [side, drawing]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(
    `<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${drawing}</svg>`
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
