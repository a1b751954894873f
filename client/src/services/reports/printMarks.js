// A photo's marks as an SVG that lies over it. Every length is a percentage, so it fits any size.

import { MARK_LOOK } from "../styles/pointers";
import { markup } from "./markup";

const { colour, halo, ringRadius, line, haloLine, barb, barbAngle } = MARK_LOOK;

export const percent = (fraction) => `${(fraction * 100).toFixed(2)}%`;

// A marker is measured in widths of its line.
const [BACK, OUT] = [Math.cos, Math.sin].map((of) => (of(barbAngle) * barb) / line);
const BARBS = `M${-BACK} ${-OUT}L0 0L${-BACK} ${OUT}`;
const HEAD = markup`<marker id="barbs" orient="auto" overflow="visible">
  <path d="${BARBS}" stroke="${halo}" stroke-width="${haloLine / line}" />
  <path d="${BARBS}M0 0H${-BACK}" stroke="${colour}" stroke-width="1" />
</marker>`;

const shape = ({ kind, x, y, from }) =>
  kind === "ring"
    ? markup`<circle cx="${percent(x)}" cy="${percent(y)}" r="${percent(ringRadius)}" />`
    : markup`<line x1="${percent(from.x)}" y1="${percent(from.y)}" x2="${percent(x)}" y2="${percent(y)}" />`;

export const printMarks = (marks) =>
  marks?.length > 0 &&
  markup`<svg aria-hidden="true" width="100%" height="100%" style="position: absolute; inset: 0"
    fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${HEAD}
    <g stroke="${halo}" stroke-width="${percent(haloLine)}">${marks.map(shape)}</g>
    <g stroke="${colour}" stroke-width="${percent(line)}" marker-end="url(#barbs)">${marks.map(shape)}</g>
  </svg>`;
