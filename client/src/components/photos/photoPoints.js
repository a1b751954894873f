// Points and shapes on a photo. A point is `[x, y]` in fractions of the photo's width and height,
// so it means the same at any size.

const within = (value, most = 1) => Math.min(Math.max(value, 0), most);

/** The point that a touch at `{ x, y }` is on, or the nearest one if it has left the photo. */
export const pointAt = ({ x, y }, { width, height }) => [within(x / width), within(y / height)];

/** The largest size of these proportions that fits in `room`. */
export function fitted({ width, height }, room) {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}

/** A box with sides of `side` around a point, moved as needed to stay on the photo. */
export const boxAt = ([x, y], side) => ({
  x: within(x - side / 2, 1 - side),
  y: within(y - side / 2, 1 - side),
  width: side,
  height: side,
});

/** Whether a point is inside the convex shape that has these corners, in order. */
export function isInside([x, y], corners) {
  const turns = corners.map(([fromX, fromY], index) => {
    const [toX, toY] = corners[(index + 1) % corners.length];
    return (toX - fromX) * (y - fromY) - (toY - fromY) * (x - fromX);
  });
  return turns.every((turn) => turn >= 0) || turns.every((turn) => turn <= 0);
}

/** The style that lays a view over a rectangle, which may be tilted, on a photo of `size`. */
export function styleOver(corners, size) {
  const [a, b, c] = corners.map(([x, y]) => ({ x: x * size.width, y: y * size.height }));
  const [width, height] = [Math.hypot(b.x - a.x, b.y - a.y), Math.hypot(c.x - b.x, c.y - b.y)];
  return {
    position: "absolute",
    left: (a.x + c.x - width) / 2,
    top: (a.y + c.y - height) / 2,
    width,
    height,
    transform: [{ rotate: `${Math.atan2(b.y - a.y, b.x - a.x)}rad` }],
  };
}
