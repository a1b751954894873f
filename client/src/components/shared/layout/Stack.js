// Children in a column, evenly spaced.

import { View } from "react-native";
import { sheetOf } from "../../../services/styles/sheetOf";
import { spacing } from "../../../services/styles/tokens";

export const GAPS = sheetOf(spacing, (gap) => ({ gap }));

export default function Stack({ gap = "md", style, ...props }) {
  return <View style={[GAPS[gap], style]} {...props} />;
}
