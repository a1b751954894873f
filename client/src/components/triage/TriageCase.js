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
import UnitLink from "../caseParts/UnitLink";
import { commentEntry } from "../conversation/commentEntries";
import Timeline from "../conversation/Timeline";
import PinCard from "../plans/PinCard";
import CaseChips from "../queue/CaseChips";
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
  const { severity, locationNote, timezone } = defect;
  return (
    <>
      <Standing item={item} {...standing} />
      <Stack gap="xs" style={defect.unitId && styles.linked}>
        <UnitLink unitId={defect.unitId} variant="label" tone="primary">
          {joinDetails(placeOf(defect), areaOf(defect), position)}
        </UnitLink>
        <Row wrap between>
          <Text
            variant={columns && !isNamedByNote(defect) ? "title" : "heading"}
            aria-live="polite"
            style={styles.shrink}
          >
            {`Case ${defect.caseNumber}: ${titleOf(defect)}`}
          </Text>
          <View style={styles.shrink}>
            <CaseChips defect={defect}>
              {twins.length > 0 && <Chip label="Likely twin" tone="warning" icon="copy" />}
              {severity && severity !== "high" ? (
                <Chip label={`${SEVERITY_LABELS[severity]} severity`} />
              ) : null}
              <DueLabel defect={defect} />
            </CaseChips>
          </View>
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
          <PinCard defect={defect} />
        </Stack>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The link brings its own space.
  linked: { marginTop: -spacing.md },
  shrink: { flexShrink: 1 },
  parts: { gap: spacing.lg },
  across: { flexDirection: "row", alignItems: "flex-start" },
  photos: { flex: 3 },
  cards: { flex: 2 },
});
