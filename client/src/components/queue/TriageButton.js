// Opens triage on the new cases among those that the queue's filters let through, if there are any.

import { useNavigation } from "@react-navigation/native";
import { NEW_CASES } from "handover-rules/triage";
import useWhileInView from "../../hooks/useWhileInView";
import { Button } from "../shared";
import useCaseCount from "./useCaseCount";

export default function TriageButton({
  developmentId,
  chosen: { status, waitingOn, ...narrowing },
}) {
  const navigation = useNavigation();
  const holdsNew =
    [undefined, "open", "lodged", "all"].includes(status) && (waitingOn ?? "staff") === "staff";
  const inView = useWhileInView();
  const { data: count } = useCaseCount(
    { developmentId, ...narrowing, ...NEW_CASES },
    holdsNew ? inView : { enabled: false },
  );
  if (!holdsNew || !count) return null;
  return (
    <Button
      compact
      icon="zap"
      title={`Triage ${count.toLocaleString("en-SG")} new`}
      onPress={() => navigation.navigate("Triage", narrowing)}
    />
  );
}
