import { writeSettings } from "../database/settings";
import { ignore } from "../utils/async";
import { pick } from "../utils/lists";
import { supporterAction } from "./supporterAction";

const IMPORT_SETTINGS = ["firstRunDone", "autoImport", "includeScreenshots", "startDate"];

export function createSettings(app) {
  const { database, actions } = app;
  const { settings } = app.stores;
  const write = (changes) => database.write((sql) => writeSettings(sql, changes));

  /** Shown at once, and taken back if it can't be saved. */
  const change = supporterAction(app, async (changes) => {
    if (changes.startDate) actions.calendar.requireInRange({ day: changes.startDate, minute: 0 });
    const before = pick(settings.getState(), Object.keys(changes));
    settings.setState(changes);
    try {
      await write(changes);
    } catch (error) {
      settings.setState(before);
      throw error;
    }
    if (IMPORT_SETTINGS.some((name) => name in changes)) actions.importing.scan();
  });

  /** The app's own state: stored before it shows, and in force even when the disk is full. */
  async function remember(changes) {
    await write(changes).catch(ignore);
    settings.setState(changes);
  }

  /** The narrator may choose this too. */
  function chooseView(defaultView) {
    settings.setState({ defaultView });
    write({ defaultView }).catch(ignore);
  }

  return { change, remember, chooseView };
}
