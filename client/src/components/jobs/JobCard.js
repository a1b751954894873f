// One job in the contractor's list.

import { formatDay } from "handover-rules/dates";
import { t } from "handover-rules/language";
import { placeOf } from "handover-rules/unitRefs";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../services/styles/tokens";
import { defectPhotosOf } from "../caseParts/jobHistory";
import PendingBadge from "../outbox/PendingBadge";
import Photo from "../photos/Photo";
import DueLabel from "../caseParts/DueLabel";
import StatusChip from "../caseParts/StatusChip";
import { Card, Chip, Icon, Row, Stack, Text } from "../shared";
import JobChips, { marksOf } from "./JobChips";
import { areaOf, isNamedByNote, titleLinesOf, titleOf } from "../caseParts/jobWords";
import { caseNameOf } from "../caseParts/caseWords";
import ItemInEnglish from "../caseParts/ItemInEnglish";

/** While jobs are being selected, `selected` is true or false and the card is a checkbox. */
function JobCard({ job, crew, selected, onOpen }) {
  const holder = crew?.holderOf(job);
  const asCheckbox = selected !== undefined && { role: "checkbox", "aria-checked": selected };
  const marks = marksOf(job);
  const started = job.status === "inProgress";

  return (
    <Card onPress={() => onOpen(job.id)} style={styles.card} {...asCheckbox}>
      <Row top gap="md">
        <View aria-hidden>
          <Photo photo={defectPhotosOf(job)[0]} size={80} />
        </View>
        <Stack style={styles.words}>
          <Text variant="strong" preview={titleLinesOf(job)}>
            {titleOf(job)}
          </Text>
          {areaOf(job) ? <Text variant="small">{areaOf(job)}</Text> : null}
          <ItemInEnglish defect={job} />
          {job.locationNote && !isNamedByNote(job) ? (
            <Text variant="small" tone="muted" preview={1}>
              {job.locationNote}
            </Text>
          ) : null}
          <Text variant="caption" tone="muted">
            {`${placeOf(job)} · ${caseNameOf(job)}`}
          </Text>
        </Stack>
        {asCheckbox && (
          <Icon
            name={selected ? "check-square" : "square"}
            size={24}
            color={selected ? colors.primary[700] : colors.slate[500]}
          />
        )}
      </Row>
      <Row wrap between>
        <DueLabel defect={job} />
        <Text variant="small" tone="muted">
          {t("Target {date}", { date: formatDay(job.targetDate, "D MMM") })}
        </Text>
      </Row>
      {holder || started || marks.length > 0 || job.pending || job.refused ? (
        <Row wrap>
          {holder && <Chip {...holder} />}
          {started && <StatusChip status={job.status} />}
          <JobChips job={job} />
          <PendingBadge row={job} />
        </Row>
      ) : null}
    </Card>
  );
}

export default memo(JobCard);

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  words: { flex: 1, gap: 2 },
});
