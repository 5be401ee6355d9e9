import { contentOf, native, os, writeFile } from "./os";

export const getFreeDiskStorageAsync = native(() => os.freeBytes);

export const copyAsync = native(({ from, to }) => {
  if (os.disk.has(to)) throw new Error("The file exists");
  writeFile(to, Buffer.from(JSON.stringify(contentOf(from))));
});
