import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expoCommand } from "../support/expoCommand";

test("the iOS and Android bundles hold every device file, and nothing from dev or test", () => {
  const folder = mkdtempSync(path.join(tmpdir(), "dagsaga-"));
  expoCommand(["export", "--source-maps", "--no-bytecode", "--no-minify", "--output-dir", folder]);
  const maps = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith(".map"));
  expect(maps.map((name) => path.basename(path.dirname(name))).sort()).toEqual(["android", "ios"]);

  for (const name of maps) {
    const { sources } = JSON.parse(readFileSync(path.join(folder, name)));
    expect(sources).toEqual(
      expect.arrayContaining(readdirSync("device").map((file) => `/device/${file}`))
    );
    expect(sources.filter((file) => /^\/(dev|test)\//.test(file))).toEqual([]);
  }
  rmSync(folder, { recursive: true });
});
