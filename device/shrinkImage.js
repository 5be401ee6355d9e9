import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { ignore } from "../utils/async";

const QUALITY = 0.75;

/** An upright JPEG in the cache, with no metadata, whose longer side is at most `maxSide`. */
export async function shrinkImage(source, maxSide) {
  const held = [];
  function hold(nativeObject) {
    if (nativeObject) held.push(nativeObject);
    return nativeObject;
  }

  try {
    // The manipulator decodes at full size. On Android, expo-image can decode small instead.
    const small =
      Platform.OS === "android" &&
      typeof source === "string" &&
      hold(await Image.loadAsync(source, { maxWidth: maxSide, maxHeight: maxSide }).catch(ignore));
    const context = hold(ImageManipulator.manipulate(small || source));
    let image = hold(await context.renderAsync());
    if (Math.max(image.width, image.height) > maxSide) {
      // Giving both sides would stretch it.
      context.resize(image.width >= image.height ? { width: maxSide } : { height: maxSide });
      image = hold(await context.renderAsync());
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
    return { uri, extension: "jpg" };
  } finally {
    for (const nativeObject of held) nativeObject.release();
  }
}
