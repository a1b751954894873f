// The unit or common area that heads its jobs in the list, with each visit that is set.

import { plural } from "handover-rules/language";
import { placeOf } from "handover-rules/unitRefs";
import { visitsOf } from "handover-rules/visits";
import { StyleSheet } from "react-native";
import { spacing } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import { Chip, Row, Stack, Text } from "../shared";
import AccessChips from "../visits/AccessChips";
import { isToDo } from "./jobOrder";
import { visitOf } from "../caseParts/jobWords";

export default function StopHeading({ jobs, showSite, showCount }) {
  const [first] = jobs;
  const toDo = jobs.find(isToDo);
  const about = [
    showSite && first.developmentName,
    showCount && plural(jobs.length, "{count} job", "{count} jobs"),
  ];
  return (
    <Stack gap="xs" style={styles.heading}>
      <Row wrap between>
        <Text variant="heading" style={styles.shrink}>
          {placeOf(first)}
        </Text>
        <Text variant="small" tone="muted" style={styles.shrink}>
          {joinDetails(...about)}
        </Text>
      </Row>
      <Row wrap>
        {visitsOf(jobs).map(({ visitAt, defects }) => (
          <Chip
            key={visitAt}
            tone="primary"
            icon="calendar"
            label={joinDetails(
              visitOf(defects[0]),
              defects.length < jobs.length && plural(defects.length, "{count} job", "{count} jobs"),
            )}
          />
        ))}
        {toDo ? <AccessChips job={toDo} /> : null}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
  shrink: { flexShrink: 1 },
});
