// An icon on a tinted ground. Like any icon it is decoration.

import { Avatar } from "react-native-paper";
import { colors, radius } from "../../../services/styles/tokens";
import Icon from "./Icon";

export default function IconTile({
  icon,
  size = 36,
  color = colors.primary[700],
  ground = colors.primary[50],
  round,
  style,
}) {
  return (
    <Avatar.Icon
      size={size}
      color={color}
      icon={() => (
        <Icon name={icon} size={round ? Math.round(size * 0.44) : size / 2} color={color} />
      )}
      style={[{ backgroundColor: ground }, !round && { borderRadius: radius.md }, style]}
    />
  );
}
