// Corrects a defect's room, item, note and photos: for its owner while it is pending or lodged,
// and for staff at any time.

import { useMutation } from "@tanstack/react-query";
import { mayAct } from "handover-rules/statusFlow";
import { placeOf } from "handover-rules/unitRefs";
import { useUser } from "../../context/SessionContext";
import useDefect from "../../hooks/useDefect";
import useDraft from "../../hooks/useDraft";
import useOutbox from "../../hooks/useOutbox";
import { correctionOf, formOf } from "./corrections";
import { EmptyState, Loading, Notice, QueryState, Row, Button, Text, useToast } from "../shared";
import DefectForm from "./DefectForm";

const NO_EDITS = {};

function Correction({ defect, navigation }) {
  const { move } = useOutbox();
  const toast = useToast();
  // The draft holds only the edits, so that the rest follows the defect.
  const draftName = `correct:${defect.id}`;
  const { draft: edits, setDraft, clearDraft, ready } = useDraft(draftName, NO_EDITS);
  const form = { ...formOf(defect), ...edits };

  const submission = useMutation({
    async mutationFn() {
      const { request, shown } = correctionOf(defect, form);
      // Saving a refused lodge offers it to the server again, even unchanged.
      if (Object.keys(request).length === 0 && !defect.unsent) return;
      const sent = await move(defect, "correct", request, { shown, wait: !defect.unsent });
      toast(sent ? "Correction saved" : "Correction saved on this device");
    },
    onSuccess() {
      clearDraft();
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  if (!ready) return <Loading />;
  return (
    <DefectForm
      form={form}
      onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
      pickerId={draftName}
      submitTitle="Save correction"
      submission={submission}
    >
      <Row between wrap>
        <Text variant="heading">
          {defect.caseNumber ? `Case ${defect.caseNumber} · ` : ""}
          {placeOf(defect)}
        </Text>
        <Button
          compact
          variant="text"
          title="Undo edits"
          disabled={Object.keys(edits).length === 0}
          onPress={clearDraft}
        />
      </Row>
      {defect.unsent && defect.refused ? <Notice tone="danger">{defect.refused}</Notice> : null}
    </DefectForm>
  );
}

export default function CorrectScreen({ route, navigation }) {
  const { role } = useUser();
  const { defect, ...query } = useDefect(route.params.id);
  if (!defect) return <QueryState query={query}>{() => null}</QueryState>;
  if (!mayAct("correct", role, defect)) {
    return (
      <EmptyState
        icon="lock"
        title="This case can no longer be corrected here"
        hint="It has moved on since it was lodged. Your managing agent can still correct it."
      />
    );
  }
  return <Correction defect={defect} navigation={navigation} />;
}
