import { Component } from "react";
import { isIos, native, os, permissionCalls, temporaryFile } from "./os";

const { get, request } = permissionCalls("camera");
export const Camera = { getCameraPermissionsAsync: get, requestCameraPermissionsAsync: request };

export class CameraView extends Component {
  // Once for each mount, as on iOS.
  componentDidMount = native(() => {
    if (os.access.camera !== "granted") return this.props.onMountError();
    this.readyFor = this.props.mode;
    this.props.onCameraReady();
  });

  componentWillUnmount() {
    this.filming?.reject(new Error("The camera was destroyed"));
  }

  takePictureAsync = native(() => {
    if (this.readyFor !== "picture") throw new Error("The camera isn't ready");
    return { uri: temporaryFile("jpg", { width: 3024, height: 4032 }) };
  });

  async recordAsync(limits) {
    if (this.readyFor !== "video") throw new Error("The camera isn't ready");
    if (os.access.microphone !== "granted" && !this.props.mute) throw new Error("No microphone");
    if (!Object.values(limits).every((limit) => limit === (limit | 0)))
      throw new Error("Not an Int");
    if (this.filming) await new Promise(() => {});
    await new Promise((resolve, reject) => (this.filming = { resolve, reject }));
    this.filming = null;
    const clip = { kind: "video", width: 720, height: 1280, ...limits };
    return { uri: temporaryFile(isIos ? "mov" : "mp4", clip) };
  }

  stopRecording = () => this.filming?.resolve();

  render = () => null;
}
