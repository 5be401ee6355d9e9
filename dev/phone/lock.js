import { state } from "./state";

export const secret = {
  read: async () => state.getState().secret,
  write: async (value) => state.setState({ secret: value }),
  clear: async () => state.setState({ secret: null })
};

export const biometrics = {
  isAvailable: async () => true,
  confirm: async ({ prompt }) => window.confirm(`${prompt}: is this an enrolled face?`)
};
