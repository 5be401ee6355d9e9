import pLimit from "p-limit";
import { Refusal } from "../utils/Refusal";
import { MIGRATIONS } from "./migrations";

/**
 * Reads go straight to `sql`. Every change goes through `write`, one transaction at a time:
 * on the shared connection, a second transaction would roll the first one back.
 */
export async function openDatabase(sqlite) {
  const sql = await sqlite.open();
  const queue = pLimit(1);

  const write = (change) =>
    queue(async () => {
      let result;
      await sql.withTransactionAsync(async () => {
        result = await change(sql);
      });
      return result;
    });

  const { user_version: version } = await sql.getFirstAsync("PRAGMA user_version");
  if (version > MIGRATIONS.length) throw new Refusal("newerDatabase");

  await sql.execAsync(
    "PRAGMA journal_mode = WAL; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY"
  );
  for (let step = version; step < MIGRATIONS.length; step++) {
    await write(() => sql.execAsync(`${MIGRATIONS[step]} PRAGMA user_version = ${step + 1}`));
  }
  return { sql, write };
}
