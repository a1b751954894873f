// A count of what is new. It grows with the user's text size, up to `largest` times.

import { StyleSheet } from "react-native";
import { Badge as PaperBadge } from "react-native-paper";
import { scalable } from "../../../services/styles/textSize";
import { typeScale } from "../../../services/styles/tokens";

export default function Badge({ count, largest, style }) {
  if (!count) return null;
  return (
    <PaperBadge
      size={18}
      maxFontSizeMultiplier={largest}
      style={[scalable(typeScale.caption, largest), styles.badge, style]}
    >
      {count > 99 ? "99+" : count}
    </PaperBadge>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "center", height: "auto", paddingHorizontal: 5, paddingVertical: 1 },
});
