// The mouse wheel, or a pinch on a trackpad, over a view.

import { useEffect, useEffectEvent } from "react";

const PIXELS_A_LINE = 16;
const ZOOM_A_PIXEL = { wheel: 0.002, trackpad: 0.01 };

/** `onZoom(factor, { x, y })` says whether it zoomed. If it did not, the page scrolls as usual. */
export default function useWheel(ref, onZoom) {
  const turn = useEffectEvent((event) => {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const pixels = event.deltaY * (event.deltaMode ? PIXELS_A_LINE : 1);
    const factor = Math.exp(-pixels * ZOOM_A_PIXEL[event.ctrlKey ? "trackpad" : "wheel"]);
    const zoomed = onZoom(factor, { x: event.clientX - left, y: event.clientY - top });
    if (zoomed || event.ctrlKey) event.preventDefault();
  });

  useEffect(() => {
    const view = ref.current;
    const listener = (event) => turn(event);
    // React's own listener is passive, and so could not keep the page from scrolling.
    view.addEventListener("wheel", listener, { passive: false });
    return () => view.removeEventListener("wheel", listener);
  }, [ref]);
}
