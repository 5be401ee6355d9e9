import { locationOf } from "./expo-media-library";
import { native, os } from "./os";

export const getAssetInfoAsync = native((rowNumber) => ({
  location: locationOf(os.assets.get(`content://media/external/images/media/${rowNumber}`))
}));
