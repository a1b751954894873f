// One defect at a joint inspection, to be accepted or marked as still outstanding.

import { caseLabel, markLabel } from "handover-rules/inspections";
import { LIMITS } from "handover-rules/limits";
import { PHASE_LABELS } from "../../utils/words";
import PhotoStrip from "../photos/PhotoStrip";
import StatusChip from "../caseParts/StatusChip";
import { Card, Fact, FilterPills, Notice, Row, TextField } from "../shared";
import DefectSummary from "./DefectSummary";

const PHASES = Object.entries(PHASE_LABELS);
const CHOICES = [true, false].map((accepted) => ({
  value: accepted,
  label: markLabel({ accepted }),
}));

/** `changed` says that an earlier mark no longer stands. `onMark` gets the fields that change. */
export default function MarkCard({ defect, mark, changed, onMark }) {
  const photosOf = (phase) => defect.photos.filter((photo) => photo.phase === phase);
  return (
    <Card>
      <DefectSummary
        defect={defect}
        chip={<StatusChip status={defect.status} closedHow={defect.closedHow} />}
      />
      <Row gap="md">
        {PHASES.map(
          ([phase, title]) =>
            photosOf(phase).length > 0 && (
              <Fact key={phase} label={title}>
                <PhotoStrip photos={photosOf(phase)} label={`${title} photo`} />
              </Fact>
            ),
        )}
      </Row>
      {defect.disputedAt ? <Notice tone="warning">The owner disputes this closure.</Notice> : null}
      {changed && <Notice tone="warning">This changed after you marked it. Mark it again.</Notice>}
      <FilterPills
        wrap
        label={caseLabel(defect)}
        options={CHOICES}
        value={mark?.accepted}
        onChange={(accepted) => onMark({ accepted })}
      />
      {mark?.accepted === false && (
        <TextField
          multiline
          label="What is still to do (optional)"
          hint="The owner and the contractor will read this."
          value={mark.note}
          maxLength={LIMITS.noteLength}
          onChangeText={(note) => onMark({ note })}
        />
      )}
    </Card>
  );
}
