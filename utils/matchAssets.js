import { agrees, pictureKey } from "./fingerprint";
import { groupBy } from "./lists";

/** Maps each row to its fingerprint among `prints`: by id where that still holds, else by looks. */
export function matchAssets(rows, prints) {
  const matches = new Map();
  if (rows.length === 0) return matches;

  const byId = new Map(prints.map((print) => [print.deviceAssetId, print]));
  const strays = [];
  for (const row of rows) {
    const print = byId.get(row.deviceAssetId);
    if (print && agrees(row, print)) matches.set(row, print);
    else strays.push(row);
  }
  if (strays.length === 0) return matches;

  const lookalikes = groupBy(prints, pictureKey);
  const taken = new Set(matches.values());
  // Rows that shared an asset go on sharing one, and copies of one file each find their own.
  const sharers = groupBy(strays, (row) => `${row.deviceAssetId} ${pictureKey(row)}`);
  for (const group of sharers.values()) {
    const all = lookalikes.get(pictureKey(group[0]));
    if (!all) continue;
    const free = all.filter((print) => !taken.has(print));
    const print = free.find((one) => one.assetShape === group[0].assetShape) ?? free[0] ?? all[0];
    taken.add(print);
    for (const row of group) matches.set(row, print);
  }
  return matches;
}
