// Why a job came back, and what has been said about it since.

import { CANT_DO_LABELS } from "handover-rules/defectTerms";
import { remarksOf, returnNoteOf } from "../caseParts/jobHistory";
import { isToDo } from "./jobOrder";
import { Notice } from "../shared";
import { judgeOf, whenOf } from "../caseParts/jobWords";

const REMARKS = {
  chase: { tone: "warning", icon: "bell", title: "Chased by staff" },
  stillToDo: {
    tone: "warning",
    icon: "clipboard",
    title: "Still to do, from the joint inspection",
  },
  cantDo: { tone: "neutral", icon: "slash", title: "Can't do reported" },
  markDone: { tone: "success", icon: "tool", title: "Note on the repair" },
};

export const returnTitleOf = (note, job) =>
  `${note.kind === "reopen" ? "Reopened by staff" : `Sent back by ${judgeOf(job)}`}, ${whenOf(note, job)}`;

export function ReturnNotice({ job, notes }) {
  const note = returnNoteOf(notes, job.round);
  if (!note || !isToDo(job)) return null;
  return (
    <Notice tone="accent" icon="rotate-ccw" title={returnTitleOf(note, job)}>
      {note.text}
    </Notice>
  );
}

export function HeldUpNotice({ job }) {
  if (!job.blockedReason) return null;
  return (
    <Notice
      tone="neutral"
      icon="clock"
      title={`Held up: ${CANT_DO_LABELS[job.blockedReason].toLowerCase()}`}
    >
      It waits for an answer from staff. You can still do the job.
    </Notice>
  );
}

export function RemarkNotices({ job, notes }) {
  return remarksOf(job, notes).map((note) => {
    const { title, ...look } = REMARKS[note.kind];
    return (
      <Notice key={note.id} {...look} title={`${title}, ${whenOf(note, job)}`}>
        {note.text}
      </Notice>
    );
  });
}
