import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

export const crypto = {
  uuid: () => randomUUID(),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text)
};
