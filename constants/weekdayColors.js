import { colors } from "./theme";

const green = { band: "#8FD193", text: colors.ink, tint: "#D3EDD4" };
const blue = { band: "#93C4F2", text: colors.ink, tint: "#D3E7FA" };
const white = { band: "#FFFFFF", text: colors.ink, tint: "#FFFFFF" };
const brown = { band: "#84532F", text: colors.white, tint: "#D5BBA4" };
const yellow = { band: "#FFE25C", text: colors.ink, tint: "#FFF3B8" };
const pink = { band: "#F8B3D1", text: colors.ink, tint: "#FDE1ED" };
const red = { band: "#C42B2B", text: colors.white, tint: "#EFA39B" };
const purple = { band: "#7A4BA8", text: colors.white, tint: "#DCC9EE" };
const orange = { band: "#F9A64A", text: colors.ink, tint: "#FDDDB8" };

// Monday first.
export const WEEKDAY_COLORS = {
  swedish: [green, blue, white, brown, yellow, pink, red],
  danish: [green, purple, orange, blue, yellow, red, white]
};
