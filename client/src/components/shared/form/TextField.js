// A labelled text field. A `secret` one hides what is typed until asked to show it.

import { useState } from "react";
import { t } from "handover-rules/language";
import Field from "./Field";
import IconButton from "./IconButton";
import InputBox from "./InputBox";

export default function TextField({ label, error, hint, secret, style, ...props }) {
  const [revealed, setRevealed] = useState(false);
  const secrecy = secret && {
    secureTextEntry: !revealed,
    autoCapitalize: "none",
    autoCorrect: false,
    after: (
      <IconButton
        icon={revealed ? "eye-off" : "eye"}
        label={revealed ? t("Hide what I type") : t("Show what I type")}
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <InputBox aria-label={label} error={error} {...secrecy} {...props} />
    </Field>
  );
}
