// Makes the sign-off report for a unit or, for staff, for common property.

import { useMembership, useUser } from "../../context/SessionContext";
import { useUnitBookings } from "../../hooks/bookingQueries";
import useReport from "../../hooks/useReport";
import useUnits from "../../hooks/useUnits";
import { PRINT_LABEL } from "../../services/device/print";
import withDevelopment from "../bookings/withDevelopment";
import {
  Button,
  Card,
  ErrorNotice,
  Notice,
  ProgressBar,
  QueryState,
  Screen,
  Select,
  Text,
} from "../shared";

const COMMON = "Common property";

function ReportCard({ site, unitId, subject }) {
  const { mutate, isPending, progress, error, data } = useReport({ site, unitId, subject });
  return (
    <Card title={subject}>
      <Text tone="muted">
        {`Every defect that has moved past lodged, grouped by ${unitId ? "room" : "area"}, with its before and after photos and columns for sign-off and date.`}
      </Text>
      {isPending && progress ? (
        <>
          <ProgressBar label="Photos loaded" value={progress.done / progress.total} />
          <Text variant="small">{`Loading photos: ${progress.done} of ${progress.total}`}</Text>
        </>
      ) : null}
      {data?.printed === false && (
        <Notice title="Nothing to report yet">
          A defect is listed once it is assigned or closed.
        </Notice>
      )}
      <ErrorNotice error={error} />
      <Button icon="file-text" title={PRINT_LABEL} loading={isPending} onPress={mutate} />
    </Card>
  );
}

function UnitReport({ unitId }) {
  const { memberships } = useMembership();
  const query = useUnitBookings(unitId);
  return (
    <QueryState query={query}>
      {({ unit }) => (
        <ReportCard
          site={memberships.find((each) => each.developmentId === unit.developmentId)}
          unitId={unitId}
          subject={unit.ref}
        />
      )}
    </QueryState>
  );
}

function SubjectSelect({ developmentId, unitId, onChange }) {
  const { data: units = [] } = useUnits(developmentId);
  const options = units.map(({ id, ref }) => ({ value: id, label: ref }));
  return (
    <Select
      label="Report on"
      clearLabel={COMMON}
      options={options}
      value={unitId}
      onChange={onChange}
    />
  );
}

function ReportScreen({ membership, route, navigation }) {
  const isStaff = useUser().role === "staff";
  const unitId = route.params?.unitId ?? membership.unitId;
  return (
    <Screen>
      {isStaff && (
        <SubjectSelect
          developmentId={membership.developmentId}
          unitId={unitId}
          onChange={(id) => navigation.setParams({ unitId: id ?? undefined })}
        />
      )}
      {unitId ? (
        <UnitReport key={unitId} unitId={unitId} />
      ) : (
        <ReportCard site={membership} subject={COMMON} />
      )}
    </Screen>
  );
}

export default withDevelopment(ReportScreen);
