// A unit's two appointments, for staff, with ways to record a walk-in and run its inspection.

import { useNavigation } from "@react-navigation/native";
import { useRecordWalkIn } from "../../hooks/bookingChanges";
import { Button, ErrorNotice, useConfirm, useToast } from "../shared";
import AppointmentCard from "./AppointmentCard";
import { isLive } from "./appointments";
import { walkInQuestion } from "./bookingQuestions";
import UndoKeysButton from "./UndoKeysButton";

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

export default function UnitAppointments({ unit, bookings }) {
  const navigation = useNavigation();
  return (
    <>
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
          onPress={() => navigation.navigate("InspectionRun", { unitId: unit.id })}
        />
      </AppointmentCard>
    </>
  );
}
