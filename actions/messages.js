import { Refusal } from "../utils/Refusal";

export function createMessages({ stores: { messages }, actions }) {
  const notify = (key, values) => messages.setState({ notice: { key, values } });

  const dismiss = () => messages.setState({ notice: null });

  async function reasonFor(error, otherwise = "saveFailed") {
    if (error instanceof Refusal) return error.reason;
    return (await actions.phone.checkSpace()).isLow ? "diskFull" : otherwise;
  }

  async function report(error, otherwise) {
    const key = `errors.${await reasonFor(error, otherwise)}`;
    messages.setState({ notice: { key, isError: true } });
  }

  function answer(isYes) {
    messages.getState().question?.resolve(isYes);
    messages.setState({ question: null });
  }

  /** Asks `{ title, lines, confirmLabel, icon }` and resolves to the answer. */
  function confirm(question) {
    answer(false);
    return new Promise((resolve) => messages.setState({ question: { ...question, resolve } }));
  }

  return { notify, dismiss, reasonFor, report, confirm, answer };
}
