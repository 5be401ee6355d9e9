import { session } from "./state";

/** What `phone.setNextPick` named, or else what the person picks. Gives `{ ids, withIds }`. */
export async function chooseAssets() {
  const choice =
    session.getState().nextPick ??
    (await new Promise((openPicker) => session.setState({ openPicker })));
  session.setState({ nextPick: null, openPicker: null });
  return choice;
}
