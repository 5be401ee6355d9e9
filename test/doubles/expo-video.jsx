import { useEffect, useState } from "react";
import { contentOf, native, os, SharedObject } from "./os";

const LOADING_MS = 5;
const PLAYING_MS = 60;

class Player extends SharedObject {
  // As on iOS, it resolves before the video is attached.
  replaceAsync = native((uri) => {
    if (os.assets.get(uri)?.isSlowMotion) throw new Error("A composition can't be played");
    setTimeout(() => {
      try {
        this.video = contentOf(uri);
      } catch {
        return this.emit("statusChange", { status: "error" });
      }
      this.emit("statusChange", { status: "readyToPlay" });
      if (this.isWanted) this.play();
    }, LOADING_MS);
  });

  generateThumbnailsAsync = native(() =>
    this.video ? [new SharedObject({ picture: this.video })] : []
  );

  play() {
    this.isWanted = true;
    if (!this.video) return;
    os.heard.push({ kind: "video" });
    os.sounding.add(this);
    this.timer = setTimeout(() => {
      this.pause();
      this.emit("playToEnd");
    }, PLAYING_MS);
  }

  pause() {
    this.isWanted = false;
    clearTimeout(this.timer);
    os.sounding.delete(this);
  }

  release() {
    this.pause();
    super.release();
  }
}

export const createVideoPlayer = () => new Player();

export function useVideoPlayer() {
  const [player] = useState(createVideoPlayer);
  useEffect(() => () => player.release(), [player]);
  return player;
}

export const VideoView = () => null;
