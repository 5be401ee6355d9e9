import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useActions } from "../../contexts/services";

/** Asks for a thumbnail for as long as it is mounted on the screen in view. */
export default function ThumbnailRequest({ id, onShow }) {
  const { thumbnails } = useActions();

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      const { signal } = controller;
      thumbnails.request(id, { signal, show: (made) => signal.aborted || onShow({ ...made, id }) });
      return () => controller.abort();
    }, [thumbnails, id, onShow])
  );

  return null;
}
