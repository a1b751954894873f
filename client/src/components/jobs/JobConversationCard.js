// What has been written on a job, and the way to write. Owners and staff get it as a preview.

import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import useOutboxState from "../../hooks/useOutboxState";
import { commentEntry, isSaid, unsentCommentEntry } from "../conversation/commentEntries";
import Timeline from "../conversation/Timeline";
import WriteButton from "../conversation/WriteButton";
import WriteModal from "../conversation/WriteModal";
import { Card } from "../shared";

export default function JobConversationCard({ job, comments }) {
  const { role } = useUser();
  const isHolder = role === "contractor";
  const queue = useOutboxState(({ queues }) => queues.get(job.id)) ?? [];
  const entries = [
    ...comments.map((comment) => commentEntry(comment, job.timezone, isHolder && comment.mine)),
    ...queue
      .filter(({ action, refusal }) => isHolder && isSaid(action) && !refusal)
      .map((entry) => unsentCommentEntry(entry, role)),
  ];
  const write = isHolder && <WriteButton defect={job} title={t("Ask or comment")} />;
  return (
    <>
      {entries.length === 0 ? (
        write
      ) : (
        <Card title={t("Conversation")}>
          <Timeline label={t("Conversation")} entries={entries} />
          {write}
        </Card>
      )}
      {isHolder && <WriteModal defect={job} comments={comments} />}
    </>
  );
}
