// A button that opens a unit's plan. It shows only where there is one.

import { useNavigation } from "@react-navigation/native";
import { t } from "handover-rules/language";
import { useUnitType } from "../../hooks/useUnitTypes";
import { Button } from "../shared";

export default function PlanLink({ developmentId, unitId, defects = [] }) {
  const { navigate } = useNavigation();
  const { plan } = useUnitType(developmentId, unitId);
  if (!plan && !defects.some((defect) => defect.plan)) return null;
  return (
    <Button
      compact
      variant="grey"
      icon="map"
      title={t("Floor plan")}
      onPress={() => navigate("UnitPlan", { unitId })}
    />
  );
}
