// Gives an owner's screen the unit in view, and starts it afresh when that changes.

import { useMembership } from "../../context/SessionContext";
import { EmptyState, Screen } from "../shared";

export default function withOwnUnit(UnitScreen) {
  return function InUnit(props) {
    const { membership } = useMembership();
    if (membership) return <UnitScreen key={membership.id} membership={membership} {...props} />;
    return (
      <Screen>
        <EmptyState
          icon="home"
          title="This account has no unit"
          hint="Ask your managing agent for an invite to your unit."
        />
      </Screen>
    );
  };
}
