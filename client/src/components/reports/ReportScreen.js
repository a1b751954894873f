// Makes the sign-off report for a unit or, for staff, for common property.

import { useMembership, useUser } from "../../context/SessionContext";
import { useUnitBookings } from "../../hooks/bookingQueries";
import useReport from "./useReport";
import useUnits from "../../hooks/useUnits";
import { PRINT_LABEL } from "../../services/device/print";
import inDevelopment from "../setup/inDevelopment";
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
      <Button
        icon="file-text"
        title={PRINT_LABEL}
        disabled={isPending}
        loading={isPending && !progress}
        onPress={mutate}
      />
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

function StaffReport({ site, route, navigation }) {
  const unitId = route.params?.unitId;
  const { data: units = [] } = useUnits(site.developmentId);
  return (
    <Screen>
      <Select
        label="Report on"
        clearLabel={COMMON}
        options={units.map(({ id, ref }) => ({ value: id, label: ref }))}
        value={unitId}
        onChange={(id) => navigation.setParams({ unitId: id ?? undefined })}
      />
      {unitId ? (
        <UnitReport key={unitId} unitId={unitId} />
      ) : (
        <ReportCard site={site} subject={COMMON} />
      )}
    </Screen>
  );
}

const StaffReportInDevelopment = inDevelopment(StaffReport);

export default function ReportScreen(props) {
  const { role } = useUser();
  const { membership } = useMembership();
  if (role === "staff") return <StaffReportInDevelopment {...props} />;
  return (
    <Screen>
      <UnitReport unitId={props.route.params?.unitId ?? membership?.unitId} />
    </Screen>
  );
}
