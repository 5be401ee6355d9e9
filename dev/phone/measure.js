export const openVideo = (url) =>
  new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement("video"), { muted: true, preload: "auto" });
    video.onloadeddata = () => resolve(video);
    video.onerror = () => reject(new Error("The video can't be read"));
    video.src = url;
  });

/** Sizes are null for a file that the browser can't read, as a phone's library may leave them. */
export async function measure(url, kind) {
  try {
    if (kind === "video") {
      const video = await openVideo(url);
      const durationSec = Number.isFinite(video.duration) ? video.duration : null;
      return { width: video.videoWidth, height: video.videoHeight, durationSec };
    }
    const image = Object.assign(new Image(), { src: url });
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight, durationSec: null };
  } catch {
    return { width: null, height: null, durationSec: null };
  }
}
