// Whether the window is as wide as a desk's.

import { useWindowDimensions } from "react-native";
import { widths } from "../services/styles/tokens";

export default function useWide() {
  return useWindowDimensions().width >= widths.desk;
}
