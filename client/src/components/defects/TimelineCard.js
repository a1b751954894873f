// A case's audit trail and its conversation, oldest first, then whatever this device has yet to send.

import { t } from "handover-rules/language";
import useOutboxState from "../../hooks/useOutboxState";
import { commentEntry, isSaid, unsentCommentEntry } from "../conversation/commentEntries";
import Timeline from "../conversation/Timeline";
import WriteButton from "../conversation/WriteButton";
import { Card } from "../shared";
import { bylineOf, lookOf } from "./timelineWords";

const recordedEntry = (entry, timezone) => ({
  ...lookOf(entry, timezone),
  id: entry.id,
  at: entry.at,
  note: entry.note,
  byline: bylineOf(entry, timezone),
});

const unsentEntry = ({ id, action, fields, shown }, timezone) => ({
  ...lookOf({ action, detail: { ...fields, ...shown } }, timezone),
  id,
  icon: "upload-cloud",
  tone: "warning",
  note: fields.note,
  byline: t("You · waiting to be sent"),
});

export default function TimelineCard({ defect, role }) {
  const { id, timeline, comments = [], timezone } = defect;
  const queue = useOutboxState(({ queues }) => queues.get(id)) ?? [];
  // A dispute and its outcome are in both lists, and the comment has the words.
  const recorded = [
    ...timeline
      .filter(({ action }) => !isSaid(action))
      .map((each) => recordedEntry(each, timezone)),
    ...comments.map((comment) => commentEntry(comment, timezone)),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const unsent = queue
    .filter((entry) => !entry.refusal)
    .map((each) =>
      isSaid(each.action) ? unsentCommentEntry(each, role) : unsentEntry(each, timezone),
    );
  const entries = [...recorded, ...unsent];
  if (entries.length === 0) return null;

  return (
    <Card title={t("Timeline")}>
      <Timeline label={t("Timeline")} entries={entries} />
      {!defect.unsent && <WriteButton defect={defect} />}
    </Card>
  );
}
