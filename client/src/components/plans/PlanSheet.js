// A plan's picture with its pins on it. The plan is kept on the device, as a photo is.

import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../services/styles/tokens";
import usePhotoUri from "../photos/usePhotoUri";
import Pin from "./Pin";

/** `uri` is undefined while the picture is fetched, and null when it cannot be. */
export const usePlanUri = (plan) => usePhotoUri(plan, "full").uri;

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
      {pins.map((pin) => (
        <Pin key={pin.id} {...pin} zoom={zoom} />
      ))}
    </View>
  );
}

/** It has a `zoom` only where it can be zoomed. */
export default memo(PlanSheet);

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.white, pointerEvents: "none" },
});
