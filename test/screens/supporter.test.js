import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { contentOf, os } from "../doubles/os";
import { phone } from "../doubles/phone";
import { button, expectHeard, layOut, leaveApp, openApp, tap } from "../support/onScreen";
import { install, photos, record, rows, wordsIn } from "../support/runningApp";

async function openToday(control) {
  await openApp();
  await tap("Today");
  await tap(control);
}

beforeEach(async () => {
  await phone.addAssets(photos(1));
  await install();
});

describe("recording", () => {
  test.each([
    ["a tap", () => tap("Stop recording")],
    ["leaving the app", leaveApp],
    ["leaving the screen", () => tap("Back").then(() => tap(/has a recording/))]
  ])("that is ended by %s is saved, and plays with recording mode off", async (_how, end) => {
    await openToday(/^Photo/);
    await tap("Record");
    await button("Stop recording");
    await waitFor(() => expect(os.awakeFor.size).toBe(1));
    await end();
    const play = await button("Play recording");
    expect(os.audioMode.allowsRecording).toBe(false);
    fireEvent.press(play);
    await expectHeard(["recording"]);
  });

  test.each(["failed", "busy"])(
    "again keeps the old take when the new one is %s",
    async (nextTake) => {
      await record(rows()[0], "First take");
      phone.configure({ nextTake });
      await openToday(/^Photo/);
      await tap("Record");
      await tap("Replace");
      if (nextTake === "failed") await tap("Stop recording");
      await screen.findByText("The recording couldn’t be saved. Any earlier one is intact.");
      expect(wordsIn(rows()[0])).toBe("First take");
    }
  );

  test("is disabled without the microphone, with a way to the system settings", async () => {
    phone.setAccess("microphone", "refused");
    await openToday(/^Photo/);
    await tap("Open system settings");
    expect(screen.getByRole("button", { name: "Record" })).toBeDisabled();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test.each([
  ["a tap", "granted", () => tap("Stop video")],
  ["Back", "refused", () => tap("Back")],
  ["leaving the app", "granted", leaveApp]
])(
  "a video that is ended by %s is saved, with the microphone %s",
  async (_how, microphone, end) => {
    phone.setAccess("microphone", microphone);
    phone.setFreeBytes(400e6);
    await openToday("Camera");
    const video = await screen.findByRole("radio", { name: "Video" });
    layOut();
    await button("Take photo");
    fireEvent.press(video);
    await tap("Start video");
    await button("Stop video");
    expect(screen.queryByText(/the video will be silent/) !== null).toBe(microphone === "refused");
    await end();

    await button(/^Video, 16:0/);
    const clip = contentOf(rows()[1].deviceAssetId);
    expect(clip.maxDuration).toBe(300);
    expect(clip.maxFileSize).toBeLessThan(200e6);
  }
);
