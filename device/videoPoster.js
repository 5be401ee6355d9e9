import { createVideoPlayer } from "expo-video";
import pTimeout from "p-timeout";
import { shrinkImage } from "./shrinkImage";

const READY_MS = 10_000;

const whenReady = (player) =>
  new Promise((resolve, reject) => {
    player.addListener("statusChange", ({ status }) => {
      if (status === "readyToPlay") resolve();
      if (status === "error") reject(new Error("The video can't be read"));
    });
  });

async function firstFrame(uri, maxSide) {
  const player = createVideoPlayer(null);
  let frames = [];
  try {
    // On iOS replaceAsync resolves before there is anything to take a frame from.
    const loading = Promise.all([whenReady(player), player.replaceAsync(uri)]);
    await pTimeout(loading, { milliseconds: READY_MS });
    frames = await player.generateThumbnailsAsync([0], { maxWidth: maxSide, maxHeight: maxSide });
    if (frames.length === 0) throw new Error("The video gave no frame");
    return await shrinkImage(frames[0], maxSide);
  } finally {
    for (const frame of frames) frame.release();
    player.release();
  }
}

/** The library usually has a poster ready, which is much cheaper than starting a player. */
export const videoPoster = (uri, maxSide) =>
  shrinkImage(uri, maxSide).catch(() => firstFrame(uri, maxSide));
