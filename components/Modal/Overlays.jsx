import { useAppStore, useSetting } from "../../contexts/services";
import TransferDialog from "../Backup/TransferDialog";
import AddDialog from "../Day/AddDialog";
import Notice from "./Notice";
import Question from "./Question";

/** What can show on top of any screen. */
export default function Overlays() {
  const isLocked = useSetting("locked");
  const notice = useAppStore("messages", (messages) => messages.notice);
  const question = useAppStore("messages", (messages) => messages.question);
  const picked = useAppStore("work", (work) => work.picked);
  const transfer = useAppStore("work", (work) => work.transfer);

  return (
    <>
      {!isLocked && question && <Question {...question} />}
      {!isLocked && picked && <AddDialog picked={picked} />}
      {!isLocked && transfer && <TransferDialog transfer={transfer} />}
      {notice && <Notice notice={notice} />}
    </>
  );
}
