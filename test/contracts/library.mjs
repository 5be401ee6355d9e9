const photo = { kind: "photo", filename: "a.jpg", durationSec: null, creationTime: 2e12 };

export const library = {
  "lists photos and videos from the window's start up to its end": {
    async run({ device, phone }) {
      await phone.addAssets([
        { filename: "before.jpg", creationTime: 2e12 - 1 },
        { filename: "a.jpg", creationTime: 2e12 },
        { filename: "b.mp4", creationTime: 2e12 + 999, kind: "video" },
        { filename: "after.jpg", creationTime: 2e12 + 1000 }
      ]);
      return device.library.list({ from: 2e12, to: 2e12 + 1000 });
    },
    gives: [photo, { kind: "video", filename: "b.mp4", durationSec: 3 }]
  },

  "lists an undated asset, and only such a one, by when it was changed": {
    async run({ device, phone }) {
      await phone.addAssets([
        { creationTime: null, modificationTime: 2e12 },
        { creationTime: 1e12, modificationTime: 2e12 }
      ]);
      return device.library.list({ from: 2e12, to: 2e12 + 1000 });
    },
    gives: [{ creationTime: null, modificationTime: 2e12 }]
  },

  "finds an asset until it is refused or deleted": {
    async run({ device, phone }) {
      const [id] = await phone.addAssets([{ filename: "a.jpg", creationTime: 2e12 }]);
      const found = await device.library.find(id);
      await phone.setAccess("library", "refused");
      const refused = await device.library.find(id);
      await phone.setAccess("library", "granted");
      await phone.deleteAssets([id]);
      return [found, refused, await device.library.find(id)];
    },
    gives: [photo, null, null]
  },

  "shows only the chosen assets under limited access": {
    async run({ device, phone }) {
      const ids = await phone.addAssets([1, 2, 3].map(() => ({ creationTime: 2e12 })));
      const count = async () => (await device.library.list({ from: 2e12, to: 3e12 })).length;
      await phone.setAccess("library", "limited", [ids[0]]);
      const before = await count();
      await phone.setNextPick([ids[1]]);
      await device.library.chooseMore();
      return [before, await count()];
    },
    gives: [1, 2]
  },

  "reads a place, and takes 0,0 for none": {
    async run({ device, phone }) {
      const places = [{ lat: 59.5, lng: -17.25 }, { lat: 0, lng: 0 }, {}];
      const ids = await phone.addAssets(places.map((place) => ({ creationTime: 2e12, ...place })));
      return Promise.all(ids.map((id) => device.library.placeOf(id, "photo")));
    },
    gives: [{ lat: 59.5, lng: -17.25 }, null, null]
  },

  "tells screenshots from photos": {
    async run({ device, phone }) {
      const names = ["Screenshot_1.png", "IMG_1.jpg"];
      await phone.addAssets(names.map((filename) => ({ filename, creationTime: 2e12 })));
      const assets = await device.library.list({ from: 2e12, to: 3e12 });
      return Promise.all(assets.map((asset) => device.library.isScreenshot(asset)));
    },
    gives: [true, false]
  },

  "gives a saved file the id under which it is listed": {
    async run({ device: { library }, phone }) {
      const [original] = await phone.addAssets([{ creationTime: 1e12 }]);
      const copy = await library.copyOut(await library.find(original));
      const id = await library.save(copy.uri, "photo");
      const listed = await library.list({ from: 1.5e12, to: 3e12 });
      return { ids: listed.map((asset) => asset.id === id), inCloud: await library.isInCloud(id) };
    },
    gives: { ids: [true], inCloud: false }
  },

  "reports a change": {
    async run({ device, phone }) {
      let stop;
      const changed = new Promise((resolve) => (stop = device.library.watch(resolve)));
      await phone.addAssets([{ creationTime: 2e12 }]);
      await changed.then(stop);
      return device.library.list({ from: 2e12, to: 3e12 });
    },
    gives: [{ creationTime: 2e12 }]
  },

  "has no way to delete": {
    run: ({ device }) => Object.keys(device.library).filter((name) => /delete|remove/i.test(name)),
    gives: []
  }
};

export const picker = {
  "gives temporary copies, with the library's ids and the camera's clock": {
    async run({ device, phone }) {
      const creationTime = Date.parse("2026-05-12T19:30:05+02:00");
      const ids = await phone.addAssets([{ creationTime }, { creationTime, kind: "video" }]);
      await phone.setNextPick(ids);
      const { picks } = await device.picker.pick();
      const isCopied = (await device.files.sizeOf(picks[0].uri)) > 0;
      return { picks, isCopied, order: picks.map((pick) => ids.indexOf(pick.assetId)) };
    },
    gives: {
      picks: [
        { kind: "photo", exifTime: { day: "2026-05-12", minute: 1170, second: 5 } },
        { kind: "video", exifTime: null, durationSec: 3 }
      ],
      isCopied: true,
      order: [0, 1]
    }
  },

  "may give neither id nor time": {
    async run({ device, phone }) {
      await phone.setNextPick(await phone.addAssets([{ creationTime: null }]), { withIds: false });
      return device.picker.pick();
    },
    gives: { picks: [{ assetId: null, exifTime: null }] }
  },

  "gives nothing when cancelled, or when no pick was interrupted": {
    async run({ device, phone }) {
      await phone.setNextPick([]);
      return [await device.picker.pick(), await device.picker.interruptedPick()];
    },
    gives: [
      { picks: [], skipped: 0 },
      { picks: [], skipped: 0 }
    ]
  }
};

export const shrinking = {
  "shrinks a photo in proportion, and never enlarges it": {
    async run({ device, phone, measure }) {
      const [id] = await phone.addAssets([{ creationTime: 2e12, width: 640, height: 640 }]);
      const { uri } = await device.library.find(id);
      const sizeAt = async (side) => measure((await device.shrinkImage(uri, side)).uri);
      return [await sizeAt(300), await sizeAt(1600)];
    },
    gives: [
      { width: 300, height: 300 },
      { width: 640, height: 640 }
    ]
  },

  "makes a poster of a video in the library and of one in a file": {
    async run({ device, phone, measure }) {
      const video = { creationTime: 2e12, kind: "video", width: 480, height: 480 };
      const asset = await device.library.find((await phone.addAssets([video]))[0]);
      const sizeOf = async ({ uri }) => measure((await device.videoPoster(uri, 300)).uri);
      return [await sizeOf(asset), await sizeOf(await device.library.copyOut(asset))];
    },
    gives: [
      { width: 300, height: 300 },
      { width: 300, height: 300 }
    ]
  }
};
