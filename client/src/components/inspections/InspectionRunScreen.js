// A joint inspection on site: staff mark each defect, and then the owner signs.

import { HOLDS_A_PLACE, stageProblem } from "handover-rules/bookings";
import { useEffect, useState } from "react";
import { useUnitBookings } from "../../hooks/bookingQueries";
import useInspectionRun from "./useInspectionRun";
import useUnitDefects from "../../hooks/useUnitDefects";
import { EmptyState, Loading, QueryState, Screen, hasShowableData } from "../shared";
import MarkStep from "./MarkStep";
import SignedDraftStep from "./SignedDraftStep";
import SignStep from "./SignStep";
import useUnsentSignings from "./useUnsentSignings";

const isVisit = ({ kind, status }) => kind === "jointInspection" && HOLDS_A_PLACE.includes(status);

function Run({ unit, bookings, bookingId, query, navigation }) {
  const [subject] = useState(bookingId ?? bookings.findLast(isVisit)?.id ?? "unbooked");
  const run = useInspectionRun({ unit, bookingId, subject, query });
  // One that is signed and waiting has yet to change the defects, so a second must wait for it.
  const [waiting] = useState(
    useUnsentSignings().find(({ unitId, refused }) => unitId === unit.id && !refused),
  );
  const signedId = run.signedId ?? waiting?.id;

  useEffect(() => {
    if (signedId) navigation.replace("SignOff", { id: signedId });
  }, [signedId, navigation]);

  if (signedId) return <Loading />;
  if (run.signedDraft) return <SignedDraftStep unit={unit} run={run} />;
  return run.toSign ? (
    <SignStep unit={unit} run={run} />
  ) : (
    <MarkStep unit={unit} run={run} query={query} />
  );
}

export default function InspectionRunScreen({ route, navigation }) {
  const { unitId, bookingId } = route.params;
  const unitQuery = useUnitBookings(unitId);
  const defectsQuery = useUnitDefects(unitId);
  const unit = unitQuery.data?.unit;
  const waiting = [unitQuery, defectsQuery].find((query) => !hasShowableData(query));
  const problem = !waiting && stageProblem("jointInspection", unit.handoverStatus);

  if (waiting || problem) {
    return (
      <Screen>
        {waiting ? (
          <QueryState query={waiting} />
        ) : (
          <EmptyState icon="key" title="Keys not collected" hint={problem} />
        )}
      </Screen>
    );
  }
  return (
    <Run {...unitQuery.data} bookingId={bookingId} query={defectsQuery} navigation={navigation} />
  );
}
