import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from "expo-local-authentication";
import { ignore } from "../utils/async";

export const biometrics = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),

  async confirm({ prompt, cancel }) {
    const result = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      // The narrator may well know the device's passcode.
      disableDeviceFallback: true,
      fallbackLabel: ""
    }).catch(ignore);
    return result?.success === true;
  }
};
