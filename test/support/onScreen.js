// The app as the real entry registers it, with its screens.
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import "../../index";
import { phone } from "../doubles/phone";
import { kill } from "./runningApp";

const [, getRoot] = AppRegistry.registerComponent.mock.calls.findLast(([name]) => name === "main");

export async function openApp() {
  await kill();
  // The app updates whenever the phone answers, and not only when a test acts.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(createElement(getRoot()));
}

export const button = (name) => screen.findByRole("button", { name, disabled: false });

export const tap = async (name) => fireEvent.press(await button(name));

export const leaveApp = () => act(async () => phone.background());

/** Nothing is laid out in Jest, so views that wait for their size are told one. */
export function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 392, height: 500 } };
  for (const view of screen.root.findAll((node) => node.type === "View" && node.props.onLayout)) {
    fireEvent(view, "layout", { nativeEvent, persist() {} });
  }
}

export const expectHeard = (sounds) =>
  waitFor(() => expect(phone.heard().map(({ kind, text }) => text ?? kind)).toEqual(sounds));
