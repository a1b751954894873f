// Text in one of the type scale's styles.

import { Text as NativeText } from "react-native";
import { colors, tones, typeScale } from "../../services/styles/tokens";

const PLAIN_TONES = { plain: colors.text, muted: colors.muted, inverse: colors.white };
const HEADING = { role: "heading", "aria-level": 2 };

export default function Text({ variant = "body", tone = "plain", center, style, ...props }) {
  const color = PLAIN_TONES[tone] ?? tones[tone].text;
  return (
    <NativeText
      {...(["title", "heading"].includes(variant) && HEADING)}
      style={[typeScale[variant], { color }, center && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
