// Writes a comment on a case or a job. It shows while `useWriting` names a side.

import ACTIONS from "handover-rules/actions";
import { askersOf, commentProblem } from "handover-rules/conversation";
import { msg, t } from "handover-rules/language";
import { READY_COMMENTS, readyKeysFor } from "handover-rules/readyComments";
import { useUser } from "../../context/SessionContext";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import caseDraft from "../caseParts/caseDraft";
import useAnnouncement from "../outbox/useAnnouncement";
import PhotoPicker from "../photos/PhotoPicker";
import usePreparingPhotos from "../photos/usePreparingPhotos";
import {
  Button,
  Checkbox,
  Fact,
  Field,
  FilterPills,
  FormDialog,
  InEnglish,
  Notice,
  Stack,
  Text,
  TextField,
} from "../shared";
import { ADDRESSEE_LABELS, ASKS, englishOf, READERS, textOf } from "./conversationWords";
import { questionFrom } from "./questions";
import useWriting, { sidesFor } from "./useWriting";

/** Its addressee is fixed in the draft's name, so that restored words never go to someone else. */
function draftOf(defect, to) {
  const { route, ...draft } = caseDraft(`comment:${to}`, defect, msg("Comment"));
  return { ...draft, subject: to, route: { ...route, params: { ...route.params, writing: to } } };
}

/** Until the writer says, a question mark does. */
const isQuestion = ({ question, note }) => question ?? /[?？]/.test(note);

function ReadyWords({ form, role, answering }) {
  const { to, ready } = form.values;
  const fitting = readyKeysFor(role, to, answering);
  if (fitting.length === 0) return null;

  const label = answering ? t("Ready answers") : t("Ready to send");
  const choose = (key) =>
    form.edit({ ready: key, note: textOf({ ready: key }), question: READY_COMMENTS[key].question });
  return (
    <Field label={label}>
      <FilterPills
        wrap
        label={label}
        options={fitting.map((key) => ({ value: key, label: textOf({ ready: key }) }))}
        value={ready}
        onChange={choose}
      />
    </Field>
  );
}

function WriteForm({ defect, comments, opened, onClose }) {
  const { role } = useUser();
  const { moveAll } = useOutbox();
  const announce = useAnnouncement();
  const preparing = usePreparingPhotos();
  const form = useForm({
    draft: draftOf(defect, opened),
    initial: { to: opened, note: "", ready: null, question: null, photos: [] },
    check: ({ photos, ...words }) => ({
      note: commentProblem({ ...words, photoCount: photos.length }),
    }),
    save: ({ note, ready, photos, ...fields }) =>
      moveAll([defect], "comment", {
        ...fields,
        question: isQuestion({ note, ...fields }),
        note: englishOf({ ready }) ?? note.trim(),
        ...(ready && { ready }),
        ...(photos.length > 0 && { photos }),
      }),
    onSaved(entries, sent) {
      announce(entries, isQuestion(sent) ? t("Question sent") : t("Comment sent"));
      onClose();
    },
  });

  const { to, note, ready } = form.values;
  const sides = [...new Set([...sidesFor(role, defect), to])];
  const answering = askersOf(defect, role).includes(to);
  const asked = answering && questionFrom(to, role, comments);
  const clearsCantDo =
    defect.blockedReason && ACTIONS.comment.change(defect, { role, to }).blockedReason === null;
  const hasOwnWords = note !== "" && !ready;

  return (
    <FormDialog
      form={form}
      title={answering ? t("Answer") : t("Write a comment")}
      action={t("Send")}
      busy={preparing}
      extra={<Button variant="text" title={t("Cancel")} onPress={onClose} />}
      onDismiss={onClose}
    >
      <Stack gap="sm">
        <Field label={t("To")}>
          <FilterPills
            wrap
            label={t("To")}
            options={sides.map((value) => ({ value, label: t(ADDRESSEE_LABELS[role][value]) }))}
            value={to}
            onChange={(side) =>
              form.edit({ to: side, ...(ready && { ready: null, note: "", question: null }) })
            }
          />
        </Field>
        <Stack aria-live="polite">
          <Notice icon="eye">{t(READERS[role][to])}</Notice>
        </Stack>
      </Stack>
      {asked?.text ? <Fact label={t(ASKS[role][to])}>{textOf(asked)}</Fact> : null}
      <TextField
        multiline
        label={t("Your words")}
        {...form.text("note")}
        onChangeText={(typed) => form.edit({ note: typed, ready: null })}
      />
      <InEnglish english={englishOf({ ready })} shown={note} />
      {!hasOwnWords && <ReadyWords form={form} role={role} answering={answering} />}
      <Checkbox
        label={t("I need an answer")}
        {...form.tick("question")}
        checked={isQuestion(form.values)}
      />
      <PhotoPicker label={t("Photos (optional)")} {...form.photos("photos")} />
      {clearsCantDo ? (
        <Text variant="small" tone="muted">
          The contractor is held up. This is their answer, so the job goes back to them.
        </Text>
      ) : null}
    </FormDialog>
  );
}

export default function WriteModal({ defect, comments }) {
  const { to, end } = useWriting(defect);
  return to ? <WriteForm defect={defect} comments={comments} opened={to} onClose={end} /> : null;
}
