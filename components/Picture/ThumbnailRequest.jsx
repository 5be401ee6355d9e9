import { useFocusEffect } from "expo-router";
import { use, useCallback } from "react";
import { InSightContext } from "../../contexts/inSight";
import { useActions } from "../../contexts/services";

/** Asks for a thumbnail for as long as it is mounted on the screen in view. */
export default function ThumbnailRequest({ id, onShow }) {
  const { thumbnails } = useActions();
  const isInSight = use(InSightContext);

  useFocusEffect(
    useCallback(() => {
      if (!isInSight) return;
      const controller = new AbortController();
      const { signal } = controller;
      thumbnails.request(id, { signal, show: (made) => signal.aborted || onShow({ ...made, id }) });
      return () => controller.abort();
    }, [thumbnails, isInSight, id, onShow])
  );

  return null;
}
