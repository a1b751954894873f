// Fetches ahead what lodging needs, so that the wizard opens with no connection.

import { useQueries, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useMembership, useUser } from "../../context/SessionContext";
import { catalogueQuery } from "../../hooks/useCatalogue";
import useIsOnline from "../../hooks/useIsOnline";
import useSoonAfter from "../../hooks/useSoonAfter";
import { unitsQuery } from "../../hooks/useUnits";
import { typeOfUnit, unitTypesQuery } from "../../hooks/useUnitTypes";
import { prefetchPlans } from "../../services/offline/planCache";

/** An owner's own plans stay on the device, also when staff add or replace one. */
function useOwnPlansAtHand(memberships, online) {
  const units = memberships.filter(({ unitId }) => unitId);
  const plans = useQueries({
    queries: [...new Set(units.map(({ developmentId }) => developmentId))].map(unitTypesQuery),
    combine(queries) {
      const types = queries.flatMap(({ data }) => data ?? []);
      return units.map(({ unitId }) => typeOfUnit(types, unitId).plan);
    },
  });
  useSoonAfter(online && plans, () => online && Promise.allSettled([prefetchPlans(plans)]));
}

export default function useReadyToLodge() {
  const queryClient = useQueryClient();
  const { role } = useUser();
  const { membership, memberships } = useMembership();
  const online = useIsOnline();
  useOwnPlansAtHand(memberships, online);

  useEffect(() => {
    if (!online || !membership) return;
    if (role === "owner") {
      memberships.forEach((each) => queryClient.prefetchQuery(catalogueQuery(each.developmentId)));
    } else if (role === "staff") {
      queryClient.prefetchQuery(catalogueQuery(membership.developmentId));
      queryClient.prefetchQuery(unitsQuery(membership.developmentId));
      queryClient.prefetchQuery(unitTypesQuery(membership.developmentId));
    }
  }, [queryClient, role, membership, memberships, online]);
}
