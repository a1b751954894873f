// The dialog of a move that comes with a note and, given a `photosLabel`, with photos.

import { noteProblem } from "handover-rules/inputs";
import { t } from "handover-rules/language";
import useAnnouncement from "../outbox/useAnnouncement";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import caseDraft from "../caseParts/caseDraft";
import PhotoPicker from "../photos/PhotoPicker";
import usePreparingPhotos from "../photos/usePreparingPhotos";
import { Button, FormDialog, Text, TextField } from "../shared";

/**
 * `submit` is `{ action, danger }` for the dialog's button, where `action` is a `msg`, since it
 * also names the draft. `fields` go with the note, and `success` is said once it is accepted.
 */
export default function NoteModal({
  defect,
  action,
  fields = {},
  title,
  intro,
  field: { initial = "", required, ...field },
  photosLabel,
  submit,
  success,
  onQueued,
  onDismiss,
}) {
  const { moveAll } = useOutbox();
  const announce = useAnnouncement();
  const preparing = usePreparingPhotos();
  const form = useForm({
    draft: {
      ...caseDraft(action, defect, submit.action),
      name: [action, defect.id, defect.round, ...Object.values(fields)].join(":"),
    },
    initial: { note: initial, photos: [] },
    check: ({ note }) => ({ note: noteProblem(note, { required }) }),
    save: ({ note, photos }) =>
      moveAll([defect], action, {
        ...fields,
        note: note.trim(),
        ...(photos.length > 0 && { photos }),
      }),
    onSaved(entries) {
      announce(entries, success);
      onQueued();
    },
  });

  return (
    <FormDialog
      form={form}
      title={title}
      {...submit}
      action={t(submit.action)}
      busy={preparing}
      extra={<Button variant="text" title={t("Cancel")} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Text tone="muted">{intro}</Text>
      <TextField multiline {...field} {...form.text("note")} />
      {photosLabel ? <PhotoPicker label={photosLabel} {...form.photos("photos")} /> : null}
    </FormDialog>
  );
}
