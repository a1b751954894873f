// Text in one of the type scale's styles.

import { Text as NativeText } from "react-native";
import { sheetOf } from "../../../services/styles/sheetOf";
import { scalable } from "../../../services/styles/textSize";
import { colors, tones, typeScale } from "../../../services/styles/tokens";

const TYPES = sheetOf(typeScale, scalable);
const INKS = {
  ...sheetOf({ plain: colors.text, muted: colors.muted, inverse: colors.white }, (color) => ({
    color,
  })),
  ...sheetOf(tones, ({ text }) => ({ color: text })),
};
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
  const largest = props.maxFontSizeMultiplier;
  const type = largest ? scalable(typeScale[variant], largest) : TYPES[variant];
  return (
    <NativeText
      {...(["title", "heading"].includes(variant) && HEADING)}
      {...(preview && { numberOfLines: preview, testID: "preview" })}
      style={[type, INKS[tone], center && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
