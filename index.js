import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import App from "./App";
import { audio } from "./device/audio";
import { biometrics } from "./device/biometrics";
import { crypto } from "./device/crypto";
import DateTimeWheel from "./device/DateTimeWheel";
import { documents } from "./device/documents";
import { files } from "./device/files";
import { haptics } from "./device/haptics";
import { library } from "./device/library";
import { locale } from "./device/locale";
import { location } from "./device/location";
import { hasMapToken } from "./device/mapbox";
import MapView from "./device/MapView";
import { permissions } from "./device/permissions";
import { picker } from "./device/picker";
import { presence } from "./device/presence";
import { screen } from "./device/screen";
import { secret } from "./device/secret";
import { shrinkImage } from "./device/shrinkImage";
import { speech } from "./device/speech";
import { sqlite } from "./device/sqlite";
import { useRecorder } from "./device/useRecorder";
import VideoPlayer from "./device/VideoPlayer";
import { videoPoster } from "./device/videoPoster";
import Viewfinder from "./device/Viewfinder";

export const device = {
  audio,
  biometrics,
  crypto,
  DateTimeWheel,
  documents,
  files,
  haptics,
  hasMapToken,
  library,
  locale,
  location,
  MapView,
  permissions,
  picker,
  presence,
  screen,
  secret,
  shrinkImage,
  speech,
  sqlite,
  useRecorder,
  VideoPlayer,
  videoPoster,
  Viewfinder
};

registerRootComponent(() => <App device={device} />);
