// A unit's signed inspections, and the way to its report.

import { useNavigation } from "@react-navigation/native";
import { formatInstant } from "handover-rules/dates";
import { OUTCOME_LABELS } from "handover-rules/inspections";
import { useInspections } from "../../hooks/bookingQueries";
import { Card, ListRow } from "../shared";

export default function SignOffsCard({ unit }) {
  const navigation = useNavigation();
  const { data: inspections = [] } = useInspections(unit.id);
  return (
    <Card flush title="Sign-off">
      {inspections.map(({ id, signedAt, signerName, outcome }) => (
        <ListRow
          key={id}
          icon="edit-3"
          title={`Inspection on ${formatInstant(signedAt, unit.timezone, "D MMM YYYY")}`}
          detail={`${OUTCOME_LABELS[outcome]}, signed by ${signerName}`}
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
