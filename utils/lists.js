export const chunksOf = (list, size) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size)
  );

export function groupBy(list, keyOf) {
  const groups = new Map();
  for (const entry of list) {
    const key = keyOf(entry);
    if (groups.has(key)) groups.get(key).push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}

export function moved(list, from, to) {
  const result = [...list];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** All of `present`: those in `wanted` in its order, and then the rest. */
export function inOrder(present, wanted) {
  const known = new Set(present);
  return [...new Set([...wanted.filter((entry) => known.has(entry)), ...present])];
}

export const pick = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

export const clamp = (value, min, max) => (value < min ? min : value > max ? max : value);
