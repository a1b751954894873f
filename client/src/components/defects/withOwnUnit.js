// Gives an owner's screen the unit in view, and starts it afresh when that changes.

import { t } from "handover-rules/language";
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
          title={t("This account has no unit")}
          hint={t("Ask your managing agent for an invite to your unit.")}
        />
      </Screen>
    );
  };
}
