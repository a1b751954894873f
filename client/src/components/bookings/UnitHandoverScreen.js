// One unit's handover, for staff: its appointments, walk-in, inspection and history.

import { HANDOVER_LABELS } from "handover-rules/bookings";
import { useRecordWalkIn } from "../../hooks/bookingChanges";
import { useUnitBookings } from "../../hooks/bookingQueries";
import useRefreshBookings from "./useRefreshBookings";
import { isLive } from "./appointments";
import SignOffsCard from "../inspections/SignOffsCard";
import UnitPeopleRow from "../privacy/UnitPeopleRow";
import {
  Button,
  Card,
  Chip,
  ErrorNotice,
  QueryState,
  Row,
  Screen,
  Text,
  useConfirm,
  useToast,
} from "../shared";
import AppointmentCard from "./AppointmentCard";
import { walkInQuestion } from "./bookingQuestions";
import HandoverHistoryCard from "./HandoverHistoryCard";
import UndoKeysButton from "./UndoKeysButton";

const STATUS_TONES = { pending: "warning", signedOff: "success" };

function WalkInButton({ unit, bookings }) {
  const toast = useToast();
  const [confirm, confirmDialog] = useConfirm();
  const walkIn = useRecordWalkIn(() => toast("Keys recorded as collected"));

  async function ask() {
    if (await confirm(walkInQuestion(unit, bookings.find(isLive))))
      walkIn.mutate({ unitId: unit.id });
  }

  return (
    <>
      <Button
        variant="grey"
        icon="key"
        title="Record a walk-in"
        loading={walkIn.isPending}
        onPress={ask}
      />
      <ErrorNotice error={walkIn.error} />
      {confirmDialog}
    </>
  );
}

export default function UnitHandoverScreen({ route, navigation }) {
  const { unitId } = route.params;
  const query = useUnitBookings(unitId);
  const refresh = useRefreshBookings();
  return (
    <Screen onRefresh={refresh}>
      <QueryState query={query}>
        {({ unit, bookings }) => (
          <>
            <Row between wrap>
              <Text variant="title">{unit.ref}</Text>
              <Chip
                label={HANDOVER_LABELS[unit.handoverStatus]}
                tone={STATUS_TONES[unit.handoverStatus] ?? "primary"}
              />
            </Row>
            <AppointmentCard
              kind="keyCollection"
              unit={unit}
              bookings={bookings}
              otherwise={<UndoKeysButton unit={unit} bookings={bookings} />}
            >
              <WalkInButton unit={unit} bookings={bookings} />
            </AppointmentCard>
            <AppointmentCard kind="jointInspection" unit={unit} bookings={bookings}>
              <Button
                variant="grey"
                icon="clipboard"
                title="Run joint inspection"
                onPress={() => navigation.navigate("InspectionRun", { unitId })}
              />
            </AppointmentCard>
            <SignOffsCard unit={unit} />
            <Card flush>
              <UnitPeopleRow unitId={unit.id} />
            </Card>
            <HandoverHistoryCard unit={unit} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
