import { useEffect, useState } from "react";
import { allAssets, changes, urlOf } from "./photoRoll";

const MOST_SHOWN = 120;

/** The newest of the device's photos and videos. */
export default function AssetGrid({ chosenIds, onPress }) {
  const [assets, setAssets] = useState([]);

  useEffect(() => {
    async function load() {
      const newest = (await allAssets()).slice(-MOST_SHOWN).reverse();
      setAssets(
        await Promise.all(newest.map(async (asset) => ({ ...asset, url: await urlOf(asset) })))
      );
    }
    load();
    changes.addEventListener("change", load);
    return () => changes.removeEventListener("change", load);
  }, []);

  return (
    <div className="phone-assets">
      {assets.map(({ id, kind, filename, url }) => (
        <button
          key={id}
          aria-label={filename}
          aria-pressed={chosenIds?.includes(id)}
          onClick={() => onPress(id)}
        >
          {kind === "video" ? "Video" : <img src={url} alt="" loading="lazy" />}
        </button>
      ))}
    </div>
  );
}
