// A small label over its value.

import { View } from "react-native";
import Text from "./Text";

export default function Fact({ label, children, style }) {
  return (
    <View style={style}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {typeof children === "object" && !Array.isArray(children) ? (
        children
      ) : (
        <Text>{children}</Text>
      )}
    </View>
  );
}
