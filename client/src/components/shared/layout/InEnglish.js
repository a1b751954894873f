// The English beneath words that were translated, so that people of two languages can point at the
// same thing. It draws nothing when the two are the same.

import { term } from "handover-rules/language";
import Text from "./Text";

/** Give it `terms` (a room, category or item, as stored), or the `english` of what is `shown`. */
export default function InEnglish({ terms = [], english, shown, ...props }) {
  const stored = terms.filter(Boolean);
  const differs = english ? english !== shown : stored.some((each) => term(each) !== each);
  if (!differs) return null;
  return (
    <Text variant="caption" tone="muted" lang="en" accessibilityLanguage="en" {...props}>
      {english ?? stored.join(" · ")}
    </Text>
  );
}
