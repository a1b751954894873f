// All that staff need about one unit: its people, appointments, visits, defects and record.

import { HANDOVER_LABELS } from "handover-rules/bookings";
import { useQueryClient } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { useMembership } from "../../context/SessionContext";
import { useUnitBookings } from "../../hooks/bookingQueries";
import useWide from "../../hooks/useWide";
import HandoverHistoryCard from "../bookings/HandoverHistoryCard";
import UnitAppointments from "../bookings/UnitAppointments";
import useUnitOverview from "../defects/useUnitOverview";
import SignOffsCard from "../inspections/SignOffsCard";
import { Button, Chip, QueryState, Row, Screen, Stack, Text } from "../shared";
import OwnerContactCard from "../visits/OwnerContactCard";
import UnitAccessCard from "../visits/UnitAccessCard";
import UnitDefectsCard from "./UnitDefectsCard";
import UnitSettingsCard from "./UnitSettingsCard";
import UnitVisitsCard from "./UnitVisitsCard";

const STATUS_TONES = { pending: "warning", signedOff: "success" };

function Heading({ unit, navigation }) {
  return (
    <Row between wrap gap="md">
      <Row wrap gap="md" style={styles.shrink}>
        <Text variant="title">{unit.ref}</Text>
        <Chip
          label={HANDOVER_LABELS[unit.handoverStatus]}
          tone={STATUS_TONES[unit.handoverStatus] ?? "primary"}
          style={styles.chip}
        />
      </Row>
      <Button
        compact
        variant="grey"
        icon="printer"
        title="Print history"
        onPress={() => navigation.navigate("UnitHistory", { unitId: unit.id })}
      />
    </Row>
  );
}

function Unit({ unit, bookings, site, wide }) {
  const overview = useUnitOverview({ unitId: unit.id, timezone: unit.timezone });
  const appointments = <UnitAppointments unit={unit} bookings={bookings} />;
  const work = (
    <>
      <UnitDefectsCard unit={unit} site={site} {...overview} />
      <UnitVisitsCard defects={overview.defects} />
    </>
  );
  const people = (
    <>
      <OwnerContactCard unitId={unit.id} />
      <UnitAccessCard unitId={unit.id} />
      <UnitSettingsCard unitId={unit.id} site={site} />
    </>
  );
  const record = (
    <>
      <SignOffsCard unit={unit} />
      <HandoverHistoryCard unit={unit} />
    </>
  );

  if (!wide) {
    return (
      <>
        {appointments}
        {work}
        {people}
        {record}
      </>
    );
  }
  return (
    <Row top gap="lg">
      <Stack gap="lg" style={styles.main}>
        {work}
        {appointments}
      </Stack>
      <Stack gap="lg" style={styles.side}>
        {people}
        {record}
      </Stack>
    </Row>
  );
}

export default function UnitScreen({ route, navigation }) {
  const query = useUnitBookings(route.params.unitId);
  const { memberships } = useMembership();
  const queryClient = useQueryClient();
  const wide = useWide();
  const siteOf = (unit) => memberships.find((each) => each.developmentId === unit.developmentId);
  return (
    <Screen wide={wide} onRefresh={() => queryClient.invalidateQueries()}>
      <QueryState query={query}>
        {({ unit, bookings }) =>
          siteOf(unit) && (
            <>
              <Heading unit={unit} navigation={navigation} />
              <Unit key={unit.id} unit={unit} bookings={bookings} site={siteOf(unit)} wide={wide} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  chip: { alignSelf: "center" },
  main: { flex: 3 },
  side: { flex: 2 },
});
