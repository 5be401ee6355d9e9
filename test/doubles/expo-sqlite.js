// Real SQLite. Like the phone's, every caller shares one connection.
import { Database } from "node-sqlite3-wasm";
import { native, os } from "./os";

export const openDatabaseAsync = native(() => {
  const database = (os.database ??= new Database());
  // What an app that was killed left half done.
  if (database.inTransaction) database.exec("ROLLBACK");

  return {
    runAsync: native((sql, params) => database.run(sql, params)),
    getFirstAsync: native((sql, params) => database.get(sql, params)),
    getAllAsync: native((sql, params) => database.all(sql, params)),
    execAsync: native((sql) => {
      if (sql === "COMMIT" && os.freeBytes === 0) throw new Error("database or disk is full");
      database.exec(sql);
    }),
    async withTransactionAsync(task) {
      try {
        await this.execAsync("BEGIN");
        await task();
        await this.execAsync("COMMIT");
      } catch (error) {
        await this.execAsync("ROLLBACK");
        throw error;
      }
    }
  };
});
