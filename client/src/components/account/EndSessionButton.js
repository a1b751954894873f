// Signs out, after a warning if any work is still unsent.

import { useState } from "react";
import { t } from "handover-rules/language";
import { useSignOut } from "../../context/SessionContext";
import { Button, useConfirm } from "../shared";

export default function EndSessionButton() {
  const { warnings, signOut } = useSignOut();
  const [confirm, confirmDialog] = useConfirm();
  const [leaving, setLeaving] = useState(false);

  async function leave() {
    const message = warnings().join("\n\n");
    const question = {
      title: t("Sign out?"),
      message,
      confirmTitle: t("Sign out anyway"),
      danger: true,
    };
    if (message && !(await confirm(question))) return;
    setLeaving(true);
    await signOut().finally(() => setLeaving(false));
  }

  return (
    <>
      <Button
        variant="grey"
        icon="log-out"
        title={t("Sign out")}
        loading={leaving}
        onPress={leave}
      />
      {confirmDialog}
    </>
  );
}
