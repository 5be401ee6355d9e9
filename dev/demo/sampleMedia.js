import scenes from "./scenes.json";

const NAMES = Object.keys(scenes);

/** `scene` is a scene's name, or any number to choose one by. */
export function sampleMedia(kind, scene) {
  if (kind === "video") return { url: "/clips/ball.webm", width: 480, height: 480, durationSec: 3 };
  const name = typeof scene === "number" ? NAMES[scene % NAMES.length] : scene;
  return { url: `/scenes/${name}.svg`, width: 640, height: 640, durationSec: null };
}
