// The design tokens: every colour, size and typeface in the app. The ramps are Tailwind's.

const SHADES = [50, 100, 200, 300, 400, 500, 600, 700, 800, 900];
const ramp = (values) =>
  Object.fromEntries(values.split(" ").map((value, index) => [SHADES[index], value]));

const slate = ramp(
  "#f8fafc #f1f5f9 #e2e8f0 #cbd5e1 #94a3b8 #64748b #475569 #334155 #1e293b #0f172a",
);

export const colors = {
  primary: ramp("#f0fdfa #ccfbf1 #99f6e4 #5eead4 #2dd4bf #14b8a6 #0d9488 #0f766e #115e59 #134e4a"),
  accent: ramp("#fff7ed #ffedd5 #fed7aa #fdba74 #fb923c #f97316 #ea580c #c2410c #9a3412 #7c2d12"),
  success: ramp("#ecfdf5 #d1fae5 #a7f3d0 #6ee7b7 #34d399 #10b981 #059669 #047857 #065f46 #064e3b"),
  warning: ramp("#fffbeb #fef3c7 #fde68a #fcd34d #fbbf24 #f59e0b #d97706 #b45309 #92400e #78350f"),
  danger: ramp("#fff1f2 #ffe4e6 #fecdd3 #fda4af #fb7185 #f43f5e #e11d48 #be123c #9f1239 #881337"),
  slate,
  white: "#ffffff",
  page: slate[100],
  card: "#ffffff",
  border: slate[200],
  text: slate[900],
  muted: slate[600],
  header: slate[800],
  scrim: "rgba(15, 23, 42, 0.6)",
};

const toneOf = (shades) => ({
  wash: shades[50],
  soft: shades[100],
  solid: shades[600],
  text: shades[700],
});

/** `text` keeps a contrast of 4.5 on `soft`, on `wash` and on white. */
export const tones = {
  primary: toneOf(colors.primary),
  accent: toneOf(colors.accent),
  success: toneOf(colors.success),
  warning: toneOf(colors.warning),
  danger: toneOf(colors.danger),
  neutral: toneOf(slate),
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, pill: 999 };

/** Each weight is a family of its own, so styles name a family and never a `fontWeight`. */
export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const typeScale = {
  figure: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
};

export const shadows = {
  card: { boxShadow: "0 1px 3px rgba(15, 23, 42, 0.1)" },
  raised: { boxShadow: "0 8px 24px rgba(15, 23, 42, 0.2)" },
};

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;

export const widths = { form: 460, readable: 720, desk: 900, table: 1100, wide: 1280 };
