// The part of a plan that is in view. Moving it draws no component again, so any number of pins pan
// smoothly. `zoom` follows once a zoom has settled, for the pins to keep their size.

import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { dragged, keptInFrame, WHOLE, zoomedAt } from "./planGeometry";

const FOCUS_ZOOM = 2.5;
const SETTLE_MS = 80;

/** The view goes to `focus`, a point, at first and whenever that is another. */
export default function usePlanView(layout, focus) {
  const [first] = useState(() => (focus ? { ...focus, zoom: FOCUS_ZOOM } : WHOLE));
  const view = useSharedValue(keptInFrame(first, layout));
  const [zoom, setZoom] = useState(first.zoom);
  const settling = useRef(null);
  const { width, height } = layout.sheet;

  /** Says whether the zoom changed. */
  function show(wanted, settleMs = 0) {
    const next = keptInFrame(wanted, layout);
    const zooms = next.zoom !== view.get().zoom;
    view.set(next);
    if (zooms) {
      clearTimeout(settling.current);
      settling.current = setTimeout(() => setZoom(next.zoom), settleMs);
    }
    return zooms;
  }

  const refocus = useEffectEvent(() =>
    show(focus ? { x: focus.x, y: focus.y, zoom: Math.max(zoom, FOCUS_ZOOM) } : view.get()),
  );
  useEffect(() => {
    refocus();
  }, [focus?.x, focus?.y, layout.frame.width]);
  useEffect(() => () => clearTimeout(settling.current), []);

  const panStyle = useAnimatedStyle(() => {
    const now = view.get();
    return {
      transform: [
        { translateX: (0.5 - now.x) * width * now.zoom },
        { translateY: (0.5 - now.y) * height * now.zoom },
      ],
    };
  });
  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: view.get().zoom }] }));

  return {
    zoom,
    panStyle,
    zoomStyle,
    now: () => view.get(),
    drag: (by) => show(dragged(view.get(), by, layout)),
    zoomAt: (factor, touch) => show(zoomedAt(view.get(), factor, touch, layout), SETTLE_MS),
    zoomBy: (factor) => show({ ...view.get(), zoom: view.get().zoom * factor }),
    showWhole: () => show(WHOLE),
  };
}
