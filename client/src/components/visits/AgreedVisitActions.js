// What an owner can do about a visit that is set: note it in their calendar, or call it off.

import { t } from "handover-rules/language";
import { hasPassed, visitsOf } from "handover-rules/visits";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "../../hooks/useToday";
import AddToCalendarButton from "../calendar/AddToCalendarButton";
import PendingBadge from "../outbox/PendingBadge";
import { Button, Row } from "../shared";
import OtherTimesModal from "./OtherTimesModal";

export default function AgreedVisitActions({ defect }) {
  const [asking, setAsking] = useState(false);
  const now = useNow();
  if (visitsOf([defect]).every((visit) => hasPassed(visit, now))) return null;
  if (defect.speaksForUnit) return <PendingBadge row={defect} />;
  return (
    <Row wrap>
      <AddToCalendarButton path={`/defects/${defect.id}/visit.ics`} style={styles.action} />
      <Button
        compact
        variant="grey"
        title={t("Change time")}
        onPress={() => setAsking(true)}
        style={styles.action}
      />
      {asking && (
        <OtherTimesModal
          callOff
          arrangement={{ lead: defect, visitAt: defect.visitAt }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
