// The wizard's last step: everything that will be lodged, with a way to change each part.

import { StyleSheet } from "react-native";
import { t, term } from "handover-rules/language";
import { useUnitType } from "../../hooks/useUnitTypes";
import PhotoStrip from "../photos/PhotoStrip";
import PlanPreview from "../plans/PlanPreview";
import { Button, Card, Divider, InEnglish, Row, Stack, Text } from "../shared";
import NoteFields from "./NoteFields";

function Part({ label, changeLabel, onChange, children }) {
  return (
    <Row top>
      <Stack gap="xs" style={styles.part}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        {children}
      </Stack>
      <Button compact variant="text" title={t("Change")} label={changeLabel} onPress={onChange} />
    </Row>
  );
}

export default function ReviewStep({ unit, draft, noteError, onChange, onGoTo }) {
  const { plan } = useUnitType(unit.developmentId, unit.unitId);
  return (
    <Card>
      <Part label={t("Item")} changeLabel={t("Change item")} onChange={() => onGoTo("room")}>
        <Text variant="strong">{term(draft.item)}</Text>
        <Text variant="small">
          {draft.catalogueItemId
            ? `${term(draft.room)} · ${term(draft.category)}`
            : term(draft.room)}
        </Text>
        <InEnglish terms={[draft.room, draft.item]} />
      </Part>
      <Divider />
      <Part label={t("Photos")} changeLabel={t("Change photos")} onChange={() => onGoTo("photos")}>
        <PhotoStrip photos={draft.photos} size={64} />
      </Part>
      {(plan ?? draft.plan) && (
        <>
          <Divider />
          <Part label={t("Pin")} changeLabel={t("Change pin")} onChange={() => onGoTo("note")}>
            {draft.pin ? (
              <PlanPreview plan={draft.plan} pin={draft.pin} share={0.2} />
            ) : (
              <Text>{t("None::pin")}</Text>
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
