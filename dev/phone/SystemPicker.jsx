import { useState } from "react";
import { useStore } from "zustand";
import AssetGrid from "./AssetGrid";
import { session } from "./state";

const showAsModal = (dialog) => dialog?.showModal();

/** Like Android's photo picker, it gives no asset ids. */
export default function SystemPicker() {
  const answer = useStore(session, (values) => values.openPicker);
  const [ids, setIds] = useState([]);
  if (!answer) return null;

  function close(event) {
    answer({ ids: event.target.returnValue === "choose" ? ids : [], withIds: false });
    setIds([]);
  }

  const toggle = (id) =>
    setIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);

  return (
    <dialog ref={showAsModal} className="phone-picker" aria-label="Photo library" onClose={close}>
      <h2>Photo library</h2>
      <AssetGrid chosenIds={ids} onPress={toggle} />
      <form method="dialog">
        <button value="cancel">Cancel</button>
        <button value="choose">Choose</button>
      </form>
    </dialog>
  );
}
