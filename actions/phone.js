import { LOW_SPACE_BYTES } from "../constants/limits";

/** What the phone allows, and how much room it has. */
export function createPhone({ device, stores: { phone, access }, actions }) {
  async function note(name, answer) {
    access.setState({ [name]: await answer });
    return access.getState()[name];
  }

  const checkAccess = (name) => note(name, device.permissions.check(name));

  /** Asks, if the system still lets us. */
  const isAllowed = async (name) =>
    (await note(name, device.permissions.request(name))) === "granted";

  const canReadLibrary = () => ["granted", "limited"].includes(access.getState().library);

  /** Never asks once there is an answer: on Android that reopens the chooser. */
  async function askForLibrary() {
    if ((await checkAccess("library")) !== "unasked") return;
    await isAllowed("library");
    actions.importing.scan();
  }

  async function chooseMorePictures() {
    await device.library.chooseMore();
    await actions.importing.scan();
  }

  /** `freeBytes` is null where the phone doesn't say, and that never counts as low. */
  async function checkSpace() {
    const freeBytes = await device.files.freeBytes();
    const isLow = freeBytes !== null && freeBytes < LOW_SPACE_BYTES;
    phone.setState({ isLowOnSpace: isLow });
    return { freeBytes, isLow };
  }

  return { checkAccess, isAllowed, canReadLibrary, askForLibrary, chooseMorePictures, checkSpace };
}
