// What is wrong, where, and by when.

import { formatDay } from "handover-rules/dates";
import { t } from "handover-rules/language";
import { placeOf } from "handover-rules/unitRefs";
import { joinDetails } from "../../utils/words";
import PendingBadge from "../outbox/PendingBadge";
import DueLabel from "../caseParts/DueLabel";
import StatusChip from "../caseParts/StatusChip";
import { Card, Chip, Row, Stack, Text } from "../shared";
import AccessChips from "../visits/AccessChips";
import { isToDo } from "./jobOrder";
import JobChips from "./JobChips";
import { areaOf, isNamedByNote, titleOf, visitOf } from "../caseParts/jobWords";
import { caseNameOf } from "../caseParts/caseWords";
import ItemInEnglish from "../caseParts/ItemInEnglish";

export default function JobFactsCard({ job, showPlace }) {
  const about = [showPlace && placeOf(job), job.developmentName, caseNameOf(job)];
  return (
    <Card>
      <Stack gap="xs">
        {areaOf(job) ? (
          <Text variant="label" tone="primary">
            {areaOf(job)}
          </Text>
        ) : null}
        <Text variant={isNamedByNote(job) ? "strong" : "heading"}>{titleOf(job)}</Text>
        <ItemInEnglish defect={job} />
        {job.locationNote && !isNamedByNote(job) ? <Text>{job.locationNote}</Text> : null}
        <Text variant="small" tone="muted">
          {joinDetails(...about)}
        </Text>
      </Stack>
      <Row wrap between>
        <DueLabel defect={job} />
        <Text variant="small" tone="muted">
          {t("Target {date}", { date: formatDay(job.targetDate) })}
        </Text>
      </Row>
      <Row wrap>
        <StatusChip status={job.status} closedHow={job.closedHow} />
        <JobChips job={job} />
        <PendingBadge row={job} />
        {job.visitAt ? <Chip label={visitOf(job)} tone="primary" icon="calendar" /> : null}
        {isToDo(job) && <AccessChips job={job} />}
      </Row>
    </Card>
  );
}
