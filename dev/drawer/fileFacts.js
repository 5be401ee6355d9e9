// When and where a file says that it was taken. Its wall clock is read as this device's.
import { gps, parse } from "exifr/dist/full.umd";

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;

const asText = (bytes) => new TextDecoder("latin1").decode(bytes);

function localTimeOf(text) {
  const parts = /^(\d{4})\D?(\d\d)\D?(\d\d)(?:\D?(\d\d)\D?(\d\d)\D?(\d\d)?)?/.exec(text ?? "");
  if (!parts || parts[1] === "0000") return null;
  const [year, month, day, hour = 12, minute = 0, second = 0] = parts
    .slice(1)
    .map((part) => part && Number(part));
  return new Date(year, month - 1, day, hour, minute, second).getTime();
}

// exifr doesn't know WebP, but reads the block inside one.
function exifBlockOf(bytes) {
  const block = /(EXIF.{4}|Exif\0\0)(?=II\*\0|MM\0\*)/s.exec(asText(bytes));
  return block ? bytes.slice(block.index + block[0].length) : bytes;
}

export async function photoFacts(bytes) {
  const read = (part, options) =>
    parse(part, { reviveValues: false, ...options }).catch(() => null);
  const block = exifBlockOf(bytes);
  // Asked for singly too, since one odd tag ends exifr's reading of all.
  const tags = {
    ...(await read(bytes, { iptc: true, xmp: true })),
    ...(await read(block, { pick: ["DateTimeOriginal"] })),
    ...(await gps(block).catch(() => null))
  };
  const iptcTime = tags.DateCreated && `${tags.DateCreated}${tags.TimeCreated ?? ""}`;
  return {
    creationTime: localTimeOf(tags.DateTimeOriginal ?? iptcTime),
    lat: tags.latitude,
    lng: tags.longitude
  };
}

export function videoFacts(bytes) {
  const text = asText(bytes);
  const wallClock = /\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:?\d\d/.exec(text)?.[0];
  const place = /([+-]\d\d\.\d+)([+-]\d{3}\.\d+)/.exec(text);
  const header = text.lastIndexOf("mvhd\0");
  const seconds = header < 0 ? 0 : new DataView(bytes.buffer).getUint32(header + 8);
  return {
    creationTime:
      localTimeOf(wallClock) ?? (seconds ? (seconds - SECONDS_FROM_1904_TO_1970) * 1000 : null),
    ...(place && { lat: Number(place[1]), lng: Number(place[2]) })
  };
}
