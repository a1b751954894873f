// The second step of a joint inspection: what was agreed, and the owner's name and signature.

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { LIMITS } from "handover-rules/limits";
import { useEffect, useRef, useState } from "react";
import useForm from "../../hooks/useForm";
import { Button, Card, ErrorNotice, Screen, Text, TextField, useConfirm } from "../shared";
import MarksSummary from "./MarksSummary";
import SignatureField from "./SignatureField";
import signatureProblem from "./signatureProblem";

const DISCARD = {
  title: "Discard the signature?",
  message:
    "The sign-off has not been submitted. The marks are kept, but the owner will have to sign again.",
  confirmTitle: "Discard signature",
  cancelTitle: "Stay",
  danger: true,
};

export default function SignStep({ unit, run }) {
  const navigation = useNavigation();
  const scroller = useRef(null);
  const [drawing, setDrawing] = useState(false);
  const [confirm, confirmDialog] = useConfirm();
  const form = useForm({
    initial: { signerName: run.signerName, signature: null },
    check: ({ signerName, signature }) => ({
      signerName: signerName.trim() ? null : "Enter the name of the person signing.",
      signature: signatureProblem(signature),
    }),
    save: ({ signerName, signature: { picture } }) =>
      run.send({ signerName: signerName.trim(), picture, marks: run.toSign, wait: true }),
  });

  const isSigned = Boolean(form.values.signature);
  async function leave(go) {
    if (!isSigned || (await confirm(DISCARD))) go();
  }
  usePreventRemove(isSigned && !form.saving, ({ data }) =>
    leave(() => navigation.dispatch(data.action)),
  );

  // Under a long list the fields, and so their errors, are out of sight of the button.
  const [tries, setTries] = useState(0);
  useEffect(() => {
    if (tries > 0) scroller.current.scrollToEnd();
  }, [tries]);

  function submit() {
    setTries(tries + 1);
    form.submit();
  }

  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button title="Submit sign-off" loading={form.saving} onPress={submit} />
    </>
  );

  return (
    <Screen scrollRef={scroller} scrollEnabled={!drawing} footer={footer}>
      <Card title={unit.ref}>
        <MarksSummary marks={run.toSign} />
        <Text variant="small" tone="muted">
          Signing closes the accepted defects and keeps the rest open for repair. The record cannot
          be changed afterwards.
        </Text>
        <Button
          compact
          variant="grey"
          title="Back to the list"
          disabled={form.saving}
          onPress={() => leave(run.stopSigning)}
        />
      </Card>
      <TextField
        label="Owner's name"
        autoCapitalize="words"
        autoComplete="off"
        maxLength={LIMITS.labelLength}
        value={run.signerName}
        onChangeText={run.setSignerName}
        error={form.errors.signerName}
      />
      <SignatureField {...form.choice("signature")} onDrawing={setDrawing} />
      {confirmDialog}
    </Screen>
  );
}
