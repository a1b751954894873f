// A whole photo that can be drawn on. It reports taps and drags as points on the photo.

import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  State,
} from "react-native-gesture-handler";
import Photo from "./Photo";
import { fitted, pointAt } from "./photoPoints";

const UNTIL_LOADED = { width: 4, height: 3 };
/** Some of the screen is left to scroll by. */
const SHARE_OF_WINDOW = 0.5;
/** In points. A shorter drag is a tap. */
const LEAST_DRAG = 8;

/**
 * @param {(point) => void} props.onTap
 * @param {(from, to) => void} props.onDrag called once, as a drag ends
 * @param {(size, drag) => React.ReactNode} props.children drawn over the photo once it shows;
 *   `drag` is the `[from, to]` of one under way
 */
export default function PhotoSurface({ photo, label, onTap, onDrag, children }) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [proportions, setProportions] = useState(null);
  const [drag, setDrag] = useState(null);
  const start = useRef(null);
  const room = { width, height: window.height * SHARE_OF_WINDOW };
  const size = fitted(proportions ?? UNTIL_LOADED, room);
  const dragTo = (touch) => [pointAt(start.current, size), pointAt(touch, size)];

  function begin({ x, y }) {
    start.current = { x, y };
  }

  function finish({ x, y, state }) {
    setDrag(null);
    if (state === State.CANCELLED) return;
    const isTap = Math.hypot(x - start.current.x, y - start.current.y) < LEAST_DRAG;
    if (isTap) onTap(pointAt(start.current, size));
    else onDrag(...dragTo({ x, y }));
  }

  const pan = Gesture.Pan()
    .withTestId(label)
    .enabled(Boolean(proportions))
    .runOnJS(true)
    .minDistance(0)
    .onBegin(begin)
    .onUpdate((touch) => setDrag(dragTo(touch)))
    .onFinalize(finish);

  return (
    // Android gives a dialog a window of its own, which needs its own gesture root.
    <GestureHandlerRootView
      style={styles.room}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={[styles.surface, size]}>
          <Photo
            full
            photo={photo}
            label={label}
            contentFit="fill"
            onLoad={({ source }) => setProportions(source)}
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
            {proportions && children(size, drag)}
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: "center" },
  surface: { overflow: "hidden" },
  photo: { borderRadius: 0 },
  drawing: { pointerEvents: "none" },
});
