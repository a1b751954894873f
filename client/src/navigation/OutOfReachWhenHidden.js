// A browser keeps the other tabs under the open one, where the Tab key would still reach their controls.

import { useIsFocused } from "@react-navigation/native";
import { Platform, StyleSheet, View } from "react-native";

export default function OutOfReachWhenHidden({ fills, children }) {
  const hidden = !useIsFocused() && Platform.OS === "web";
  return <View style={[fills && styles.fills, hidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({ fills: { flex: 1 }, hidden: { visibility: "hidden" } });
