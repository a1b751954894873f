// A plan's picture with its pins on it. The plan is kept on the device, as a photo is.

import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../services/styles/tokens";
import usePhotoUri from "../photos/usePhotoUri";
import Pin from "./Pin";

/** `uri` is undefined while the picture is fetched, and null when it cannot be. */
export const usePlanUri = (plan) => usePhotoUri(plan, "full").uri;

/**
 * Lies exactly over the sheet and undoes its zoom, so that pins keep their size. With a transform
 * on each pin instead, a browser sorts them all into layers again on every frame of a drag.
 */
const unzoomed = ({ width, height }, zoom = 1) => ({
  position: "absolute",
  width: width * zoom,
  height: height * zoom,
  transformOrigin: "0px 0px",
  transform: [{ scale: 1 / zoom }],
});

function PlanSheet({ uri, size, pins, zoom }) {
  return (
    <View testID="plan-sheet" style={[styles.sheet, size]}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        allowDownscaling={!zoom}
        cachePolicy="memory"
        contentFit="fill"
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
      <View style={unzoomed(size, zoom)}>
        {pins.map((pin) => (
          <Pin key={pin.id} {...pin} />
        ))}
      </View>
    </View>
  );
}

/** It has a `zoom` only where it can be zoomed. */
export default memo(PlanSheet);

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.white, pointerEvents: "none" },
});
