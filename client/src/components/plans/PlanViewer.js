// A plan that can be dragged, and zoomed by a pinch, the wheel or buttons. It reports taps.

import { useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useSharedValue } from "react-native-reanimated";
import { t } from "handover-rules/language";
import useWheel from "../../services/device/useWheel";
import { colors, radius, TOUCH } from "../../services/styles/tokens";
import { IconButton, Row, Stack } from "../shared";
import { LABEL_RISE } from "./Pin";
import PlanFrame from "./PlanFrame";
import { middleOf, MOST_ZOOM, onPlan, placeInFrame, pointUnder } from "./planGeometry";
import PlanSheet from "./PlanSheet";
import usePlanView from "./usePlanView";

const IN_BROWSER = Platform.OS === "web";
const ZOOM_STEP = 1.6;
/** In points. A shorter drag is a tap. */
const LEAST_DRAG = 8;
const LONGEST_TAP_MS = 2000;

/** The pins within a fingertip of a touch, nearest first. */
function pinsNear(touch, pins, view, layout) {
  const reachOf = (pin) => {
    const { x, y } = placeInFrame(pin, view, layout);
    return Math.hypot(x - touch.x, y - LABEL_RISE / 2 - touch.y);
  };
  return pins.filter((pin) => reachOf(pin) <= TOUCH / 2).sort((a, b) => reachOf(a) - reachOf(b));
}

function Viewer({ uri, layout, label, pins, focus, onTap, children }) {
  const frame = useRef(null);
  const view = usePlanView(layout, focus);
  // A browser's pinch gives its middle on the page, and a phone's in the view.
  const fingers = useSharedValue({ x: 0, y: 0 });
  const isZoomed = view.zoom > 1;
  useWheel(frame, view.zoomAt);

  // While the whole plan shows, a drag scrolls the page. In a browser, `touchAction` sees to that.
  const pan = Gesture.Pan()
    .enabled(IN_BROWSER || isZoomed)
    .runOnJS(true)
    .minDistance(LEAST_DRAG)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => view.drag({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(({ allTouches }) => fingers.set(middleOf(allTouches)))
    .onChange(({ scaleChange }) => view.zoomAt(scaleChange, fingers.get()));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(LEAST_DRAG)
    .maxDuration(LONGEST_TAP_MS)
    .onEnd((touch, isTap) => {
      if (!isTap) return;
      const now = view.now();
      onTap?.(onPlan(pointUnder(touch, now, layout)), pinsNear(touch, pins, now, layout));
    });

  return (
    <Stack gap="xs">
      <View ref={frame} accessible role="img" aria-label={label} style={styles.frame}>
        <GestureDetector
          gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}
          touchAction="pan-y"
        >
          <View collapsable={false} style={{ height: layout.frame.height }}>
            <View style={[styles.middle, IN_BROWSER && isZoomed && styles.unscrolled]}>
              <Animated.View style={[IN_BROWSER && styles.ownLayer, view.panStyle]}>
                <Animated.View style={view.zoomStyle}>
                  <PlanSheet uri={uri} size={layout.sheet} pins={pins} zoom={view.zoom} />
                </Animated.View>
              </Animated.View>
            </View>
          </View>
        </GestureDetector>
      </View>
      <Row wrap gap="xs">
        <View style={styles.beside}>{children}</View>
        <IconButton
          repeats
          icon="zoom-out"
          label={t("Zoom out")}
          disabled={!isZoomed}
          onPress={() => view.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          repeats
          icon="zoom-in"
          label={t("Zoom in")}
          disabled={view.zoom >= MOST_ZOOM}
          onPress={() => view.zoomBy(ZOOM_STEP)}
        />
        <IconButton
          icon="maximize"
          label={t("Show the whole plan")}
          disabled={!isZoomed}
          onPress={view.showWhole}
        />
      </Row>
    </Stack>
  );
}

/**
 * @param {object[]} props.pins as `Pin` takes them, each with an `id`
 * @param {{ x, y }} [props.focus] the point to zoom in on
 * @param {(point, pinsNear) => void} [props.onTap]
 * @param {React.ReactNode} [props.children] shown beside the buttons
 */
export default function PlanViewer({ plan, share = 0.45, ...props }) {
  return (
    <PlanFrame key={plan.storageKey} plan={plan} share={share}>
      {(drawn) => <Viewer {...drawn} {...props} />}
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radius.md, backgroundColor: colors.slate[100] },
  middle: { flex: 1, alignItems: "center", justifyContent: "center", cursor: "pointer" },
  unscrolled: { touchAction: "none" },
  ownLayer: { willChange: "transform" },
  beside: { flexGrow: 1, flexBasis: 120 },
});
