// Where a plan lies in its frame. A view is `{ x, y, zoom }`: the point of the plan at the frame's
// middle, in fractions of the plan, and how many times larger than its whole-plan size it is drawn.
// A layout is `{ frame, sheet }`: the sizes of the frame, and of the plan at zoom 1.

import { fitted } from "../photos/photoPoints";

export const WHOLE = { x: 0.5, y: 0.5, zoom: 1 };
export const MOST_ZOOM = 8;
/** Room round the plan, for the label of a pin on its edge. */
const MARGIN = { width: 8, height: 24 };

const between = (value, least, most) => Math.min(Math.max(value, least), most);

/** Joins what `along(axis, side)` gives for each direction into `{ x, y }`. */
const bothWays = (along) => ({ x: along("x", "width"), y: along("y", "height") });

export function layoutFor(plan, width, mostHeight) {
  const room = { width: width - 2 * MARGIN.width, height: mostHeight - 2 * MARGIN.height };
  const sheet = fitted(plan, room);
  return { sheet, frame: { width, height: sheet.height + 2 * MARGIN.height } };
}

/** The nearest view that keeps the plan in its frame. */
export function keptInFrame(view, { frame, sheet }) {
  const zoom = between(view.zoom, 1, MOST_ZOOM);
  const middle = bothWays((axis, side) => {
    const half = Math.min((frame[side] / 2 - MARGIN[side]) / (sheet[side] * zoom), 0.5);
    return between(view[axis], half, 1 - half);
  });
  return { ...middle, zoom };
}

/** The point of the plan under a touch on the frame. It is outside 0 to 1 in the margin. */
export const pointUnder = (touch, view, { frame, sheet }) =>
  bothWays(
    (axis, side) => view[axis] + (touch[axis] - frame[side] / 2) / (sheet[side] * view.zoom),
  );

/** Where in the frame a point of the plan is. */
export const placeInFrame = (point, view, { frame, sheet }) =>
  bothWays((axis, side) => frame[side] / 2 + (point[axis] - view[axis]) * sheet[side] * view.zoom);

/** The nearest point that is on the plan, to a ten-thousandth. */
export const onPlan = (point) =>
  bothWays((axis) => Math.round(between(point[axis], 0, 1) * 10_000) / 10_000);

export const dragged = (view, by, { sheet }) => ({
  ...bothWays((axis, side) => view[axis] - by[axis] / (sheet[side] * view.zoom)),
  zoom: view.zoom,
});

/** Zooms so that what is under `touch` stays there. */
export function zoomedAt(view, factor, touch, layout) {
  const larger = { ...view, zoom: between(view.zoom * factor, 1, MOST_ZOOM) };
  const strayed = placeInFrame(pointUnder(touch, view, layout), larger, layout);
  const back = bothWays((axis) => touch[axis] - strayed[axis]);
  return dragged(larger, back, layout);
}

export const middleOf = (touches) =>
  bothWays((axis) => touches.reduce((sum, touch) => sum + touch[axis], 0) / touches.length);
