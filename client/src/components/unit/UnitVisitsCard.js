// Each firm at work in a unit, and where its visit stands. A row opens the case to act on.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { useNow } from "../../hooks/useToday";
import { joinDetails } from "../../utils/words";
import { Card, ListRow } from "../shared";
import { arrangementsOf, timeOf } from "../visits/arrangements";

function standingOf({ visitAt, times, wanted, lapsed, lead }) {
  if (times.length > 0) return `${countOf(times.length, "time")} offered to the owner`;
  if (visitAt) return `Visit ${timeOf(visitAt, lead)}`;
  if (wanted) return "The owner asked for other times";
  return lapsed ? "The times offered have passed" : "No visit set";
}

export default function UnitVisitsCard({ defects }) {
  const navigation = useNavigation();
  const arrangements = arrangementsOf(defects, useNow());
  if (arrangements.length === 0) return null;

  return (
    <Card flush title="Contractors’ visits">
      {arrangements.map(({ lead, jobs, ...arrangement }) => (
        <ListRow
          key={lead.id}
          icon={arrangement.visitAt ? "calendar" : "tool"}
          title={lead.firmName ?? "A contractor"}
          detail={joinDetails(standingOf({ lead, ...arrangement }), countOf(jobs.length, "job"))}
          onPress={() => navigation.navigate("Case", { id: lead.id })}
        />
      ))}
    </Card>
  );
}
