// The contractors' visits that are set for a unit. Each opens the first of its cases.

import { useNavigation } from "@react-navigation/native";
import { formatInstant } from "handover-rules/dates";
import { hasPassed, visitsOf } from "handover-rules/visits";
import { countOf } from "handover-rules/wording";
import { useNow } from "../../hooks/useToday";
import { joinDetails } from "../../utils/words";
import { Card, Chip, ListRow } from "../shared";

const listOf = (defects, field) => [...new Set(defects.map((each) => each[field]))].join(", ");

export default function UnitVisitsCard({ defects, timezone }) {
  const navigation = useNavigation();
  const now = useNow();
  const visits = visitsOf(defects);
  if (visits.length === 0) return null;

  return (
    <Card flush title="Contractor visits">
      {visits.map(({ visitAt, defects: visited }) => (
        <ListRow
          key={visitAt}
          icon="calendar"
          title={formatInstant(visitAt, timezone, "ddd D MMM, h:mm a")}
          detail={joinDetails(
            listOf(visited, "firmName"),
            countOf(visited.length, "defect"),
            listOf(visited, "room"),
          )}
          right={hasPassed({ visitAt }, now) && <Chip label="Passed" tone="warning" />}
          onPress={() => navigation.navigate("Case", { id: visited[0].id })}
        />
      ))}
    </Card>
  );
}
