// Fetches ahead what staff need to run today's joint inspections with no signal: each unit's stage,
// its defects and their thumbnails, and in full the repairs that the owner has yet to judge.

import { useQueries, useQueryClient } from "@tanstack/react-query";
import { useMembership, useUser } from "../../context/SessionContext";
import { dayBookingsQuery, unitBookingsQuery } from "../../hooks/bookingQueries";
import useSoonAfter from "../../hooks/useSoonAfter";
import { useTodays } from "../../hooks/useToday";
import { unitDefectsQuery } from "../../hooks/useUnitDefects";
import { prefetchPhotos } from "../../services/offline/photoCache";
import { prefetchPlans } from "../../services/offline/planCache";
import { plansOf } from "../../utils/pins";

const LOOK_AGAIN_MS = 5 * 60_000;
/** Full photos are large. Later visits get theirs as earlier ones are signed. */
const REPAIRS_IN_FULL = 100;

const isToRun = ({ kind, status }) => kind === "jointInspection" && status === "booked";

/** One unit at a time, earliest visit first. A copy is read again only once it is known to be behind. */
async function fetchAhead(queryClient, bookings) {
  const read = (query) => queryClient.fetchQuery({ ...query, staleTime: Infinity });
  const defects = [];
  for (const { unitId } of bookings) {
    await read(unitBookingsQuery(unitId));
    defects.push(...(await read(unitDefectsQuery(unitId))).defects);
  }
  await prefetchPhotos(defects.flatMap(({ photos }) => photos));
  await prefetchPlans(plansOf(defects));
  const repairs = defects.filter(({ status }) => status === "done").slice(0, REPAIRS_IN_FULL);
  await prefetchPhotos(
    repairs.flatMap(({ photos }) => photos),
    { full: true },
  );
}

export default function useInspectionsAtHand() {
  const queryClient = useQueryClient();
  const { memberships } = useMembership();
  const sites = useUser().role === "staff" ? memberships : [];
  const todays = useTodays(sites.map(({ timezone }) => timezone));
  const { readAt, bookings } = useQueries({
    queries: sites.map(({ developmentId, timezone }) => ({
      ...dayBookingsQuery({ developmentId, date: todays[timezone] }),
      refetchInterval: LOOK_AGAIN_MS,
    })),
    combine: (days) => ({
      readAt: days.map((day) => day.dataUpdatedAt).join(),
      bookings: days.flatMap((day) => day.data ?? []).filter(isToRun),
    }),
  });

  useSoonAfter(readAt, () => {
    // The screens work without this, and the next read tries again.
    if (bookings.length > 0) Promise.allSettled([fetchAhead(queryClient, bookings)]);
  });
}
