// The wizard's last step: everything that will be lodged, with a way to change each part.

import { StyleSheet } from "react-native";
import { useUnitType } from "../../hooks/useUnitTypes";
import PhotoStrip from "../photos/PhotoStrip";
import PlanPreview from "../plans/PlanPreview";
import { Button, Card, Divider, Row, Stack, Text } from "../shared";
import NoteFields from "./NoteFields";

function Part({ label, onChange, children }) {
  return (
    <Row top>
      <Stack gap="xs" style={styles.part}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        {children}
      </Stack>
      <Button
        compact
        variant="text"
        title="Change"
        label={`Change ${label.toLowerCase()}`}
        onPress={onChange}
      />
    </Row>
  );
}

export default function ReviewStep({ unit, draft, noteError, onChange, onGoTo }) {
  const { plan } = useUnitType(unit.developmentId, unit.unitId);
  return (
    <Card>
      <Part label="Item" onChange={() => onGoTo("room")}>
        <Text variant="strong">{draft.item}</Text>
        <Text variant="small">
          {draft.catalogueItemId ? `${draft.room} · ${draft.category}` : draft.room}
        </Text>
      </Part>
      <Divider />
      <Part label="Photos" onChange={() => onGoTo("photos")}>
        <PhotoStrip photos={draft.photos} size={64} />
      </Part>
      {(plan ?? draft.plan) && (
        <>
          <Divider />
          <Part label="Pin" onChange={() => onGoTo("note")}>
            {draft.pin ? (
              <PlanPreview plan={draft.plan} pin={draft.pin} share={0.2} />
            ) : (
              <Text>None</Text>
            )}
          </Part>
        </>
      )}
      <Divider />
      <NoteFields form={draft} error={noteError} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({ part: { flex: 1 } });
