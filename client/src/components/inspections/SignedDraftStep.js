// An inspection that the first release held signed but unsent. It may have been waiting for a signal
// or have been given up, so staff say which before it becomes a permanent record.

import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import useForm from "../../hooks/useForm";
import { Button, Card, ErrorNotice, Fact, Notice, Screen, useConfirm } from "../shared";
import MarksSummary from "./MarksSummary";
import { marksToSign } from "./signedMarks";

const DISCARD = {
  title: "Discard this inspection?",
  message: "Its marks and its signature will be deleted from this device.",
  confirmTitle: "Discard for good",
  danger: true,
};

export default function SignedDraftStep({ unit, run }) {
  const { id, marks: byDefect, signature: picture, signerName } = run.signedDraft;
  const marks = marksToSign(run.defects, byDefect);
  const [confirm, confirmDialog] = useConfirm();
  const form = useForm({
    initial: { id, marks, picture, signerName: signerName.trim() || "Name not given" },
    save: run.send,
  });

  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button title="Submit as signed" loading={form.saving} onPress={form.submit} />
      <Button
        variant="text"
        title="Discard and start again"
        disabled={form.saving}
        onPress={async () => (await confirm(DISCARD)) && run.startAgain()}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Notice tone="warning" title="Signed earlier, and never sent">
        Submit it only if this is what the owner signed for. Its time of signing was not kept, so
        the record will give the time that you submit it.
      </Notice>
      <Card title={unit.ref}>
        <MarksSummary marks={marks} />
        <Image
          source={{ uri: picture }}
          accessible
          accessibilityLabel="The owner's signature"
          contentFit="contain"
          cachePolicy="none"
          style={styles.signature}
        />
        <Fact label="Signed by">{form.values.signerName}</Fact>
      </Card>
      {confirmDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ signature: { width: "100%", height: 140 } });
