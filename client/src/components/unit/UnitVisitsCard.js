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

/** A job that was sent back, or came later, has no part in the visit. */
function jobsOf({ jobs, visitAt, times }) {
  const all = countOf(jobs.length, "job");
  const covered = jobs.filter((job) => job.visitAt === visitAt).length;
  return visitAt && times.length === 0 && covered < jobs.length ? `${covered} of ${all}` : all;
}

export default function UnitVisitsCard({ defects }) {
  const navigation = useNavigation();
  const arrangements = arrangementsOf(defects, useNow());
  if (arrangements.length === 0) return null;

  return (
    <Card flush title="Contractors’ visits">
      {arrangements.map((arrangement) => (
        <ListRow
          key={arrangement.lead.id}
          icon={arrangement.visitAt ? "calendar" : "tool"}
          title={arrangement.lead.firmName ?? "A contractor"}
          detail={joinDetails(standingOf(arrangement), jobsOf(arrangement))}
          onPress={() => navigation.navigate("Case", { id: arrangement.lead.id })}
        />
      ))}
    </Card>
  );
}
