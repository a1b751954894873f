// The font assets that the app loads at launch.

import Feather from "@expo/vector-icons/Feather";
import { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold } from "./interFiles";

export const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Feather.font,
};
