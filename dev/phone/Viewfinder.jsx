import { useImperativeHandle, useRef, useState } from "react";
import { shrinkImage } from "../../device/shrinkImage";
import RealViewfinder from "../../device/Viewfinder";
import { sampleMedia } from "../demo/sampleMedia";
import { temporaryCopy } from "./library";

const VIEW = sampleMedia("photo", "dog");

/** The real camera for photos, or a sample scene where there is no webcam. Video is a sample clip. */
export default function Viewfinder({ ref, onReady, ...props }) {
  const real = useRef(null);
  const stopVideo = useRef(null);
  const [hasWebcam, setHasWebcam] = useState(true);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (hasWebcam) return real.current.takePhoto();
      return {
        kind: "photo",
        time: Date.now(),
        durationSec: null,
        ...(await shrinkImage(VIEW.url, VIEW.width))
      };
    },
    async recordVideo({ maxSec }) {
      const time = Date.now();
      await new Promise((resolve) => {
        stopVideo.current = resolve;
        setTimeout(resolve, maxSec * 1000);
      });
      const { url, durationSec } = sampleMedia("video");
      return { kind: "video", time, durationSec, ...(await temporaryCopy({ url, filename: url })) };
    },
    stopVideo: () => stopVideo.current?.()
  }));

  // The web camera says "ready" before it has a frame.
  function readyAtFirstFrame() {
    [...document.querySelectorAll("video")].at(-1)?.requestVideoFrameCallback(() => onReady());
  }

  function showScene() {
    setHasWebcam(false);
    onReady();
  }

  return (
    <>
      <RealViewfinder {...props} ref={real} onReady={readyAtFirstFrame} onError={showScene} />
      {!hasWebcam && (
        <img
          src={VIEW.url}
          alt=""
          style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
        />
      )}
    </>
  );
}
