import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";

export const documents = {
  share: (uri) => shareAsync(uri, { mimeType: "application/zip", UTI: "public.zip-archive" }),

  /** Any type, since mail and chat apps rename files. Gives a temporary copy, or null. */
  pick: async () =>
    (await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true, base64: false })).assets?.[0]
      .uri ?? null
};
