import { expect, expectHeard, labelsOf, photos, startWith, test } from "./fixtures.mjs";

// For each EXIF orientation: the canvas transform by which a camera stores an upright 800×400 view.
const STORED_AS = [
  [1, 0, 0, 1, 0, 0],
  [-1, 0, 0, 1, 800, 0],
  [-1, 0, 0, -1, 800, 400],
  [1, 0, 0, -1, 0, 400],
  [0, 1, 1, 0, 0, 0],
  [0, -1, 1, 0, 0, 800],
  [0, -1, -1, 0, 400, 800],
  [0, 1, -1, 0, 400, 0]
];

async function drawWithRedCorner(transform) {
  const canvas = transform[0] ? new OffscreenCanvas(800, 400) : new OffscreenCanvas(400, 800);
  const pen = canvas.getContext("2d");
  pen.setTransform(...transform);
  pen.fillStyle = "red";
  pen.fillRect(0, 0, 200, 100);
  return [...(await (await canvas.convertToBlob({ type: "image/jpeg" })).bytes())];
}

function withExif(jpeg, orientation, takenAt) {
  const tiff = [
    "4d4d002a00000008",
    `0002 0112000300000001 000${orientation}0000 8769000400000001 00000026 00000000`,
    "0001 9003000200000014 00000038 00000000"
  ];
  const hex = (text) => Buffer.from(text.replaceAll(" ", ""), "hex");
  const parts = [
    hex("ffd8 ffe1 0054"),
    "Exif\0\0",
    hex(tiff.join("")),
    `${takenAt}\0`,
    jpeg.slice(2)
  ];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

function describe(images) {
  return images.map((image) => {
    const pen = new OffscreenCanvas(20, 20).getContext("2d");
    if (image.naturalWidth) pen.drawImage(image, 0, 0);
    const hasRedCorner = pen.getImageData(10, 10, 1, 1).data[0] > 200;
    return [
      image.naturalWidth,
      image.naturalHeight,
      hasRedCorner,
      getComputedStyle(image).objectFit
    ];
  });
}

test("own photos in all eight orientations are filed by their dates, upright and unstretched", async ({
  app,
  page
}) => {
  await app.start("empty");
  const files = [];
  for (const [index, transform] of STORED_AS.entries()) {
    const jpeg = await page.evaluate(drawWithRedCorner, transform);
    const buffer = withExif(jpeg, index + 1, `2027:01:05 09:0${index}:00`);
    files.push({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer });
  }
  await page.getByText("Dev phone").click();
  await page.getByLabel("Add your own").setInputFiles(files);
  await page.getByText("Dev phone").click();
  await expect(app.button("Tuesday 5 January 2027, 8 pictures")).toBeVisible();

  await app.control("radio", "Week").click();
  await expect
    .poll(() => app.items().locator("img").evaluateAll(describe))
    .toEqual(Array(8).fill([300, 150, true, "cover"]));
  await app.tap("Photo, 09:05");
  await expect
    .poll(() => app.control("img", "Photo, 09:05").locator("img").evaluateAll(describe))
    .toEqual([[800, 400, true, "contain"]]);
});

test("an empty file and a deleted picture each get a placeholder, and can be removed", async ({
  app
}) => {
  const [empty, deleted, good] = photos(3);
  const ids = await startWith(app, [{ ...empty, url: "data:image/jpeg," }, deleted, good]);
  await app.phone.deleteAssets([ids[1]]);
  await app.tap("Today");
  await expect(app.button("Photo, 08:00")).toContainText("Can’t be shown");
  await expect(app.button("Photo, 08:01")).toContainText("Picture missing");
  await expect(app.button("Photo, 08:02").locator("img").last()).toBeVisible();

  await app.tap("Remove");
  for (const time of ["08:00", "08:01"]) await app.control("checkbox", `Photo, ${time}`).click();
  await app.tap("Remove 2 pictures");
  await app.answer("Remove");
  await expect(app.button("Play slideshow")).toBeVisible();
  await expect.poll(() => labelsOf(app.items())).toEqual(["Photo, 08:02"]);
});

test("offline, a cloud-only picture keeps its thumbnail and speech, and loads once online", async ({
  app
}) => {
  await startWith(app, [{ ...photos(1)[0], inCloud: true }]);
  const widths = (frame) =>
    frame.locator("img").evaluateAll((images) => images.map((image) => image.naturalWidth));
  await expect.poll(() => widths(app.button("Today"))).toEqual([300]);
  await app.phone.setOnline(false);
  await app.tap("Today");
  await app.items().click();

  await expect(app.text("Needs internet")).toBeVisible();
  const picture = app.control("img", /^Photo/);
  await expect.poll(() => widths(picture)).toEqual([300]);
  await app.control("textbox", "Caption").fill("At the lake");
  await app.tap("Speak caption");
  await expectHeard(app, ["At the lake"]);

  await app.phone.setOnline(true);
  await expect.poll(() => widths(picture)).toEqual([640]);
  await expect(app.text("Needs internet")).toHaveCount(0);
});
