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
  wrap: { flexWrap: "wrap" },
  between: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
});
