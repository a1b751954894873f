// Why a job came back, and what has been said about it since.

import { CANT_DO_LABELS } from "handover-rules/defectTerms";
import { msg, t } from "handover-rules/language";
import { remarksOf, returnNoteOf } from "../caseParts/jobHistory";
import { isToDo } from "./jobOrder";
import { Notice } from "../shared";
import { whenOf } from "../caseParts/jobWords";

const REMARKS = {
  chase: { tone: "warning", icon: "bell", title: msg("Chased by staff, {date}") },
  stillToDo: {
    tone: "warning",
    icon: "clipboard",
    title: msg("Still to do, from the joint inspection, {date}"),
  },
  cantDo: { tone: "neutral", icon: "slash", title: msg("Can't do reported, {date}") },
  markDone: { tone: "success", icon: "tool", title: msg("Note on the repair, {date}") },
};

export function returnTitleOf(note, job) {
  const date = whenOf(note, job);
  if (note.kind === "reopen") return t("Reopened by staff, {date}", { date });
  return t(job.unitRef ? "Sent back by the owner, {date}" : "Sent back by staff, {date}", { date });
}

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
      title={t("Held up: {reason}", { reason: t(CANT_DO_LABELS[job.blockedReason]).toLowerCase() })}
    >
      {t("It waits for an answer from staff. You can still do the job.")}
    </Notice>
  );
}

export function RemarkNotices({ job, notes }) {
  return remarksOf(job, notes).map((note) => {
    const { title, ...look } = REMARKS[note.kind];
    return (
      <Notice key={note.id} {...look} title={t(title, { date: whenOf(note, job) })}>
        {note.text}
      </Notice>
    );
  });
}
