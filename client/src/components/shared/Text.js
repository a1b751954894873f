// Text in one of the type scale's styles.

import { Text as NativeText } from "react-native";
import { scalable } from "../../services/styles/textSize";
import { colors, tones, typeScale } from "../../services/styles/tokens";

const PLAIN_TONES = { plain: colors.text, muted: colors.muted, inverse: colors.white };
const HEADING = { role: "heading", "aria-level": 2 };

/** `preview` shortens it to that many lines. It is for words that can be read in full nearby. */
export default function Text({
  variant = "body",
  tone = "plain",
  center,
  preview,
  style,
  ...props
}) {
  const color = PLAIN_TONES[tone] ?? tones[tone].text;
  const type = scalable(typeScale[variant], props.maxFontSizeMultiplier);
  return (
    <NativeText
      {...(["title", "heading"].includes(variant) && HEADING)}
      {...(preview && { numberOfLines: preview, testID: "preview" })}
      style={[type, { color }, center && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
