// Where staff record an owner's notice, correct it, or take it off a case.

import { NOTICE_DAYS, centsIn, noticeEndsOn, noticeOnProblem } from "handover-rules/clocks";
import { formatDay } from "handover-rules/dates";
import { noteProblem } from "handover-rules/inputs";
import { useState } from "react";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import useToday from "../../hooks/useToday";
import DateField from "../calendar/DateField";
import caseDraft from "../caseParts/caseDraft";
import useAnnouncement from "../outbox/useAnnouncement";
import { Button, FormDialog, Text, TextField } from "../shared";
import NoteModal from "./NoteModal";

const OWNER_READS = "The owner reads this. The contractor does not.";

function RecordModal({ defect, onRemove, onDismiss }) {
  const { developmentId, timezone, receivedOn, rectifyBy, noticeCents } = defect;
  const today = useToday(timezone);
  const { moveAll } = useOutbox();
  const announce = useAnnouncement();
  const form = useForm({
    draft: caseDraft("recordNotice", defect, "Owner’s notice"),
    initial: {
      noticeOn: defect.noticeOn ?? today,
      cost: noticeCents ? (noticeCents / 100).toFixed(2) : "",
      note: "",
    },
    check: ({ noticeOn, cost, note }) => ({
      noticeOn: noticeOnProblem(noticeOn, defect, today),
      cost: centsIn(cost) ? null : "Enter the estimate in dollars, like 850 or 1,200.50.",
      note: noteProblem(note),
    }),
    save: ({ noticeOn, cost, note }) =>
      moveAll([defect], "recordNotice", {
        noticeOn,
        noticeCents: centsIn(cost),
        note: note.trim(),
      }),
    onSaved(entries) {
      announce(entries, "Owner’s notice recorded");
      onDismiss();
    },
  });
  const { noticeOn } = form.values;
  const ending = `Its ${NOTICE_DAYS} days end on ${formatDay(noticeEndsOn(noticeOn))}.`;
  const early = `It is dated within the one month, which ends on ${formatDay(rectifyBy)}.`;

  return (
    <FormDialog
      form={form}
      title="Owner’s notice"
      action="Record notice"
      extra={defect.noticeOn && <Button variant="text" title="Take it off" onPress={onRemove} />}
      onDismiss={onDismiss}
    >
      <Text tone="muted">
        The owner has written that they will have this put right at the developer’s cost.
      </Text>
      <DateField
        allowHolidays
        label="Date of the notice"
        hint={noticeOn <= rectifyBy ? `${ending} ${early}` : ending}
        {...{ developmentId, timezone, minDay: receivedOn, maxDay: today }}
        {...form.choice("noticeOn")}
      />
      <TextField label="Estimated cost (S$)" inputMode="decimal" {...form.text("cost")} />
      <TextField multiline label="Note (optional)" hint={OWNER_READS} {...form.text("note")} />
    </FormDialog>
  );
}

export default function NoticeModal({ defect, onDismiss }) {
  const [removing, setRemoving] = useState(false);
  if (!removing) {
    return <RecordModal defect={defect} onRemove={() => setRemoving(true)} onDismiss={onDismiss} />;
  }
  return (
    <NoteModal
      defect={defect}
      action="removeNotice"
      title="Take the notice off?"
      intro="Its countdown stops. The timeline still shows that it was recorded."
      field={{ label: "Reason", hint: OWNER_READS, required: true }}
      submit={{ action: "Take notice off", danger: true }}
      success="Notice taken off"
      onQueued={onDismiss}
      onDismiss={onDismiss}
    />
  );
}
