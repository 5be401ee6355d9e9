/** The largest size with the `shape`'s proportions that fits in `room`. */
export function fitInside(room, shape) {
  const scale = Math.min(room.width / shape.width, room.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}
