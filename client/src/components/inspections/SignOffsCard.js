// A unit's signed inspections, and the way to its report.

import { useNavigation } from "@react-navigation/native";
import { formatInstant } from "handover-rules/dates";
import { msg, t } from "handover-rules/language";
import { useInspections } from "../../hooks/bookingQueries";
import { Card, ListRow } from "../shared";
import PendingBadge from "../outbox/PendingBadge";
import useUnsentSignings from "./useUnsentSignings";

const SIGNED_BY = {
  allAccepted: msg("All accepted, signed by {name}"),
  outstanding: msg("Work outstanding, signed by {name}"),
};

export default function SignOffsCard({ unit }) {
  const navigation = useNavigation();
  const { data: inspections = [] } = useInspections(unit.id);
  const unsent = useUnsentSignings().filter(({ unitId }) => unitId === unit.id);
  return (
    <Card flush title={t("Sign-off")}>
      {[...unsent, ...inspections].map(({ id, signedAt, signerName, outcome, ...record }) => (
        <ListRow
          key={id}
          icon="edit-3"
          title={t("Inspection on {date}", {
            date: formatInstant(signedAt, unit.timezone, "D MMM YYYY"),
          })}
          detail={t(SIGNED_BY[outcome], { name: signerName })}
          right={record.pending && <PendingBadge row={record} />}
          onPress={() => navigation.navigate("SignOff", { id })}
        />
      ))}
      <ListRow
        icon="file-text"
        title={t("Sign-off report")}
        detail={t("A PDF with before and after photos")}
        onPress={() => navigation.navigate("Report", { unitId: unit.id })}
      />
    </Card>
  );
}
