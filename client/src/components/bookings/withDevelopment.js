// Gives a staff screen the development in view, and starts it afresh when that changes.

import { useMembership } from "../../context/SessionContext";
import { EmptyState, Screen } from "../shared";

export default function withDevelopment(DevelopmentScreen) {
  return function InDevelopment(props) {
    const { membership } = useMembership();
    if (membership)
      return <DevelopmentScreen key={membership.id} membership={membership} {...props} />;
    return (
      <Screen>
        <EmptyState icon="map" title="No development yet" hint="Create one under Setup first." />
      </Screen>
    );
  };
}
