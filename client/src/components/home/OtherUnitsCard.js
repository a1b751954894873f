// The owner's other units, each with what it needs. A tap switches to it.

import { t } from "handover-rules/language";
import { useMembership } from "../../context/SessionContext";
import useUnitOverview from "../defects/useUnitOverview";
import { joinDetails } from "../../utils/words";
import { Card, ListRow } from "../shared";

function UnitRow({ membership, onPress }) {
  const { query, counts } = useUnitOverview(membership);
  const detail = joinDetails(
    membership.developmentName,
    query.data && t("{count} open", { count: counts.open }),
    counts.toConfirm > 0 && t("{count} to confirm", { count: counts.toConfirm }),
    counts.overdue > 0 && t("{count} overdue", { count: counts.overdue }),
  );
  return <ListRow icon="home" title={membership.unitRef} detail={detail} onPress={onPress} />;
}

export default function OtherUnitsCard() {
  const { membership, memberships, select } = useMembership();
  const others = memberships.filter(({ id }) => id !== membership.id);
  if (others.length === 0) return null;
  return (
    <Card flush title={others.length > 1 ? t("Your other units") : t("Your other unit")}>
      {others.map((other) => (
        <UnitRow key={other.id} membership={other} onPress={() => select(other.id)} />
      ))}
    </Card>
  );
}
