// The second step of a joint inspection: what was agreed, and the owner's name and signature.

import { LIMITS } from "handover-rules/limits";
import { countOf } from "handover-rules/wording";
import { useState } from "react";
import useIsOnline from "../../hooks/useIsOnline";
import { Button, Card, ErrorNotice, Screen, Text, TextField } from "../shared";
import SignatureField from "./SignatureField";

export default function SignStep({ unit, run }) {
  const online = useIsOnline();
  const [tried, setTried] = useState(false);
  const [drawing, setDrawing] = useState(false);
  const { defects, signerName, signature, submission } = run;
  const outstanding = defects.filter((defect) => !run.markOf(defect).mark.accepted);

  function submit() {
    setTried(true);
    if (signerName.trim() && signature) submission.mutate();
  }

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        title="Submit sign-off"
        loading={submission.isPending}
        disabledReason={
          online ? null : "Connection needed. The marks and signature are kept on this device."
        }
        onPress={submit}
      />
    </>
  );

  return (
    <Screen scrollEnabled={!drawing} footer={footer}>
      <Card title={unit.ref}>
        <Text variant="strong">
          {`${countOf(defects.length - outstanding.length, "defect")} accepted, ${outstanding.length} still outstanding`}
        </Text>
        {outstanding.map(({ id, caseNumber, room, item }) => (
          <Text
            key={id}
            variant="small"
          >{`Outstanding: case ${caseNumber}, ${room}, ${item}`}</Text>
        ))}
        <Text variant="small" tone="muted">
          Signing closes the accepted defects and keeps the rest open for repair. The record cannot
          be changed afterwards.
        </Text>
        <Button
          compact
          variant="grey"
          title="Back to the list"
          disabled={submission.isPending}
          onPress={run.stopSigning}
        />
      </Card>
      <TextField
        label="Owner's name"
        autoCapitalize="words"
        autoComplete="off"
        maxLength={LIMITS.labelLength}
        value={signerName}
        onChangeText={run.setSignerName}
        error={tried && !signerName.trim() ? "Enter the name of the person signing." : null}
      />
      <SignatureField
        value={signature}
        onChange={run.setSignature}
        onDrawing={setDrawing}
        error={tried && !signature ? "Ask the owner to sign in the box." : null}
      />
    </Screen>
  );
}
