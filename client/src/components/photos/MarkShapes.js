// Draws marks, rings and arrows, over a photo of a known size.

import { StyleSheet, View } from "react-native";
import { MARK_LOOK } from "../../services/styles/pointers";

const { colour, halo, ringRadius, line, haloLine, barb, barbAngle } = MARK_LOOK;

/** A stroke that ends at `tip`, and comes from `length` away at `angle`. */
const barStyle = (tip, angle, length, thickness) => ({
  left: tip.x + (Math.cos(angle) * length - length - thickness) / 2,
  top: tip.y + (Math.sin(angle) * length - thickness) / 2,
  width: length + thickness,
  height: thickness,
  borderRadius: thickness,
  transform: [{ rotate: `${angle}rad` }],
});

function strokesOf(mark, { width, height }, [share, color]) {
  const span = Math.hypot(width, height) / Math.SQRT2;
  const thickness = Math.max(share * span, share / line);
  const tip = { x: mark.x * width, y: mark.y * height };
  if (mark.kind === "ring") {
    const reach = ringRadius * span + thickness / 2;
    const box = { left: tip.x - reach, top: tip.y - reach, width: 2 * reach, height: 2 * reach };
    return [{ ...box, borderRadius: reach, borderWidth: thickness, borderColor: color }];
  }
  const [across, down] = [mark.from.x * width - tip.x, mark.from.y * height - tip.y];
  const back = Math.atan2(down, across);
  return [
    barStyle(tip, back, Math.hypot(across, down), thickness),
    barStyle(tip, back + barbAngle, barb * span, thickness),
    barStyle(tip, back - barbAngle, barb * span, thickness),
  ].map((bar) => ({ ...bar, backgroundColor: color }));
}

/** A white edge under each keeps it plain on any surface. */
const LAYERS = [
  [haloLine, halo],
  [line, colour],
];

export default function MarkShapes({ marks, size }) {
  return (
    <View testID="marked-photo" style={[styles.photo, size]}>
      {LAYERS.flatMap((layer) =>
        marks.flatMap((mark) =>
          strokesOf(mark, size, layer).map((style, part) => ({
            style,
            name: layer[1] === colour && part === 0 ? mark.kind : undefined,
          })),
        ),
      ).map(({ style, name }, index) => (
        <View key={index} testID={name} style={[styles.stroke, style]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { overflow: "hidden", pointerEvents: "none" },
  stroke: { position: "absolute" },
});
