// A unit's plan with all of its pinned defects, for its owner and for staff.

import { useLayoutEffect } from "react";
import { t } from "handover-rules/language";
import { useMembership } from "../../context/SessionContext";
import useUnitDefects from "../../hooks/useUnitDefects";
import { useUnitType } from "../../hooks/useUnitTypes";
import { QueryState } from "../shared";
import PlanAndList from "./PlanAndList";

export default function UnitPlanScreen({ route, navigation }) {
  const { unitId, at } = route.params;
  const { membership, memberships } = useMembership();
  const { defects, ...query } = useUnitDefects(unitId);
  const known = defects[0] ?? memberships.find((each) => each.unitId === unitId);
  const { plan } = useUnitType((known ?? membership)?.developmentId, unitId);
  const title = known?.unitRef ?? t("Floor plan");
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <QueryState query={query}>
      {() => (
        <PlanAndList
          rows={defects}
          current={plan}
          at={at}
          onOpen={(id) => navigation.push("Case", { id })}
        />
      )}
    </QueryState>
  );
}
