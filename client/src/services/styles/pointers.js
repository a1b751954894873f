// How pins and marks look, on screen and in print.

import { colors } from "./palette";

const solid = (fill, ink = colors.white) => ({ fill, ink, edge: colors.white });

/** By status. Closed differs from the rest in shape too, as its chip does. */
export const PIN_LOOKS = {
  lodged: solid(colors.slate[600]),
  assigned: solid(colors.primary[700]),
  inProgress: solid(colors.warning[300], colors.text),
  done: solid(colors.accent[700]),
  rejected: solid(colors.danger[700]),
  closed: { fill: colors.white, ink: colors.success[700], edge: colors.success[700] },
};

/** Lengths are shares of a photo's diagonal over √2, which is what a percentage means in SVG. */
export const MARK_LOOK = {
  colour: colors.danger[600],
  halo: colors.white,
  ringRadius: 0.13,
  line: 0.014,
  haloLine: 0.026,
  barb: 0.07,
  barbAngle: 0.5,
};
