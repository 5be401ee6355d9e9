export const speech = {
  "speaks in the language asked for, and reports each word and the end": {
    async run({ device, phone }) {
      const words = [];
      const onWord = (word) => words.push(word);
      await new Promise((onEnd) =>
        device.speech.speak("Hei kaikki", { language: "fi", rate: 1, onWord, onEnd })
      );
      return { words, heard: await phone.heard() };
    },
    gives: {
      words: [
        { start: 0, length: 3 },
        { start: 4, length: 6 }
      ],
      heard: [{ kind: "speech", text: "Hei kaikki", language: "fi" }]
    }
  },

  "uses a saved voice only while it is installed and speaks the language": {
    async run({ device: { speech }, phone }) {
      const say = (language) =>
        new Promise((onEnd) =>
          speech.speak("Hej", { language, voiceId: "sv-1", rate: 1, onWord() {}, onEnd })
        );
      await say("sv");
      await say("fi");
      await phone.configure({ voices: [] });
      await speech.loadVoices();
      await say("sv");
      return (await phone.heard()).map(({ language, voice }) => [language, voice === "sv-1"]);
    },
    gives: [
      ["sv", true],
      ["fi", false],
      ["sv", false]
    ]
  },

  "is silent, and calls nothing, once stopped": {
    async run({ device, phone, wait }) {
      const calls = [];
      let stop;
      await new Promise((resolve) => {
        stop = device.speech.speak("One two", {
          language: "en",
          rate: 1,
          onWord: () => resolve(calls.push("word")),
          onEnd: () => calls.push("end")
        });
      });
      stop();
      await wait(600);
      return { calls, sounding: await phone.sounding() };
    },
    gives: { calls: ["word"], sounding: 0 }
  }
};

export const recordings = {
  "gives each take a file of its own, which plays to its end": {
    async run({ device, phone, mount, wait }) {
      const recorder = await new Promise((resolve) => mount(() => resolve(device.useRecorder())));
      const controller = new AbortController();
      const onStart = () => wait(400).then(() => controller.abort());
      const stopped = await recorder.record({ maxSec: 120, signal: controller.signal, onStart });
      const { signal } = new AbortController();
      const cut = await recorder.record({ maxSec: 1, signal, onStart() {} });

      let player;
      await new Promise((onEnd, onError) => {
        player = device.audio.open(stopped.uri, { onEnd, onError });
        player.play();
      });
      player.release();
      return [stopped.uri === cut.uri, Math.round(cut.durationSec), await phone.heard()];
    },
    gives: [false, 1, [{ kind: "recording" }]]
  },

  "reports a recording whose file is gone": {
    async run({ device }) {
      let player;
      const outcome = await new Promise((resolve) => {
        const handlers = { onEnd: () => resolve("end"), onError: () => resolve("error") };
        player = device.audio.open(device.files.uriOf("audio/gone.m4a"), handlers);
        player.play();
      });
      player.release();
      return [outcome];
    },
    gives: ["error"]
  }
};

export const VideoPlayer = {
  "plays to the end, and reports a video that can't be read": {
    async run({ device, phone, mount }) {
      const [id] = await phone.addAssets([{ creationTime: 2e12, kind: "video" }]);
      const play = (uri) =>
        new Promise((resolve) => {
          const handlers = { onEnd: () => resolve("end"), onError: () => resolve("error") };
          mount(device.VideoPlayer, { uri, isPaused: false, ...handlers });
        });
      const good = await play((await device.library.find(id)).uri);
      const heard = [...(await phone.heard())];
      return [good, heard, await play(device.files.uriOf("media/gone.mp4"))];
    },
    gives: ["end", [{ kind: "video" }], "error"]
  }
};
