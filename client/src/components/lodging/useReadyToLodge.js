// Fetches ahead what lodging needs, so that the wizard opens with no connection.

import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useMembership, useUser } from "../../context/SessionContext";
import { catalogueQuery } from "../../hooks/useCatalogue";
import useIsOnline from "../../hooks/useIsOnline";
import { unitsQuery } from "../../hooks/useUnits";

export default function useReadyToLodge() {
  const queryClient = useQueryClient();
  const { role } = useUser();
  const { membership, memberships } = useMembership();
  const online = useIsOnline();

  useEffect(() => {
    if (!online || !membership) return;
    if (role === "owner") {
      memberships.forEach((each) => queryClient.prefetchQuery(catalogueQuery(each.developmentId)));
    } else if (role === "staff") {
      queryClient.prefetchQuery(catalogueQuery(membership.developmentId));
      queryClient.prefetchQuery(unitsQuery(membership.developmentId));
    }
  }, [queryClient, role, membership, memberships, online]);
}
