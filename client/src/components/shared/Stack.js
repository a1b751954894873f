// Children in a column, evenly spaced.

import { View } from "react-native";
import { spacing } from "../../services/styles/tokens";

export default function Stack({ gap = "md", style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}
