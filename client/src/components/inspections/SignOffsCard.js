// A unit's signed inspections, and the way to its report.

import { useNavigation } from "@react-navigation/native";
import { formatInstant } from "handover-rules/dates";
import { OUTCOME_LABELS } from "handover-rules/inspections";
import { useInspections } from "../../hooks/bookingQueries";
import { Card, ListRow } from "../shared";
import PendingBadge from "../outbox/PendingBadge";
import useUnsentSignings from "./useUnsentSignings";

export default function SignOffsCard({ unit }) {
  const navigation = useNavigation();
  const { data: inspections = [] } = useInspections(unit.id);
  const unsent = useUnsentSignings().filter(({ unitId }) => unitId === unit.id);
  return (
    <Card flush title="Sign-off">
      {[...unsent, ...inspections].map(({ id, signedAt, signerName, outcome, ...record }) => (
        <ListRow
          key={id}
          icon="edit-3"
          title={`Inspection on ${formatInstant(signedAt, unit.timezone, "D MMM YYYY")}`}
          detail={`${OUTCOME_LABELS[outcome]}, signed by ${signerName}`}
          right={record.pending && <PendingBadge row={record} />}
          onPress={() => navigation.navigate("SignOff", { id })}
        />
      ))}
      <ListRow
        icon="file-text"
        title="Sign-off report"
        detail="A PDF with before and after photos"
        onPress={() => navigation.navigate("Report", { unitId: unit.id })}
      />
    </Card>
  );
}
