// A whole photo that can be drawn on. It reports taps and drags as points on the photo.

import { useState } from "react";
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
  const [touch, setTouch] = useState(null);
  const room = { width, height: window.height * SHARE_OF_WINDOW };
  const size = fitted(proportions ?? UNTIL_LOADED, room);
  const pointsOf = (from, to) => [pointAt(from, size), pointAt(to, size)];

  function finish(end) {
    // A quick tap can end before its start has been drawn.
    const start = touch?.start ?? end;
    setTouch(null);
    if (end.state === State.CANCELLED) return;
    if (Math.hypot(end.x - start.x, end.y - start.y) < LEAST_DRAG) onTap(pointAt(start, size));
    else onDrag(...pointsOf(start, end));
  }

  const pan = Gesture.Pan()
    .enabled(Boolean(proportions))
    .runOnJS(true)
    .minDistance(0)
    .onBegin((start) => setTouch({ start, end: start }))
    .onUpdate((end) => setTouch((now) => now && { ...now, end }))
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
            {proportions && children(size, touch && pointsOf(touch.start, touch.end))}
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
