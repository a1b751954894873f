// One round of a case: its photos, before beside after, and why the round was needed.

import { msg, t } from "handover-rules/language";
import { defectPhotosOf, photosOf } from "../caseParts/jobHistory";
import DefectPhotos from "../caseParts/DefectPhotos";
import { lacksPhoto } from "../caseParts/stickerMarks";
import BeforeAfter from "../photos/BeforeAfter";
import { Card, Fact, Stack, Text } from "../shared";
import MissingPhoto from "./MissingPhoto";

const RETURNS = { reject: msg("Sent back because"), reopen: msg("Reopened because") };

/** A rejection is recorded in the round that it ends, and a reopening in the one that it starts. */
const startOfRound = ({ timeline }, round) =>
  timeline.find(
    (entry) =>
      (entry.toStatus === "rejected" && entry.round === round - 1) ||
      (entry.action === "reopen" && entry.round === round),
  );

function RoundPhotos({ defect, round }) {
  const before = defectPhotosOf(defect, round);
  const after = photosOf(defect, "after", round);
  if (after.length > 0) return <BeforeAfter before={before} after={after} full />;
  return (
    <Stack gap="xs">
      <Text variant="label" tone="muted">
        {before[0]?.round > 1 ? t("Sent back with the rejection") : t("Before")}
      </Text>
      {lacksPhoto(defect) && round === defect.round ? (
        <MissingPhoto defect={defect} />
      ) : (
        <DefectPhotos photos={before} />
      )}
    </Stack>
  );
}

export default function RoundCard({ defect, round }) {
  const returned = startOfRound(defect, round);
  return (
    <Card title={defect.round > 1 ? t("Round {round}", { round }) : undefined}>
      <RoundPhotos defect={defect} round={round} />
      {returned?.note ? <Fact label={t(RETURNS[returned.action])}>{returned.note}</Fact> : null}
    </Card>
  );
}
