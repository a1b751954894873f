// Why a drawing is not a signature, or null when it is. A dot or a slip of the hand is not one.

const LEAST_INK_POINTS = 60;

const lengthOf = ({ points }) =>
  points
    .slice(1)
    .reduce((sum, { x, y }, at) => sum + Math.hypot(x - points[at].x, y - points[at].y), 0);

/** `strokes` are signature_pad's point groups. */
export default function signatureProblem(signature) {
  if (!signature) return "Ask the owner to sign in the box.";
  const ink = signature.strokes.reduce((sum, stroke) => sum + lengthOf(stroke), 0);
  return ink < LEAST_INK_POINTS ? "That is too little to be a signature. Sign in full." : null;
}
