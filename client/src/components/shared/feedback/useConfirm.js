// Asks a yes-or-no question. The caller renders the dialog, because iOS can only present one
// dialog over another when it is rendered inside it.

import { useCallback, useState } from "react";
import { t } from "handover-rules/language";
import Button from "../form/Button";
import Dialog from "./Dialog";
import Text from "../layout/Text";

export default function useConfirm() {
  const [question, setQuestion] = useState(null);
  const confirm = useCallback(
    (wording) => new Promise((resolve) => setQuestion({ ...wording, resolve })),
    [],
  );

  function answer(yes) {
    setQuestion(null);
    question.resolve(yes);
  }

  const dialog = question && (
    <Dialog
      visible
      title={question.title}
      onDismiss={() => answer(false)}
      actions={
        <>
          <Button
            variant="grey"
            title={question.cancelTitle ?? t("Cancel")}
            onPress={() => answer(false)}
          />
          <Button
            variant={question.danger ? "danger" : "primary"}
            title={question.confirmTitle}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      <Text>{question.message}</Text>
    </Dialog>
  );
  return [confirm, dialog];
}
