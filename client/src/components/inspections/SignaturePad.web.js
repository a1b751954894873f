// The drawing surface in a browser. signature_pad itself keeps a stroke from scrolling the page.

import { useEffect, useEffectEvent, useRef } from "react";
import Pad from "signature_pad";
import { colors } from "../../services/styles/tokens";

const PIXELS_PER_POINT = 2;

export default function SignaturePad({ size, onChange }) {
  const canvas = useRef(null);
  const report = useEffectEvent(onChange);

  useEffect(() => {
    canvas.current.getContext("2d").setTransform(PIXELS_PER_POINT, 0, 0, PIXELS_PER_POINT, 0, 0);
    const pad = new Pad(canvas.current, { penColor: colors.text, backgroundColor: colors.white });
    pad.addEventListener("endStroke", () =>
      report({ picture: pad.toDataURL(), strokes: structuredClone(pad.toData()) }),
    );
    return () => pad.off();
  }, []);

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label="Signature pad"
      width={size.width * PIXELS_PER_POINT}
      height={size.height * PIXELS_PER_POINT}
      style={size}
    />
  );
}
