import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { extensionOf } from "../utils/items";

// Android's field is a 32-bit integer.
const MAX_FILE_BYTES = 2 ** 31 - 1;

/** `onReady` comes again after each change of `mode`, `facing` or `isMuted`. */
export default function Viewfinder({ ref, mode, facing, isMuted, onReady, onError }) {
  const camera = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const time = Date.now();
      const photo = await camera.current.takePictureAsync({ exif: true, imageType: "jpg" });
      if (!photo) throw new Error("The camera gave no photo");
      return { kind: "photo", uri: photo.uri, extension: "jpg", time, durationSec: null };
    },

    async recordVideo({ maxSec, maxBytes }) {
      const time = Date.now();
      const video = await camera.current.recordAsync({
        maxDuration: maxSec,
        maxFileSize: Math.min(maxBytes ?? MAX_FILE_BYTES, MAX_FILE_BYTES)
      });
      if (!video) throw new Error("The camera gave no video");
      const durationSec = Math.min(maxSec, (Date.now() - time) / 1000);
      return {
        kind: "video",
        uri: video.uri,
        extension: extensionOf(video.uri),
        time,
        durationSec
      };
    },

    stopVideo: () => camera.current?.stopRecording()
  }));

  return (
    <CameraView
      // iOS says "ready" once for each mount.
      key={`${mode} ${facing} ${isMuted}`}
      ref={camera}
      mode={mode === "video" ? "video" : "picture"}
      facing={facing}
      mute={isMuted}
      videoQuality="720p"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
