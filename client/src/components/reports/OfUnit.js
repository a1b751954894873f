// Finds a unit and its reader's place in that development, for a document about the unit.

import { useMembership } from "../../context/SessionContext";
import { useUnitBookings } from "../../hooks/bookingQueries";
import { QueryState } from "../shared";

/** `children` is given `{ site, unitId, subject }`. */
export default function OfUnit({ unitId, children }) {
  const { memberships } = useMembership();
  const query = useUnitBookings(unitId);
  const siteOf = (unit) => memberships.find((each) => each.developmentId === unit.developmentId);
  return (
    <QueryState query={query}>
      {({ unit }) => children({ site: siteOf(unit), unitId, subject: unit.ref })}
    </QueryState>
  );
}
