// The nine parts of a photo or a plan by name, for pointing without a touch and for saying where.

import { boxAround } from "handover-rules/covers";
import { msg } from "handover-rules/language";
import { boxAt } from "./photoPoints";

const NAMES = [
  [msg("top left"), msg("top middle"), msg("top right")],
  [msg("middle left"), msg("centre"), msg("middle right")],
  [msg("bottom left"), msg("bottom middle"), msg("bottom right")],
];

export const PARTS = NAMES.flatMap((row, down) =>
  row.map((name, across) => {
    const [x, y] = [(across + 0.5) / 3, (down + 0.5) / 3];
    return { name, middle: { x, y }, box: boxAt([x, y], 1 / 3) };
  }),
);

const third = (position) => Math.min(Math.max(Math.floor(position * 3), 0), 2);

export const partAt = ({ x, y }) => NAMES[third(y)][third(x)];

/** The name of the part that holds the middle of a shape. */
export function partHolding(corners) {
  const { x, y, width, height } = boxAround(corners);
  return partAt({ x: x + width / 2, y: y + height / 2 });
}
