import { requireSpace } from "./files";

const PAGE_BYTES = 4096;

/** The real database, on a disk that can fill up. */
export const sqliteOnDisk = (connection) => ({
  async open() {
    const sql = await connection;
    return Object.assign(Object.create(sql), {
      async withTransactionAsync(task) {
        requireSpace(PAGE_BYTES);
        await sql.withTransactionAsync(task);
      }
    });
  }
});
