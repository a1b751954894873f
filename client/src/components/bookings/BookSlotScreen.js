// Books a slot for a unit or, given a booking, moves it. The server has the last word on places.

import { MOVE_REASON_LABELS, finalWarning, stageProblem } from "handover-rules/bookings";
import { useEffect, useRef } from "react";
import { msg, t } from "handover-rules/language";
import { useMembership, useUser } from "../../context/SessionContext";
import { mayHaveGoneThrough } from "../../hooks/bookingChanges";
import { useSlots, useUnitBookings } from "../../hooks/bookingQueries";
import useIsOnline from "../../hooks/useIsOnline";
import { spacing } from "../../services/styles/tokens";
import { appointmentName, appointmentTime, isLive, nextKind } from "./appointments";
import {
  Button,
  Card,
  DraftNotice,
  EmptyState,
  ErrorNotice,
  FilterPills,
  Notice,
  QueryState,
  Screen,
  Stack,
  Text,
  useToast,
} from "../shared";
import SlotPicker from "./SlotPicker";
import useSlotForm from "./useSlotForm";

const REASONS = Object.entries(MOVE_REASON_LABELS).map(([value, label]) => ({ value, label }));

const NO_SLOTS_HINTS = {
  owner: msg("Your managing agent has not opened any dates yet. Check again later."),
  staff: "Add weekly slots under Setup.",
};

function BookSlot({ unit, kind, booking, movingId, navigation }) {
  const { role } = useUser();
  const toast = useToast();
  const online = useIsOnline();
  const scroller = useRef(null);
  const query = useSlots({ developmentId: unit.developmentId, kind });
  const form = useSlotForm({
    unit,
    kind,
    slots: query.data,
    booking,
    movingId,
    onBooked() {
      toast(t("Booking confirmed"));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const moving = movingId && booking;
  const choice = form.values;
  // A try that went through unanswered may itself have taken the last place.
  const slot = query.data?.find(
    ({ id, placesLeft }) => id === choice.slotId && (placesLeft > 0 || form.unsure),
  );
  const final = slot && role === "owner" && finalWarning(slot.startsAt, unit.rescheduleCutoffHours);

  const footer = query.data?.length > 0 && (
    <>
      {form.unsure && (
        <Notice tone="warning" icon="wifi-off" title={t("No answer came")}>
          {t("It may have gone through. Confirm again to find out: nothing is booked twice.")}
        </Notice>
      )}
      {form.error && !mayHaveGoneThrough(form.error) && <ErrorNotice error={form.error} />}
      {final ? (
        <Notice tone="warning" icon="clock">
          {final}
        </Notice>
      ) : null}
      {slot ? (
        <Text variant="label" center>
          {appointmentTime(slot, unit.timezone)}
        </Text>
      ) : null}
      <Button
        title={moving ? t("Confirm new time") : t("Confirm booking")}
        disabled={!slot}
        disabledReason={online ? null : t("Connection needed")}
        loading={form.saving}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen scrollRef={scroller} footer={footer} onRefresh={query.refetch}>
      <Stack gap="xs">
        <Text variant="strong">{appointmentName(kind, unit.ref)}</Text>
        {moving && !form.unsure ? (
          <Text variant="small" tone="muted">
            {t("Booked for {time}. That stands until the new time is confirmed.", {
              time: appointmentTime(booking, unit.timezone),
            })}
          </Text>
        ) : null}
      </Stack>
      <DraftNotice form={form} />
      <QueryState query={query}>
        {(slots) =>
          slots.length === 0 ? (
            <EmptyState
              icon="calendar"
              title={t("No dates are open")}
              hint={t(NO_SLOTS_HINTS[role])}
            />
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
      {role === "staff" && moving && slot && !booking.holidayName ? (
        <Card title="Why is it moving?">
          <Text variant="small" tone="muted">
            Optional. The owners read this with the old and new times.
          </Text>
          <FilterPills wrap label="Reason" options={REASONS} {...form.choice("reason")} />
        </Card>
      ) : null}
    </Screen>
  );
}

export default function BookSlotScreen({ route: { params = {} }, navigation }) {
  const { membership } = useMembership();
  const query = useUnitBookings(params.unitId ?? membership?.unitId);
  const { unit, bookings } = query.data ?? {};

  useEffect(() => {
    if (params.bookingId) navigation.setOptions({ title: t("Reschedule") });
  }, [navigation, params.bookingId]);

  const kind = unit && nextKind(unit);
  const booking = bookings?.find((each) => each.kind === kind && isLive(each));
  const problem = unit && params.kind && stageProblem(params.kind, unit.handoverStatus);
  if (unit && !problem)
    return (
      <BookSlot
        unit={unit}
        kind={kind}
        booking={booking}
        movingId={params.bookingId}
        navigation={navigation}
      />
    );
  return (
    <Screen>
      <QueryState query={query}>
        {() => <EmptyState icon="calendar" title={t("This cannot be booked")} hint={problem} />}
      </QueryState>
    </Screen>
  );
}
