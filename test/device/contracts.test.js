import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { createElement } from "react";
import { device } from "../../index";
import { CASES } from "../contracts/cases.mjs";
import { contentOf } from "../doubles/os";
import { phone } from "../doubles/phone";

const bench = {
  device,
  phone,
  measure: contentOf,
  wait: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
  mount: (component, props) => render(createElement(component, props)),
  press: (testID, index) => fireEvent.press(screen.getAllByTestId(testID)[index]),
  turnWheel(mode, text) {
    const date = new Date(mode === "date" ? `${text}T12:00Z` : `2000-01-01T${text}Z`);
    fireEvent(screen.getByLabelText(mode), "valueChange", {}, date);
  }
};

for (const { title, run, gives } of CASES) {
  test(title, async () => {
    // Inside waitFor, React lets components update as the phone answers.
    const [outcome] = await waitFor(() => Promise.allSettled([run(bench)]), { timeout: 20_000 });
    expect(outcome).toMatchObject({ value: gives });
  });
}
