const LARGEST_SCALE = 2;
const LINE_HEIGHT = 1.28;

/** The system's text size is applied here, so that layouts can make room by the same number. */
export function scaledType({ fontFamily, fontSize }, textScale, maxScale = LARGEST_SCALE) {
  const size = fontSize * Math.min(textScale, maxScale);
  return {
    fontFamily,
    fontSize: size,
    lineHeight: Math.round(size * LINE_HEIGHT),
    maxWidth: "100%"
  };
}
