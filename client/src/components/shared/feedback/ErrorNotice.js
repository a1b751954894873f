// Why a save or another action failed. It draws nothing while there is no error.

import Notice from "./Notice";

export default function ErrorNotice({ error, onRetry }) {
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      {...(error.offline && { icon: "wifi-off", title: "Connection needed" })}
      action={onRetry && { title: "Retry", onPress: onRetry }}
    >
      {error.message}
    </Notice>
  );
}
