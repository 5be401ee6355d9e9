const NEARBY_DEGREES = 0.0015; // About 165 m.

/** Cameras without a fix write 0,0. */
export function placeOf(coordinates) {
  const lat = Number(coordinates?.latitude);
  const lng = Number(coordinates?.longitude);
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isOnEarth && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

/**
 * Gathers `[id, lat, lng, day]` rows into places.
 * A place takes its id and position from its first row.
 */
export function groupIntoPlaces(rows) {
  const places = [];
  const grid = new Map();
  const squareAt = (x, y) => Math.floor(y) * 1e6 + Math.floor(x);

  function placeNear(x, y) {
    for (let row = -1; row <= 1; row++) {
      for (let column = -1; column <= 1; column++) {
        const near = grid.get(squareAt(x + column, y + row));
        if (near && Math.abs(near.x - x) <= 1 && Math.abs(near.y - y) <= 1) return near.place;
      }
    }
    return null;
  }

  for (const [id, lat, lng, day] of rows) {
    const y = lat / NEARBY_DEGREES;
    const x = (lng * Math.cos((lat * Math.PI) / 180)) / NEARBY_DEGREES;
    let place = placeNear(x, y);
    if (!place) {
      place = { id, lat, lng, firstDay: day, lastDay: day, itemIds: [] };
      grid.set(squareAt(x, y), { x, y, place });
      places.push(place);
    }
    place.count = place.itemIds.push(id);
    if (day < place.firstDay) place.firstDay = day;
    if (day > place.lastDay) place.lastDay = day;
  }
  return places;
}

/** The narrowest box around the pins. Across longitude 180, `east` is above 180. */
export function boundsOf(pins) {
  const lats = Float64Array.from(pins, (pin) => pin.lat).sort();
  const lngs = Float64Array.from(pins, (pin) => pin.lng).sort();
  let west = lngs[0];
  let east = lngs[lngs.length - 1];
  for (let index = 1; index < lngs.length; index++) {
    if (lngs[index - 1] + 360 - lngs[index] < east - west) {
      west = lngs[index];
      east = lngs[index - 1] + 360;
    }
  }
  return { south: lats[0], north: lats[lats.length - 1], west, east };
}
