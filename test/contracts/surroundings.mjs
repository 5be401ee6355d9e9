export const permissions = {
  "asks once, and respects a refusal": {
    async run({ device: { permissions }, phone }) {
      const answers = [];
      for (const name of ["library", "camera", "microphone", "location"]) {
        await phone.setAccess(name, "unasked");
        const first = [await permissions.check(name), await permissions.request(name)];
        await phone.setAccess(name, "refused");
        answers.push([...first, await permissions.request(name)]);
      }
      return answers;
    },
    gives: Array(4).fill(["unasked", "granted", "refused"])
  },

  "tells limited access from full": {
    async run({ device, phone }) {
      await phone.setAccess("library", "limited");
      return [await device.permissions.check("library")];
    },
    gives: ["limited"]
  }
};

export const system = {
  "reports leaving and returning, until told to stop": {
    async run({ device, phone }) {
      const events = [];
      const stop = device.presence.subscribe({
        onLeave: () => events.push("left"),
        onReturn: () => events.push("returned")
      });
      await phone.foreground();
      stop();
      await phone.foreground();
      return events;
    },
    gives: ["left", "returned"]
  },

  "knows its language, zone and place": {
    run: async ({ device: { locale, location } }) => [
      locale.language(),
      locale.timeZone(),
      await location.read()
    ],
    gives: ["en", "Europe/Stockholm", { lat: 59.85, lng: 17.63 }]
  },

  "announces to a screen reader, and shrugs off what it can't do": {
    async run({ device, phone }) {
      device.screen.keepAwake("test")();
      await device.haptics.tick();
      device.screen.announce("February 2027");
      return phone.announced();
    },
    gives: ["February 2027"]
  }
};

export const Viewfinder = {
  "takes a photo once it is ready": {
    async run({ device, mount }) {
      const ref = { current: null };
      await new Promise((onReady) =>
        mount(device.Viewfinder, { ref, mode: "photo", facing: "back", onReady })
      );
      const shot = await ref.current.takePhoto();
      return { ...shot, isStored: (await device.files.sizeOf(shot.uri)) > 0 };
    },
    gives: { kind: "photo", extension: "jpg", durationSec: null, isStored: true }
  },

  "films until it is stopped": {
    async run({ device, mount, wait }) {
      const ref = { current: null };
      await new Promise((onReady) =>
        mount(device.Viewfinder, { ref, mode: "video", facing: "back", onReady })
      );
      const filming = ref.current.recordVideo({ maxSec: 300, maxBytes: 10e9 });
      await wait(50);
      ref.current.stopVideo();
      const { kind, uri, durationSec } = await filming;
      return [kind, durationSec > 0, (await device.files.sizeOf(uri)) > 0];
    },
    gives: ["video", true, true]
  }
};

export const MapView = {
  "names a pin's item, and every item of a cluster": {
    async run({ device, mount, press }) {
      const pins = [
        { id: "home", lat: 59.85, lng: 17.63, count: 2 },
        { id: "next door", lat: 59.851, lng: 17.631, count: 1 },
        { id: "far", lat: 40, lng: 3, count: 1 }
      ];
      let report;
      const onPinPress = (...pressed) => report(pressed);
      await new Promise((onLoaded) => mount(device.MapView, { pins, onPinPress, onLoaded }));
      const pressPin = (index) =>
        new Promise((resolve) => {
          report = resolve;
          press("pin", index);
        });
      return [device.hasMapToken(), await pressPin(0), await pressPin(1)];
    },
    gives: [true, ["home", ["home", "next door"]], ["far", ["far"]]]
  },

  "says nothing while offline, and that it has loaded once online": {
    async run({ device, phone, mount, wait }) {
      await phone.setOnline(false);
      const pins = [{ id: "home", lat: 59.85, lng: 17.63, count: 1 }];
      const loaded = new Promise((resolve) =>
        mount(device.MapView, { pins, onLoaded: () => resolve("loaded") })
      );
      const offline = await Promise.race([loaded, wait(200).then(() => "silent")]);
      await phone.setOnline(true);
      return [offline, await loaded];
    },
    gives: ["silent", "loaded"]
  }
};

export const DateTimeWheel = {
  "gives a day as text, and a time as a minute of the day": {
    async run({ device, mount, turnWheel }) {
      const choose = (mode, value, text) =>
        new Promise((onChange) => {
          const labels = { field: mode };
          mount(device.DateTimeWheel, {
            mode,
            value,
            labels,
            language: "en",
            onChange,
            onClose() {}
          });
          turnWheel(mode, text);
        });
      return [await choose("date", "2027-01-07", "1900-01-01"), await choose("time", 600, "23:59")];
    },
    gives: ["1900-01-01", 1439]
  }
};
