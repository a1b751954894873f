// The case that is being triaged: what it is, its photos, and whatever bears on the decision.

import { SEVERITY_LABELS } from "handover-rules/defectTerms";
import { isNew } from "handover-rules/triage";
import { placeOf } from "handover-rules/unitRefs";
import { StyleSheet, View } from "react-native";
import useOutbox from "../../hooks/useOutbox";
import { spacing } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import DueLabel from "../caseParts/DueLabel";
import { areaOf, isNamedByNote, titleOf } from "../caseParts/jobWords";
import { commentEntry } from "../conversation/commentEntries";
import Timeline from "../conversation/Timeline";
import { Card, Chip, Notice, Row, Stack, Text } from "../shared";
import ContractorPreview from "./ContractorPreview";
import { outcomeOf } from "./decisions";
import TriagePhotos from "./TriagePhotos";
import TwinsCard from "./TwinsCard";

function whoDecided({ timeline = [], pending }) {
  if (pending) return "Saved, waiting to send.";
  const { actorName } = timeline.findLast(({ fromStatus }) => fromStatus === "lodged") ?? {};
  return actorName && `By ${actorName}.`;
}

function Standing({ item, colleague, onSkipUnit }) {
  const { dismiss } = useOutbox();
  const { defect, refused } = item;
  if (refused) {
    return (
      <Notice
        tone="danger"
        title="Your change was not accepted"
        action={{ title: "Dismiss", onPress: () => dismiss(refused) }}
      >
        {refused.refusal.message}
      </Notice>
    );
  }
  if (!isNew(defect)) {
    const { words, icon, tone } = outcomeOf(item);
    return (
      <Notice tone={tone} icon={icon} title={words}>
        {whoDecided(defect)}
      </Notice>
    );
  }
  return colleague ? (
    <Notice tone="warning" icon="users" action={{ title: "Leave it to them", onPress: onSkipUnit }}>
      {`${colleague} is triaging here too.`}
    </Notice>
  ) : null;
}

export default function TriageCase({
  item,
  position,
  twins,
  comments,
  columns,
  keysOn,
  showsKeys,
  ...standing
}) {
  const { defect, brief } = item;
  const { severity, locationNote, afterLiability, round, timezone } = defect;
  return (
    <>
      <Standing item={item} {...standing} />
      <Stack gap="xs">
        <Text variant="label" tone="primary">
          {joinDetails(placeOf(defect), areaOf(defect), position)}
        </Text>
        <Row wrap between>
          <Text
            variant={columns && !isNamedByNote(defect) ? "title" : "heading"}
            aria-live="polite"
            style={styles.shrink}
          >
            {`Case ${defect.caseNumber}: ${titleOf(defect)}`}
          </Text>
          <Row wrap gap="xs" style={styles.shrink}>
            {twins.length > 0 && <Chip label="Likely twin" tone="warning" icon="copy" />}
            {severity ? (
              <Chip
                label={`${SEVERITY_LABELS[severity]} severity`}
                tone={severity === "high" ? "danger" : "neutral"}
              />
            ) : null}
            {round > 1 && <Chip label="Rework" tone="danger" icon="rotate-ccw" />}
            {afterLiability && <Chip label="After liability" tone="warning" />}
            <DueLabel defect={defect} />
          </Row>
        </Row>
        {locationNote && !isNamedByNote(defect) ? <Text selectable>{locationNote}</Text> : null}
      </Stack>
      <View style={[styles.parts, columns && styles.across]}>
        <View style={columns && styles.photos}>
          <TriagePhotos
            key={defect.id}
            photos={brief.defect.photos}
            large={columns}
            {...{ keysOn, showsKeys }}
          />
        </View>
        <Stack style={columns && styles.cards}>
          {comments.length > 0 && (
            <Card>
              <Timeline
                label="Comments"
                entries={comments.map((each) => commentEntry(each, timezone))}
              />
            </Card>
          )}
          <ContractorPreview brief={brief} />
          {twins.length > 0 && <TwinsCard twins={twins} />}
        </Stack>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  parts: { gap: spacing.lg },
  across: { flexDirection: "row", alignItems: "flex-start" },
  photos: { flex: 3 },
  cards: { flex: 2 },
});
