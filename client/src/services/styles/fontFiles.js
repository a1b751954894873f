// The font assets that the app loads at launch.

import Feather from "@expo/vector-icons/Feather";
import * as inter from "./interFiles";

export const FONT_FILES = { ...inter, ...Feather.font };
