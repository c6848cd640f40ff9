export const colors = {
  accent: "#0b747c",
  tint: "#e8f6f7",
  page: "#fefefe",
  field: "#edf3f3",
  line: "#d5dfdf",
  text: "#1d2526",
  muted: "#5c6867",
  nudge: "#f5a623",
  nudgeTint: "#fdf1dc",
  success: "#08745f",
  waiting: "#8a5a00",
  danger: "#b53a52",
  dangerTint: "#fbecef",
  scrim: "rgba(29, 37, 38, 0.5)",
  callShade: "rgba(6, 34, 38, 0.62)",
  callControl: "rgba(254, 254, 254, 0.22)",
} as const;

export type ColorName = keyof typeof colors;

export const fonts = {
  headline: "Fraunces_600SemiBold",
  regular: "Figtree_400Regular",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
} as const;

export const typography = {
  brand: { fontFamily: fonts.headline, fontSize: 46, lineHeight: 56 },
  display: { fontFamily: fonts.headline, fontSize: 34, lineHeight: 42 },
  headline: { fontFamily: fonts.headline, fontSize: 28, lineHeight: 35 },
  tabTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  prose: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 27 },
  button: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  help: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  counter: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export const radii = { field: 12, sheet: 20, card: 24, full: 999 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const sizes = { button: 52, touchTarget: 44, column: 480, wideColumn: 1040 } as const;

export const PRESSED_OPACITY = 0.7;
export const PHOTO_ASPECT_RATIO = 4 / 5;
