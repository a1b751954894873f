// A joint inspection on site: staff mark each defect, and then the owner signs.

import { stageProblem } from "handover-rules/bookings";
import { useEffect } from "react";
import { useUnitBookings } from "../../hooks/bookingQueries";
import useInspectionRun from "./useInspectionRun";
import useUnitDefects from "../../hooks/useUnitDefects";
import { EmptyState, Loading, QueryState, Screen, hasShowableData } from "../shared";
import MarkStep from "./MarkStep";
import SignStep from "./SignStep";

function Run({ unit, bookingId, query, navigation }) {
  const run = useInspectionRun({ unitId: unit.id, bookingId, defects: query.data.defects });
  const { signedId, clearDraft } = run;

  useEffect(() => {
    if (!signedId) return;
    navigation.replace("SignOff", { id: signedId });
    clearDraft();
  }, [signedId, navigation, clearDraft]);

  if (!run.ready || signedId) return <Loading />;
  return run.signing ? (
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
  return <Run unit={unit} bookingId={bookingId} query={defectsQuery} navigation={navigation} />;
}
