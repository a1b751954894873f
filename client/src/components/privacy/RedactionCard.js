// Staff's controls over what a contractor receives: the note's wording, and each photo.

import { useState } from "react";
import { StyleSheet } from "react-native";
import useOutbox from "../../hooks/useOutbox";
import { PHASE_LABELS } from "../../utils/words";
import PendingBadge from "../outbox/PendingBadge";
import PhotoStrip from "../photos/PhotoStrip";
import { Button, Card, Divider, Fact, Row, Text, useToast } from "../shared";
import RewordModal from "./RewordModal";

function nameOf(photo, { photos, round }) {
  const alike = photos.filter((each) => each.phase === photo.phase && each.round === photo.round);
  const name = `${PHASE_LABELS[photo.phase]} photo ${alike.indexOf(photo) + 1}`;
  return round > 1 ? `${name}, round ${photo.round}` : name;
}

function PhotoRow({ photo, name, onChange }) {
  const title = photo.withheld ? "Release" : "Withhold";
  return (
    <Row wrap gap="md">
      <PhotoStrip photos={[photo]} label={name} size={72} />
      <Text variant="small" style={styles.name}>
        {name}
      </Text>
      <Button
        compact
        variant="grey"
        title={title}
        label={`${title} ${name.toLowerCase()}`}
        onPress={() => onChange(!photo.withheld)}
      />
    </Row>
  );
}

export default function RedactionCard({ defect, shownNote }) {
  const { move } = useOutbox();
  const toast = useToast();
  const [rewording, setRewording] = useState(false);
  const change = (action, request) =>
    move(defect, action, request).catch((error) => toast(error.message, { tone: "danger" }));

  return (
    <Card title="Change what they see" action={<PendingBadge row={defect} />}>
      <Fact label="Note as lodged">{defect.locationNote || "None"}</Fact>
      {defect.contractorNote ? <Fact label="Reworded as">{defect.contractorNote}</Fact> : null}
      <Row wrap>
        <Button
          compact
          variant="grey"
          icon="edit-2"
          title="Reword note"
          onPress={() => setRewording(true)}
        />
        {defect.contractorNote ? (
          <Button
            compact
            variant="text"
            title="Undo rewording"
            onPress={() => change("reword", { note: "" })}
          />
        ) : null}
      </Row>
      <Divider />
      <Text variant="small" tone="muted">
        Withhold a photo that shows a face, a letter or anything else personal. It stays on the
        case.
      </Text>
      {defect.photos
        .filter(({ storageKey }) => storageKey)
        .map((photo) => (
          <PhotoRow
            key={photo.storageKey}
            photo={photo}
            name={nameOf(photo, defect)}
            onChange={(withheld) =>
              change("withholdPhoto", { storageKey: photo.storageKey, withheld })
            }
          />
        ))}
      {rewording && (
        <RewordModal
          defect={defect}
          shownNote={defect.contractorNote ?? shownNote}
          onClose={() => setRewording(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: 80 } });
