import { crypto } from "../../device/crypto";
import { locale } from "../../device/locale";
import { location } from "../../device/location";
import { shrinkImage } from "../../device/shrinkImage";
import { useRecorder } from "../../device/useRecorder";
import { audio } from "./audio";
import DateTimeWheel from "./DateTimeWheel";
import { documents } from "./documents";
import { files } from "./files";
import { library } from "./library";
import { biometrics, secret } from "./lock";
import MapView from "./MapView";
import { permissions } from "./permissions";
import { picker } from "./picker";
import { presence } from "./presence";
import { haptics, screen } from "./screen";
import { speech } from "./speech";
import { sqliteOnDisk } from "./sqlite";
import { state } from "./state";
import VideoPlayer from "./VideoPlayer";
import { videoPoster } from "./videoPoster";
import Viewfinder from "./Viewfinder";

/** The real device files that work in a browser, and stand-ins for the rest. */
export const createDevice = (poweredOn) => ({
  crypto,
  locale,
  location,
  shrinkImage,
  useRecorder,

  audio,
  biometrics,
  DateTimeWheel,
  documents,
  files,
  haptics,
  hasMapToken: () => state.getState().hasMapToken,
  library,
  MapView,
  permissions,
  picker,
  presence,
  screen,
  secret,
  speech,
  sqlite: sqliteOnDisk(poweredOn),
  VideoPlayer,
  videoPoster,
  Viewfinder
});
