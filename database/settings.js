import { packRows, readJson, unpackRows } from "./bulk";

export const readSettings = (sql) =>
  readJson(sql, "SELECT json_group_object(name, json(value)) FROM settings");

export function writeSettings(sql, changes) {
  const rows = Object.entries(changes).map(([name, value]) => ({
    name,
    json: JSON.stringify(value)
  }));
  const columns = ["name", "json"];
  return sql.runAsync(`REPLACE INTO settings ${unpackRows(columns)}`, [packRows(rows, columns)]);
}
