// The open cases that a new one may repeat, each with its photo to compare.

import { STATUS_LABELS } from "handover-rules/defectTerms";
import { StyleSheet } from "react-native";
import { tones } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import PhotoStrip from "../photos/PhotoStrip";
import { Card, Icon, Row, Stack, Text } from "../shared";

export default function TwinsCard({ twins }) {
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="copy" size={16} color={tones.warning.text} />
        <Text variant="label" tone="warning">
          {twins.length === 1 ? "Likely twin" : "Likely twins"}
        </Text>
      </Row>
      {twins.map(({ id, caseNumber, status, firmName, locationNote, photos }) => (
        <Row key={id} top gap="md">
          <PhotoStrip photos={photos.slice(0, 1)} label={`Case ${caseNumber}, photo`} />
          <Stack gap="xs" style={styles.words}>
            <Text variant="label">{`Case ${caseNumber}`}</Text>
            <Text variant="caption" tone="muted">
              {joinDetails(STATUS_LABELS[status], firmName)}
            </Text>
            <Text variant="small" preview={3}>
              {locationNote}
            </Text>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: tones.warning.wash },
  words: { flex: 1 },
});
