import { CASES } from "../contracts/cases.mjs";
import { expect, test } from "./fixtures.mjs";

test("the stand-ins keep the contracts of the real device", async ({ app, page }) => {
  test.slow();
  page.on("dialog", (biometricPrompt) => biometricPrompt.accept());
  await app.start("new");

  for (const { title, run, gives } of CASES) {
    await test.step(title, async () => {
      const method = /^(async )?run\b/.test(run) ? run : `run: ${run}`;
      const outcome = await page.evaluate(`phone.tryStandIns(({ ${method} }).run)`);
      expect.soft(outcome).toMatchObject(gives);
    });
  }
});
