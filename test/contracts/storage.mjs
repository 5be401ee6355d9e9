export const files = {
  "reads back, in pieces, what was last written in pieces": {
    async run({ device: { files } }) {
      for (const pieces of [
        [[9, 9, 9, 9, 9, 9, 9]],
        [
          [1, 2],
          [3, 4, 5]
        ]
      ]) {
        const output = await files.openWriter(files.uriOf("audio/a.m4a"));
        for (const piece of pieces) await output.write(Uint8Array.from(piece));
        await output.close();
      }
      const input = await files.openReader(files.uriOf("audio/a.m4a"));
      const read = [[...(await input.read(3, 10))], [...(await input.read(0, 2))]];
      await input.close();
      return { size: input.size, read, isCounted: (await files.usedBytes()) >= 5 };
    },
    gives: {
      size: 5,
      read: [
        [4, 5],
        [1, 2]
      ],
      isCounted: true
    }
  },

  "copies, moves and discards, and an absent file has no size": {
    async run({ device: { files } }) {
      const paths = ["media/a.jpg", "media/b.jpg", "thumbs/c.jpg"];
      const sizes = () => Promise.all(paths.map((path) => files.sizeOf(files.uriOf(path))));
      const output = await files.openWriter(files.uriOf(paths[0]));
      await output.write(new Uint8Array(3));
      await output.close();
      await files.copyIn(files.uriOf(paths[0]), paths[1]);
      await files.moveIn(files.uriOf(paths[1]), paths[2]);
      const before = await sizes();
      for (const path of paths.slice(0, 2)) await files.discard(files.uriOf(path));
      return [before, await sizes()];
    },
    gives: [
      [3, null, 3],
      [null, null, 3]
    ]
  },

  "reports free space, and fails to write on a full disk": {
    async run({ device: { files }, phone }) {
      await phone.setFreeBytes(null);
      const unknown = await files.freeBytes();
      await phone.setFreeBytes(0);
      const output = await files.openWriter(files.uriOf("media/a.jpg"));
      const [{ status }] = await Promise.allSettled([output.write(new Uint8Array(3))]);
      await output.close();
      return [unknown, await files.freeBytes(), status];
    },
    gives: [null, 0, "rejected"]
  }
};

export const documents = {
  "opens the file that it shared": {
    async run({ device: { documents, files }, phone }) {
      const uri = await files.outboxUri("day.zip");
      const output = await files.openWriter(uri);
      await output.write(new Uint8Array(4));
      await output.close();
      await documents.share(uri);
      const [{ name, url }] = await phone.sharedFiles();
      await phone.setNextDocument(url);
      return [name, await files.sizeOf(await documents.pick())];
    },
    gives: ["day.zip", 4]
  }
};

export const sqlite = {
  "keeps a finished transaction and drops a failed one": {
    async run({ device }) {
      const sql = await device.sqlite.open();
      await sql.execAsync("CREATE TABLE trial (word TEXT)");
      const insert = (word) => sql.runAsync("INSERT INTO trial VALUES (?)", [word]);
      await sql.withTransactionAsync(() => insert("kept 🎈"));
      const failing = () => insert("dropped").then(() => Promise.reject(new Error()));
      await Promise.allSettled([sql.withTransactionAsync(failing)]);
      return sql.getAllAsync("SELECT * FROM trial");
    },
    gives: [{ word: "kept 🎈" }]
  }
};

export const lock = {
  "keeps a secret until it is cleared": {
    async run({ device: { secret } }) {
      await secret.write({ salt: "s", hash: "h" });
      const kept = await secret.read();
      await secret.clear();
      return [kept, await secret.read()];
    },
    gives: [{ salt: "s", hash: "h" }, null]
  },

  "hashes with SHA-256, and makes unique ids": {
    run: async ({ device: { crypto } }) => [
      await crypto.sha256("abc"),
      crypto.uuid() === crypto.uuid()
    ],
    gives: ["ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad", false]
  },

  "confirms an enrolled face": {
    run: async ({ device: { biometrics } }) => [
      await biometrics.isAvailable(),
      await biometrics.confirm({ prompt: "Unlock", cancel: "Cancel" })
    ],
    gives: [true, true]
  }
};
