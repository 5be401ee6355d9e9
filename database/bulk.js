// Long lists cross to SQLite as one JSON text, which is many times faster than row by row.

export const IN_LIST = "IN (SELECT value FROM json_each(?))";

export const packRows = (rows, columns) =>
  JSON.stringify(rows.map((row) => columns.map((column) => row[column])));

/** A SELECT that turns a `packRows` parameter back into named columns. */
export const unpackRows = (columns) =>
  `SELECT ${columns.map((column, index) => `value ->> ${index} AS ${column}`).join(", ")}
   FROM json_each(?)`;

/** Runs a query whose one value is JSON, and parses it. */
export async function readJson(sql, query, params = []) {
  const row = await sql.getFirstAsync(query, params);
  return JSON.parse(Object.values(row)[0]);
}
