import { shrinkImage } from "../../device/shrinkImage";
import { openVideo } from "./measure";

export async function videoPoster(uri, maxSide) {
  const video = await openVideo(uri);
  // A frame can be drawn for certain only after a seek.
  await new Promise((resolve) => Object.assign(video, { onseeked: resolve, currentTime: 0.01 }));
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext("2d").drawImage(video, 0, 0);
  return shrinkImage(URL.createObjectURL(await canvas.convertToBlob()), maxSide);
}
