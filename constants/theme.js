export const colors = {
  page: "#FCF9F4",
  card: "#FFFEFE",
  chip: "#EFE5DD",
  soft: "#F3D9DC",
  text: "#554339",
  ink: "#332922",
  muted: "#84705F",
  main: "#AE5A63",
  rose: "#8F3A43",
  white: "#FFFFFF",
  notice: "#FFF3B8",
  recording: "#C42B2B",
  scrim: "rgba(51, 41, 34, 0.7)",
  veil: "rgba(255, 255, 255, 0.35)",
  hairline: "rgba(51, 41, 34, 0.14)",
  pressed: "rgba(51, 41, 34, 0.18)"
};

export const radii = { card: 30, tile: 20, cell: 15, round: 999 };

export const spacing = { tight: 8, snug: 12, cards: 16, gutter: 20, sections: 24 };

export const TARGET = 56;

export const shadow = { boxShadow: "0 2.5px 4px rgba(51, 41, 34, 0.14)" };

export const fonts = {
  regular: "Inter_400Regular",
  strong: "Inter_600SemiBold",
  name: "Caveat_600SemiBold"
};

export const typeScale = {
  name: { fontFamily: fonts.name, fontSize: 34 },
  slide: { fontFamily: fonts.strong, fontSize: 26 },
  title: { fontFamily: fonts.strong, fontSize: 24 },
  heading: { fontFamily: fonts.strong, fontSize: 18 },
  body: { fontFamily: fonts.regular, fontSize: 18 },
  label: { fontFamily: fonts.strong, fontSize: 16 },
  small: { fontFamily: fonts.regular, fontSize: 15 },
  tag: { fontFamily: fonts.strong, fontSize: 14 },
  badge: { fontFamily: fonts.strong, fontSize: 12 }
};
