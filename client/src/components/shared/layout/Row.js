// Children side by side, evenly spaced.

import { StyleSheet, View } from "react-native";
import { GAPS } from "./Stack";

export default function Row({ gap = "sm", wrap, between, top, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        GAPS[gap],
        wrap && styles.wrap,
        between && styles.between,
        top && styles.top,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  // Inside another row, it would otherwise grow past the edge and never wrap.
  wrap: { flexWrap: "wrap", maxWidth: "100%" },
  between: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
});
