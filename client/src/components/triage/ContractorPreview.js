// What the contractor will get of a new case, in brief, with the way to change it.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { StyleSheet } from "react-native";
import { spacing } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import { areaOf } from "../caseParts/jobWords";
import PhotoStrip from "../photos/PhotoStrip";
import { Button, Card, Row, Text } from "../shared";

function photoWords(photos) {
  const covered = photos.filter(({ covers, withheld }) => covers?.length > 0 && !withheld).length;
  const withheld = photos.filter((photo) => photo.withheld).length;
  const changes = joinDetails(
    covered > 0 && `${countOf(covered, "photo")} partly covered`,
    withheld > 0 && `${countOf(withheld, "photo")} withheld`,
  );
  const same =
    photos.length > 0 ? "The same photos. Any writing found in them is covered." : "No photo.";
  return { covered, words: changes || same };
}

export default function ContractorPreview({ brief: { defect, job } }) {
  const navigation = useNavigation();
  const { covered, words } = photoWords(defect.photos);
  return (
    <Card style={styles.card}>
      <Row between wrap gap="xs" style={styles.head}>
        <Text variant="label" tone="muted">
          The contractor will see
        </Text>
        <Button
          compact
          variant="text"
          title="Change"
          label="Change what the contractor sees"
          onPress={() => navigation.navigate("ContractorView", { id: defect.id })}
        />
      </Row>
      <Text variant="label">
        {joinDetails(areaOf(job), job.item, job.sticker && `Sticker ${job.sticker}`)}
      </Text>
      {job.locationNote ? <Text variant="small">{job.locationNote}</Text> : null}
      {covered > 0 && <PhotoStrip photos={job.photos} label="Contractor’s photo" size={64} />}
      <Text variant="caption" tone="muted">
        {words}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  head: { marginRight: -spacing.md },
});
