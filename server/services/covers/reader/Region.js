// A tilted rectangle in a photo that may hold a line of writing.

const inkOf = require("./inkOf");

/** The height that the reading model takes. */
const STRIP_HEIGHT = 48;
// In line heights. The detector often stops short of a line's ends, and of its tallest letters.
const BEYOND_ENDS = 1.2;
const BEYOND_SIDES = 0.15;

const between = (from, to) => ({ x: to.x - from.x, y: to.y - from.y });
const lengthOf = ({ x, y }) => Math.hypot(x, y) || 1;

class Region {
  /** Set once it is read. */
  text = "";
  confidence = 0;

  constructor(image, corners) {
    const [across, along] = [between(corners[0], corners[3]), between(corners[0], corners[1])].sort(
      (a, b) => lengthOf(a) - lengthOf(b),
    );
    const middleOf = (axis) => corners.reduce((sum, corner) => sum + corner[axis] / 4, 0);
    this.corners = corners;
    this.centre = { x: middleOf("x"), y: middleOf("y") };
    this.length = lengthOf(along);
    this.height = lengthOf(across);
    this.direction = { x: along.x / this.length, y: along.y / this.length };
    this.strip = image.cropRotated(corners).resize({ height: STRIP_HEIGHT });
    this.ink = inkOf(this.strip);
  }

  /** Whether it is a line of writing to the eye, as Tamil is, though the model cannot read it. */
  get isPlainlyWriting() {
    const { twoToned, strokes, edgeStrokes } = this.ink;
    // The detector can join a label's short lines into one block, which must have more to show.
    const fewest = this.length >= 1.8 * this.height ? 4 : 7;
    return twoToned >= 0.8 && strokes >= Math.max(fewest, 3 * edgeStrokes);
  }

  /** The model finds a letter or two in any speckle, but seldom several, and is not sure of them. */
  get readsAsWriting() {
    const letters = this.text.replace(/\p{Script=Han}/gu, "xx").replace(/[^\p{L}\p{N}]/gu, "");
    return letters.length >= 3 && this.confidence >= (letters.length >= 5 ? 0.65 : 0.8);
  }

  /** A point's distance from the centre, along the line and across it. */
  #offsetOf(point) {
    const [{ x, y }, { direction }] = [between(this.centre, point), this];
    return {
      along: Math.abs(x * direction.x + y * direction.y),
      across: Math.abs(y * direction.x - x * direction.y),
    };
  }

  /** Whether `other` could be a piece of this line, or of the one above or below. */
  adjoins(other) {
    const isNear = ({ along, across }) =>
      along < this.length / 2 + 2 * this.height && across < 1.2 * this.height;
    const offsets = [other.centre, ...other.corners].map((point) => this.#offsetOf(point));
    return other.height < 2.5 * this.height && offsets.some(isNear);
  }

  /** The corners of a box that hides it. */
  get cover() {
    const offsets = this.corners.map((corner) => this.#offsetOf(corner));
    const reach = (way) => Math.max(...offsets.map((offset) => offset[way]));
    const along = reach("along") + BEYOND_ENDS * this.height;
    const across = reach("across") + BEYOND_SIDES * this.height;
    const { centre, direction } = this;
    const corner = (forward, sideways) => ({
      x: centre.x + forward * direction.x - sideways * direction.y,
      y: centre.y + forward * direction.y + sideways * direction.x,
    });
    return [
      corner(-along, -across),
      corner(along, -across),
      corner(along, across),
      corner(-along, across),
    ];
  }
}

module.exports = Region;
