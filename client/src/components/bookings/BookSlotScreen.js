// Books a slot for a unit or, given a booking, moves it. The server has the last word on places.

import { KIND_LABELS, stageProblem } from "handover-rules/bookings";
import { useEffect, useRef } from "react";
import { useMembership, useUser } from "../../context/SessionContext";
import { useTakeSlot } from "../../hooks/bookingChanges";
import { useSlots, useUnitBookings } from "../../hooks/bookingQueries";
import useForm from "../../hooks/useForm";
import useIsOnline from "../../hooks/useIsOnline";
import { spacing } from "../../services/styles/tokens";
import { appointmentTime, nextKind } from "./appointments";
import {
  Button,
  DraftNotice,
  EmptyState,
  ErrorNotice,
  QueryState,
  Screen,
  Stack,
  Text,
  useToast,
} from "../shared";
import SlotPicker from "./SlotPicker";

const NO_CHOICE = { day: null, slotId: null };

const NO_SLOTS_HINTS = {
  owner: "Your managing agent has not opened any dates yet. Check again later.",
  staff: "Add weekly slots under Setup.",
};

function BookSlot({ unit, kind, booking, navigation }) {
  const { role } = useUser();
  const toast = useToast();
  const online = useIsOnline();
  const scroller = useRef(null);
  const query = useSlots({ developmentId: unit.developmentId, kind });
  const takeSlot = useTakeSlot(unit, booking).mutateAsync;
  const form = useForm({
    draft: { name: `booking:${unit.id}:${kind}`, subject: booking?.id ?? "new" },
    initial: NO_CHOICE,
    save: ({ slotId }) => takeSlot({ id: slotId }),
    onSaved() {
      toast("Booking confirmed");
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const choice = form.values;
  const slot = query.data?.find(({ id, placesLeft }) => id === choice.slotId && placesLeft > 0);

  const footer = query.data?.length > 0 && (
    <>
      <ErrorNotice error={form.error} />
      {slot ? (
        <Text variant="label" center>
          {appointmentTime(slot, unit.timezone)}
        </Text>
      ) : null}
      <Button
        title={booking ? "Confirm new time" : "Confirm booking"}
        disabled={!slot}
        disabledReason={online ? null : "Connection needed"}
        loading={form.saving}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen scrollRef={scroller} footer={footer} onRefresh={query.refetch}>
      <Stack gap="xs">
        <Text variant="strong">{`${KIND_LABELS[kind]} for ${unit.ref}`}</Text>
        {booking ? (
          <Text variant="small" tone="muted">
            {`Booked for ${appointmentTime(booking, unit.timezone)}. That stands until the new time is confirmed.`}
          </Text>
        ) : null}
      </Stack>
      <DraftNotice form={form} />
      <QueryState query={query}>
        {(slots) =>
          slots.length === 0 ? (
            <EmptyState icon="calendar" title="No dates are open" hint={NO_SLOTS_HINTS[role]} />
          ) : (
            <SlotPicker
              unit={unit}
              slots={slots}
              currentSlotId={booking?.slotId}
              choice={choice}
              onChoose={form.edit}
              onShowTimes={({ nativeEvent }) =>
                scroller.current.scrollTo({ y: nativeEvent.layout.y - spacing.xxl })
              }
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

export default function BookSlotScreen({ route: { params = {} }, navigation }) {
  const { membership } = useMembership();
  const query = useUnitBookings(params.unitId ?? membership?.unitId);
  const { unit, bookings } = query.data ?? {};
  const booking = bookings?.find(({ id }) => id === params.bookingId);

  useEffect(() => {
    if (params.bookingId) navigation.setOptions({ title: "Reschedule" });
  }, [navigation, params.bookingId]);

  const kind = unit && nextKind(unit);
  const problem = unit && params.kind && stageProblem(params.kind, unit.handoverStatus);
  if (unit && !problem)
    return <BookSlot unit={unit} kind={kind} booking={booking} navigation={navigation} />;
  return (
    <Screen>
      <QueryState query={query}>
        {() => <EmptyState icon="calendar" title="This cannot be booked" hint={problem} />}
      </QueryState>
    </Screen>
  );
}
