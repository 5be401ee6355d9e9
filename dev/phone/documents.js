import { documents as realDocuments } from "../../device/documents";
import { blobOf, pathOf } from "./files";
import { session } from "./state";

export const documents = {
  /** The drawer offers what was shared as a download. */
  async share(uri) {
    const file = {
      name: pathOf(uri).split("/").at(-1),
      url: URL.createObjectURL(await blobOf(uri))
    };
    session.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] }));
  },

  async pick() {
    const { nextDocument } = session.getState();
    if (!nextDocument) return realDocuments.pick();
    session.setState({ nextDocument: null });
    return URL.createObjectURL(await (await fetch(nextDocument)).blob());
  }
};
