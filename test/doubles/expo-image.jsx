import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { contentOf, native, SharedObject } from "./os";

const load = native(contentOf);

/** Once loaded, its `testID` names the picture that it shows. */
export function Image({ source, onLoad, onDisplay, onError }) {
  const [shown, setShown] = useState(null);
  const settle = useEffectEvent((picture) => {
    setShown(picture);
    if (!picture) return onError?.();
    onLoad?.({ source: picture });
    onDisplay?.();
  });

  useEffect(() => {
    let isCurrent = true;
    load(source)
      .catch(() => null)
      .then((picture) => isCurrent && settle(picture));
    return () => {
      isCurrent = false;
    };
  }, [source]);

  return shown && <View testID={`picture ${shown.filename}`} />;
}

Image.loadAsync = native((source) => new SharedObject({ picture: contentOf(source) }));
