// Says that a form holds what was entered on an earlier visit, and offers a clean one.

import { t } from "handover-rules/language";
import Notice from "../feedback/Notice";

export default function DraftNotice({ form: { restored, startAgain }, disabled }) {
  if (!restored) return null;
  return (
    <Notice
      tone="warning"
      icon="edit-3"
      action={{ title: t("Start again"), disabled, onPress: startAgain }}
    >
      {t("This is what you entered earlier. It has not been sent.")}
    </Notice>
  );
}
