// Where a defect or job is pinned. It opens the plan of its unit, where the reader has one.

import { useNavigation } from "@react-navigation/native";
import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import { Button, Card } from "../shared";
import PlanPreview from "./PlanPreview";

export default function PinCard({ defect: { id, unitId, pin, plan } }) {
  const { navigate } = useNavigation();
  const { role } = useUser();
  if (!plan) return null;

  const open = () =>
    role === "contractor" ? navigate("JobPlan", { id }) : navigate("UnitPlan", { unitId, at: id });
  const action = (role === "contractor" || Boolean(unitId)) && (
    <Button compact variant="text" icon="zoom-in" title={t("Open the plan")} onPress={open} />
  );
  return (
    <Card title={t("Where")} action={action}>
      <PlanPreview plan={plan} pin={pin} />
    </Card>
  );
}
