import { CACHE, native, os, writeFile } from "./os";

export const FileMode = { ReadOnly: "r", Truncate: "wt" };

const join = (...parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");

export class Directory {
  constructor(...parts) {
    this.uri = `${join(...parts)}/`;
  }

  get files() {
    return [...os.disk].filter(([uri]) => uri.startsWith(this.uri));
  }

  get exists() {
    return os.folders.has(this.uri) || this.files.length > 0;
  }

  get size() {
    return this.files.reduce((sum, [, bytes]) => sum + bytes.length, 0);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error("The folder exists");
    os.folders.add(this.uri);
  }

  delete() {
    for (const [uri] of this.files) os.disk.delete(uri);
    os.folders.delete(this.uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(...parts);
    if (!this.uri.startsWith("file:///")) throw new Error("Not a file's address");
  }

  get parentDirectory() {
    return new Directory(this.uri.replace(/[^/]*$/, ""));
  }

  get exists() {
    return os.disk.has(this.uri);
  }

  get bytes() {
    if (!this.exists) throw new Error("No such file");
    return os.disk.get(this.uri);
  }

  get size() {
    return this.bytes.length;
  }

  requireVacancy({ overwrite } = {}) {
    if (!this.parentDirectory.exists) throw new Error("No such folder");
    if (this.exists && !overwrite) throw new Error("The file exists");
  }

  create(options) {
    this.requireVacancy(options);
    writeFile(this.uri, new Uint8Array());
  }

  delete() {
    if (!os.disk.delete(this.uri)) throw new Error("No such file");
  }

  copy = native((target) => {
    target.requireVacancy();
    writeFile(target.uri, this.bytes);
  });

  move = native((target) => {
    target.requireVacancy();
    os.disk.set(target.uri, this.bytes);
    this.delete();
  });

  open(mode) {
    const { uri, bytes } = this;
    if (mode === FileMode.Truncate) os.disk.set(uri, new Uint8Array());
    const handle = {
      size: bytes.length,
      offset: 0,
      readBytes: (length) =>
        new Uint8Array(bytes.subarray(handle.offset, (handle.offset += length))),
      writeBytes: (more) => writeFile(uri, Buffer.concat([os.disk.get(uri), more])),
      close: () => os.unreleased.delete(handle)
    };
    os.unreleased.add(handle);
    return handle;
  }
}

export const Paths = {
  join,
  cache: new Directory(CACHE),
  get document() {
    return new Directory(os.documents);
  },
  get availableDiskSpace() {
    return os.freeBytes;
  }
};
