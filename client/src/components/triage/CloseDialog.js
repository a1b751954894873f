// Closes a new case with a saved reason, or with other words, which can then be saved too.

import { CLOSE_REASON_LABELS } from "handover-rules/defectTerms";
import { noteProblem } from "handover-rules/inputs";
import useForm from "../../hooks/useForm";
import caseDraft from "../caseParts/caseDraft";
import { readersOfNote } from "../queue/staffActions";
import {
  Checkbox,
  ErrorNotice,
  FilterPills,
  FormDialog,
  IconButton,
  Stack,
  Text,
  TextField,
  useConfirm,
} from "../shared";
import NumberedChoices from "./NumberedChoices";

const KINDS = ["notADefect", "fixed"].map((value) => ({
  value,
  label: CLOSE_REASON_LABELS[value],
}));

export default function CloseDialog({ defect, reasons: { query, change }, onChoose, onDismiss }) {
  const [confirm, confirmDialog] = useConfirm();
  const form = useForm({
    draft: { ...caseDraft("triageClose", defect, "Close"), route: { name: "Triage" } },
    initial: { note: "", reason: KINDS[0].value, keep: false },
    check: ({ note }) => ({ note: noteProblem(note, { required: true }) }),
    save: async ({ keep, ...reason }) => keep && change.mutateAsync(reason),
    onSaved: (saved, { reason, note }) => onChoose({ reason, note: note.trim() }),
  });

  async function remove(reason) {
    const agreed = await confirm({
      title: "Remove this saved reason?",
      message: "It goes for all the staff. Cases that were closed with it keep their words.",
      confirmTitle: "Remove",
      danger: true,
    });
    if (agreed) change.mutate({ ...reason, saved: false });
  }

  const choices = (query.data ?? []).map((each, index) => ({
    title: each.note,
    detail: CLOSE_REASON_LABELS[each.reason],
    onPress: () => onChoose(each),
    after: (
      <IconButton
        icon="trash-2"
        label={`Remove saved reason ${index + 1}`}
        onPress={() => remove(each)}
      />
    ),
  }));
  const title = `Close case ${defect.caseNumber}`;

  return (
    <FormDialog
      form={form}
      title={title}
      action={title}
      extraError={change.variables?.saved === false ? change.error : null}
      onDismiss={onDismiss}
    >
      <Text variant="small" tone="muted">
        {readersOfNote("close", defect)}
      </Text>
      {!query.data && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      <NumberedChoices choices={choices} enabled={!confirmDialog} />
      <TextField multiline label="Or another reason" {...form.text("note")} />
      {form.values.note !== "" && (
        <Stack gap="xs">
          <FilterPills wrap label="Why" options={KINDS} {...form.choice("reason")} />
          <Checkbox label="Save this reason for next time" {...form.tick("keep")} />
        </Stack>
      )}
      {confirmDialog}
    </FormDialog>
  );
}
