// What shows when no case is open: why there is none to decide on, and what to do next.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { EmptyState, Loading, QueryState } from "../shared";

function Finished({ triage: { query, left, skipped, seeSkipped, show }, decided }) {
  const navigation = useNavigation();
  const passed = left.filter(({ defect }) => skipped.has(defect.id));
  if (query.hasNextPage) return <QueryState query={{ ...query, data: undefined }} />;
  if (passed.length > 0) {
    return (
      <EmptyState
        icon="skip-forward"
        title={`${countOf(passed.length, "case")} skipped`}
        hint="They stay new until someone decides on them."
        action={{ title: "Go through them again", onPress: seeSkipped }}
      />
    );
  }
  if (left.length > 0) {
    return (
      <EmptyState
        icon="users"
        title="Your colleagues have the rest"
        hint={`They are triaging the units of the last ${countOf(left.length, "case")}.`}
        action={{ title: "Join them", onPress: () => show(left.at(-1).defect.id) }}
      />
    );
  }
  return (
    <EmptyState
      icon="check-circle"
      title={decided > 0 ? `${countOf(decided, "case")} triaged` : "No new cases"}
      hint="The next one shows here as soon as it is lodged."
      action={{ title: "Back to cases", onPress: () => navigation.goBack() }}
    />
  );
}

export default function TriageEnd(props) {
  const { ready, query } = props.triage;
  if (!ready) return <Loading />;
  return <QueryState query={query}>{() => <Finished {...props} />}</QueryState>;
}
