import pTimeout from "p-timeout";
import { agrees, fingerprintOf } from "../utils/fingerprint";
import { hasOwnCopy } from "../utils/items";

const LOOK_UP_MS = 5000;

export function createOriginals({ device: { files, library }, actions }) {
  /** Null unless the item's asset id still names the same picture. */
  async function assetOf(item) {
    if (!item.deviceAssetId) return null;
    const asset = await pTimeout(library.find(item.deviceAssetId), { milliseconds: LOOK_UP_MS });
    return asset && agrees(item, fingerprintOf(asset)) ? asset : null;
  }

  /** Gives `{ uri, asset? }`, or a `problem`: "missing", "noAccess" or "unreadable". */
  async function locate(item) {
    try {
      if (hasOwnCopy(item)) {
        const uri = files.uriOf(item.localUri);
        if (await files.sizeOf(uri)) return { uri };
      }
      const access = await actions.phone.checkAccess("library");
      const asset = actions.phone.canReadLibrary() && (await assetOf(item));
      if (asset) return { uri: asset.uri, asset };
      // Deleted and not permitted look the same to the library.
      return { problem: access === "granted" ? "missing" : "noAccess" };
    } catch {
      return { problem: "unreadable" };
    }
  }

  /** Why an original that was located wouldn't load. */
  const explainFailure = async ({ asset }) =>
    asset && (await library.isInCloud(asset.id)) ? "needsInternet" : "unreadable";

  return { assetOf, locate, explainFailure };
}
