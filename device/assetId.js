import { Platform } from "react-native";

export const rowNumberOf = (id) => id.split("/").at(-1);

/**
 * One spelling for each asset. The picker gives bare ids, and Android 10 names another volume
 * than later versions do.
 */
export function canonicalAssetId(id, kind) {
  if (Platform.OS === "ios") return id.startsWith("ph://") ? id : `ph://${id}`;
  const table = kind === "video" ? "video" : "images";
  return `content://media/external/${table}/media/${rowNumberOf(id)}`;
}
