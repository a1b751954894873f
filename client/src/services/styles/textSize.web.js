// The size of text that the user asked for. A browser scales only text that is sized in rem.

import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

const USUAL_REM = 16;

function sizeOf(pixels, largest) {
  const rem = `${pixels / USUAL_REM}rem`;
  return largest ? `min(${rem}, ${pixels * largest}px)` : rem;
}

/** A type style that follows the browser's font size, up to `largest` times its own. */
export const scalable = (type, largest) => ({
  ...type,
  fontSize: sizeOf(type.fontSize, largest),
  ...(type.lineHeight && { lineHeight: sizeOf(type.lineHeight, largest) }),
});

const measureScale = () =>
  parseFloat(window.getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

/** 1 at the usual size. No event tells of a change, so it is measured anew with the window. */
export function useFontScale() {
  const { width } = useWindowDimensions();
  return useMemo(() => (width ? measureScale() : 1), [width]);
}
