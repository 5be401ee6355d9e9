import { editItem } from "../database/items";
import { coalesce } from "../utils/async";
import { supporterAction } from "./supporterAction";

/** Every keystroke is saved. Text that couldn't be stays as a draft, and is tried again. */
export function createCaptions(app) {
  const { actions } = app;
  const { work } = app.stores;

  const save = coalesce(async () => {
    const { drafts, draftsFailed } = work.getState();
    if (Object.keys(drafts).length === 0) return;
    try {
      await actions.calendar.change(async (sql) => {
        for (const [id, caption] of Object.entries(drafts)) await editItem(sql, id, { caption });
      });
      const newer = Object.entries(work.getState().drafts).filter(
        ([id, caption]) => drafts[id] !== caption
      );
      work.setState({ drafts: Object.fromEntries(newer), draftsFailed: false });
    } catch (error) {
      work.setState({ draftsFailed: true });
      if (!draftsFailed) await actions.messages.report(error);
    }
  });

  const type = supporterAction(app, (id, caption) => {
    work.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: caption } }));
    return save();
  });

  return { type, save };
}
