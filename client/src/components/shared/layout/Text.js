// Text in one of the type scale's styles.

import { currentLanguage } from "handover-rules/language";
import { Text as NativeText } from "react-native";
import { sheetOf } from "../../../services/styles/sheetOf";
import { scalable } from "../../../services/styles/textSize";
import { colors, tones, typeScale } from "../../../services/styles/tokens";

// These stack marks above and below their letters, which Inter's line heights would clip.
const TALL_SCRIPTS = ["ta", "bn"];
const taller = (type) => ({ ...type, lineHeight: Math.ceil(type.fontSize * 1.6) });

const TYPES = sheetOf(typeScale, scalable);
const TALL_TYPES = sheetOf(typeScale, (type) => scalable(taller(type)));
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
  const isTall = TALL_SCRIPTS.includes(currentLanguage());
  const type = largest
    ? scalable(isTall ? taller(typeScale[variant]) : typeScale[variant], largest)
    : (isTall ? TALL_TYPES : TYPES)[variant];
  return (
    <NativeText
      {...(["title", "heading"].includes(variant) && HEADING)}
      {...(preview && { numberOfLines: preview, testID: "preview" })}
      style={[type, INKS[tone], center && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
