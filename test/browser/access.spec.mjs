import axe from "axe-core";
import { tour } from "../../dev/tools/tour.mjs";
import { expect, test } from "./fixtures.mjs";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

const WALKS = [
  { language: "en", width: 392, height: 844 },
  { language: "sv", width: 1024, height: 768 },
  { language: "nb", width: 844, height: 392 },
  { language: "da", width: 320, height: 568 },
  { language: "fi", width: 320, height: 568, textScale: 2 }
];

function layoutFaults() {
  const TARGET = 56;
  const faults = [];
  const shown = (selector) =>
    [...document.querySelectorAll(`:is(main, [role=dialog]) :is(${selector})`)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest("[aria-hidden=true]")
    );

  for (const control of shown(
    "button, input, textarea, [role=switch], [role=radio], [role=checkbox]"
  )) {
    const { width, height } = control.getBoundingClientRect();
    const isColumn = location.pathname === "/" && /^(day|item)-/.test(control.dataset.testid);
    const narrowest = isColumn ? Math.min(TARGET, innerWidth / 7) : TARGET;
    if (!control.ariaLabel) faults.push(`No name: ${control.outerHTML}`);
    if (width < narrowest - 0.1 || height < TARGET - 0.1)
      faults.push(`${width}×${height}: ${control.ariaLabel}`);
  }

  for (const element of shown("[dir], button")) {
    const box = element.getBoundingClientRect();
    let isClipped = element.dir !== "" && element.scrollWidth > element.clientWidth + 1;
    let canScroll = false;
    for (let frame = element.parentElement; frame; frame = frame.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(frame);
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      canScroll ||= overflowY === "auto";
      isClipped ||= overflowX !== "visible" && (box.left < left - 1 || box.right > right + 1);
      isClipped ||=
        overflowY === "hidden" && !canScroll && (box.top < top - 1 || box.bottom > bottom + 1);
    }
    if (isClipped)
      faults.push(`Clipped or overflowing: ${element.ariaLabel ?? element.textContent}`);
  }
  return faults;
}

for (const { language, width, height, textScale = 1 } of WALKS) {
  test(`every screen is accessible in ${language} at ${width}×${height} with ${textScale * 100}% text`, async ({
    app,
    page
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await page.addInitScript(axe.source);

    await tour(app, { language, textScale }, async (screen) => {
      const { violations } = await page.evaluate(
        (runOnly) => window.axe.run({ runOnly, resultTypes: ["violations"] }),
        WCAG_22_AA
      );
      const breaches = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`)
      );
      expect.soft([...breaches, ...(await page.evaluate(layoutFaults))], screen).toEqual([]);
    });
  });
}
