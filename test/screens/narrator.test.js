import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { os } from "../doubles/os";
import { phone } from "../doubles/phone";
import { button, expectHeard, layOut, openApp, tap } from "../support/onScreen";
import { app, at, install, photos, record, rows } from "../support/runningApp";

test("the real entry gets from first run to a spoken slide, with the silent switch on", async () => {
  phone.configure({ languageTags: ["de-DE", "sv-FI"] });
  phone.setAccess("library", "unasked");
  await phone.addAssets([...photos(1), ...photos(1, "2027-01-06")]);
  await openApp();

  expect(await screen.findByRole("radio", { name: "Svenska" })).toBeChecked();
  fireEvent.press(screen.getByRole("radio", { name: "English" }));
  await tap("Continue");
  await screen.findByText("Photos arrive by themselves");
  await tap("Continue");
  await tap("Open the calendar");

  await screen.findByText("January 2027");
  layOut();
  await button("Wednesday 6 January 2027, no pictures");
  const today = await button("Thursday 7 January 2027, 1 picture, Today");
  await within(today).findByTestId("picture IMG_1.jpg");
  fireEvent.press(today);
  await tap("Photo, 08:00");
  fireEvent.changeText(await screen.findByLabelText("Caption"), "We baked buns");
  await screen.findByText("13 / 500 · Saved");
  await tap("Back");
  await tap("Play slideshow");

  await expectHeard(["We baked buns"]);
  layOut();
  const slide = await screen.findByRole("img", { name: "Photo, 08:00, We baked buns" });
  await within(slide).findAllByTestId("picture IMG_1.jpg");
});

test("a day is told in turn: a recording, a lost recording's caption, then a video and its caption", async () => {
  await phone.addAssets([...photos(2), { creationTime: at("09:00"), kind: "video" }]);
  await install();
  for (const [index, row] of rows().entries())
    await app.captions.type(row.id, `Slide ${index + 1}`);
  for (const row of rows().slice(0, 2)) await record(row, "Hello");
  os.disk.delete(os.documents + rows()[1].audioUri);

  await openApp();
  await tap("Today");
  await tap("Play slideshow");
  await expectHeard(["recording"]);
  await tap("Next");
  await expectHeard(["recording", "Slide 2"]);
  await tap("Next");
  layOut();
  await expectHeard(["recording", "Slide 2", "video", "Slide 3"]);
});

test("the screen stays awake only while the slideshow advances by itself", async () => {
  await phone.addAssets(photos(2));
  await install({ autoAdvance: true, advanceSec: 30, defaultView: "week" });
  await openApp();
  await tap("Thursday 7 January 2027, 2 pictures, Today");
  await tap("Play slideshow");
  await waitFor(() => expect(os.awakeFor.size).toBe(1));
  await tap("Pause");
  await waitFor(() => expect(os.awakeFor.size).toBe(0));
});

describe("the map", () => {
  beforeEach(async () => {
    await phone.addAssets(
      photos(2).map((photo, index) => ({ ...photo, lat: 59.1, lng: 17.1 + index / 2 }))
    );
    await install();
  });

  test("says that it needs internet although Mapbox reports no error, and recovers", async () => {
    phone.setOnline(false);
    await openApp();
    await tap("Map");
    await screen.findByText("Map needs internet");
    act(() => phone.setOnline(true));
    expect(screen.queryByText("Map needs internet")).toBeNull();
    expect(os.mapbox.hasTelemetry).toBe(false);
    expect(screen.getByTestId("mapbox").props).toMatchObject({
      logoEnabled: true,
      attributionEnabled: true
    });
    fireEvent.press(screen.getByTestId("pin"));
    await screen.findByRole("heading", { name: "2 pictures" });
  });

  test("without a token is never made, and the places are listed", async () => {
    phone.configure({ mapboxToken: undefined });
    await openApp();
    await tap("Map");
    await screen.findByText("Map needs internet");
    expect(
      await screen.findAllByRole("button", { name: "Place, 1 picture, 7 January" })
    ).toHaveLength(2);
    expect(screen.queryByTestId("mapbox")).toBeNull();
  });
});

test("a calendar that won't open is explained, and can be tried again with nothing erased", async () => {
  await phone.addAssets(photos(1));
  await install();
  os.database.exec("PRAGMA user_version = 99");
  await openApp();
  await screen.findByText(/saved by a newer Dagsaga/);
  os.database.exec("PRAGMA user_version = 1");
  await tap("Try again");
  await within(await button("Today")).findByTestId("picture IMG_1.jpg");
});
