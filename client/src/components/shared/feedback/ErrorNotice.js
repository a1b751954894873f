// Why a save or another action failed. It draws nothing while there is no error.

import { t } from "handover-rules/language";
import Notice from "./Notice";

export default function ErrorNotice({ error, onRetry }) {
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      {...(error.offline && { icon: "wifi-off", title: t("Connection needed") })}
      action={onRetry && { title: t("Retry"), onPress: onRetry }}
    >
      {error.message}
    </Notice>
  );
}
