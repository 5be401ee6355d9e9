import { useState } from "react";
import { contentOf, isIos, native, os, permissionCalls, SharedObject, temporaryFile } from "./os";

const SHORTEST_MS = 40;

export const RecordingPresets = { HIGH_QUALITY: { extension: ".m4a" } };

export const { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync } =
  permissionCalls("microphone");

// What is left out is reset.
export const setAudioModeAsync = native((mode) => {
  if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error("Impossible audio mode");
  os.audioMode = mode;
});

/** The silent switch is always on here, and sound in recording mode is too quiet to count. */
export function hear(sound) {
  if (os.audioMode.playsInSilentMode && !os.audioMode.allowsRecording) os.heard.push(sound);
}

class Player extends SharedObject {
  report = (status) => this.emit("playbackStatusUpdate", status);

  play() {
    if (!os.unreleased.has(this)) throw new Error("The player was released");
    hear({ kind: "recording" });
    os.sounding.add(this);
    this.timer = setTimeout(
      () => {
        this.pause();
        this.report({ isLoaded: true, didJustFinish: true });
      },
      Math.max(SHORTEST_MS, this.take.ms)
    );
  }

  pause() {
    clearTimeout(this.timer);
    os.sounding.delete(this);
  }

  remove() {}
}

export function createAudioPlayer({ uri }) {
  const player = new Player({ isLoaded: false });
  native(contentOf)(uri).then(
    (take) => player.report(Object.assign(player, { take, isLoaded: true })),
    () => player.report({ error: "The file can't be played" })
  );
  return player;
}

class Recorder extends SharedObject {
  prepareToRecordAsync = native((options) => {
    if (this.isPrepared && !isIos) throw new Error("Already prepared");
    if (options || !this.uri) this.uri = temporaryFile("m4a", new Uint8Array());
    this.isPrepared = true;
  });

  record({ forDuration }) {
    if (!os.audioMode.allowsRecording) throw new Error("Recording isn't allowed");
    if (os.nextTake === "busy") throw new Error("The microphone is busy");
    this.startedAt = Date.now();
    this.timer = setTimeout(this.stop, forDuration * 1000);
  }

  stop = native(() => {
    clearTimeout(this.timer);
    this.isPrepared = false;
    const hasFailed = os.nextTake === "failed" || os.freeBytes === 0;
    const take = { name: this.uri, ms: Date.now() - this.startedAt };
    if (!hasFailed) os.disk.set(this.uri, Buffer.from(JSON.stringify(take)));
    if (os.nextTake === "interrupted") return;
    // iOS ignores its own success flag.
    const hasError = hasFailed && !isIos;
    this.emit("recordingStatusUpdate", {
      isFinished: true,
      hasError,
      url: hasError ? null : this.uri
    });
  });
}

export const useAudioRecorder = () => useState(() => new Recorder())[0];
