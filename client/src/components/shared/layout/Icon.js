// A Feather icon. It is decoration: the words beside it carry the meaning.

import Feather from "@expo/vector-icons/Feather";
import { memo } from "react";
import { colors } from "../../../services/styles/tokens";

function Icon({ name, size = 20, color = colors.muted, style }) {
  return <Feather aria-hidden name={name} size={size} color={color} style={style} />;
}

export default memo(Icon);
