// Asks the owner about a new case, in ready words or in others.

import { noteProblem } from "handover-rules/inputs";
import { READY_COMMENTS, readyKeysFor } from "handover-rules/readyComments";
import useForm from "../../hooks/useForm";
import caseDraft from "../caseParts/caseDraft";
import { FormDialog, Text, TextField } from "../shared";
import NumberedChoices from "./NumberedChoices";

const QUESTIONS = readyKeysFor("staff", "owner").filter((key) => READY_COMMENTS[key].question);

export default function AskDialog({ defect, onChoose, onDismiss }) {
  const form = useForm({
    draft: { ...caseDraft("triageAsk", defect, "Question"), route: { name: "Triage" } },
    initial: { note: "" },
    check: ({ note }) => ({ note: noteProblem(note, { required: true }) }),
    save: async () => {},
    onSaved: (saved, { note }) => onChoose({ note: note.trim() }),
  });
  const choices = QUESTIONS.map((ready) => ({
    title: READY_COMMENTS[ready].text,
    onPress: () => onChoose({ ready }),
  }));
  return (
    <FormDialog form={form} title="Ask the owner" action="Send question" onDismiss={onDismiss}>
      <Text variant="small" tone="muted">
        The case comes back to triage when they answer. Its target does not pause.
      </Text>
      <NumberedChoices choices={choices} />
      <TextField multiline label="Or another question" {...form.text("note")} />
    </FormDialog>
  );
}
