// The design tokens: every colour, size and typeface in the app.

import { FALLBACK } from "./interFiles";
import { colors } from "./palette";

export { colors };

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
  neutral: toneOf(colors.slate),
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, pill: 999 };

/** Each weight is a family of its own, so styles name a family and never a `fontWeight`. */
export const fonts = {
  regular: `Inter_400Regular${FALLBACK}`,
  medium: `Inter_500Medium${FALLBACK}`,
  semibold: `Inter_600SemiBold${FALLBACK}`,
  bold: `Inter_700Bold${FALLBACK}`,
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

/** Past this font scale, what stood side by side on a phone is stacked. */
export const LARGE_TEXT = 1.2;

export const widths = { form: 460, readable: 720, desk: 900, table: 1100, wide: 1280 };
