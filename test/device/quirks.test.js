// What only the real device files have to cope with.
import { fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { device } from "../../index";
import { isIos, os, temporaryFile } from "../doubles/os";
import { phone } from "../doubles/phone";

const say = (options) =>
  new Promise((onEnd) => device.speech.speak("Hei", { rate: 1, onWord() {}, onEnd, ...options }));

test.each([
  [["nn-NO"], "nb"],
  [["no"], "nb"],
  [["is-IS", "da-DK", "en-US"], "da"],
  [["pl-PL"], "en"]
])("a device set to %j gets the language %s", (languageTags, language) => {
  phone.configure({ languageTags });
  expect(device.locale.language()).toBe(language);
});

test("Android is given a voice that works offline, and iOS a gentler top speed", async () => {
  phone.configure({
    voices: [
      { id: "no-network", tag: "no-NO" },
      { id: "no-local", tag: "no-NO" }
    ]
  });
  await device.speech.loadVoices();
  await say({ language: "nb", rate: 1.5 });
  expect(phone.heard()).toMatchObject([
    isIos ? { language: "nb", rate: 1.2 } : { voice: "no-local", rate: 1.5 }
  ]);
});

test("with no fix indoors, the last known place is used", async () => {
  jest.useFakeTimers();
  phone.configure({ isIndoors: true });
  const place = device.location.read();
  jest.advanceTimersByTime(15_000);
  expect(await place).toEqual({ lat: 59.85, lng: 17.63 });
});

test("a take that a phone call interrupted is kept, also after one that couldn't start", async () => {
  const recorder = renderHook(device.useRecorder).result.current;
  function take(nextTake) {
    phone.configure({ nextTake });
    const controller = new AbortController();
    return recorder.record({
      maxSec: 120,
      signal: controller.signal,
      onStart: () => controller.abort()
    });
  }
  await expect(take("busy")).rejects.toThrow();
  expect(await device.files.sizeOf((await take("interrupted")).uri)).toBeGreaterThan(0);
  expect(os.audioMode.allowsRecording).toBe(false);
});

test("slow motion, which the player refuses by its id, plays from its file", async () => {
  const fileUri = temporaryFile("mov", { kind: "video" });
  const [id] = await phone.addAssets([{ kind: "video", isSlowMotion: true, fileUri }]);
  const onEnd = jest.fn();
  render(
    <device.VideoPlayer
      uri={id}
      findOtherUri={() => device.library.videoFileOf(id)}
      onEnd={onEnd}
    />
  );
  await waitFor(() => expect(onEnd).toHaveBeenCalled());
});

test("the date picker keeps its handlers between renders, and Android's dialog closes on a choice", () => {
  const onClose = jest.fn();
  const wheel = () => (
    <device.DateTimeWheel
      mode="date"
      value="2027-01-07"
      labels={{ field: "Date" }}
      onChange={() => {}}
      onClose={() => onClose()}
    />
  );
  render(wheel());
  const { onValueChange, onDismiss } = screen.getByLabelText("Date").props;
  screen.rerender(wheel());
  expect(screen.getByLabelText("Date").props).toEqual(
    expect.objectContaining({ onValueChange, onDismiss })
  );
  fireEvent(screen.getByLabelText("Date"), "valueChange", {}, new Date());
  expect(onClose).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
