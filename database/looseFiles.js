import { IN_LIST, readJson } from "./bulk";

export const looseFiles = (sql) =>
  readJson(sql, "SELECT json_group_array(path) FROM loose_files WHERE NOT staged");

export const forgetLooseFiles = (sql, paths) =>
  sql.runAsync(`DELETE FROM loose_files WHERE path ${IN_LIST}`, [JSON.stringify(paths)]);

/** Notes files before a restore writes them, so that an interrupted one leaves none behind. */
export const stageFiles = (sql, paths) =>
  sql.runAsync("INSERT INTO loose_files SELECT value, 1 FROM json_each(?)", [
    JSON.stringify(paths)
  ]);

export const keepStagedFiles = (sql) => sql.runAsync("DELETE FROM loose_files WHERE staged");

export const abandonStagedFiles = (sql) =>
  sql.runAsync("UPDATE loose_files SET staged = 0 WHERE staged");
