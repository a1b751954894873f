// The holidays still to come, and the form by which staff add one of their own.

import { formatDay } from "handover-rules/dates";
import { LIMITS } from "handover-rules/limits";
import { useAddHoliday, useRemoveHoliday } from "../../hooks/bookingChanges";
import useForm from "../../hooks/useForm";
import useHolidays from "../../hooks/useHolidays";
import useToday from "../../hooks/useToday";
import inDevelopment from "../setup/inDevelopment";
import DateField from "../calendar/DateField";
import {
  Button,
  Card,
  DraftNotice,
  EmptyState,
  ErrorNotice,
  IconButton,
  ListRow,
  QueryState,
  Screen,
  Text,
  TextField,
  useConfirm,
  useToast,
} from "../shared";
import IncompleteYearNotice from "./IncompleteYearNotice";

const BLANK = { date: null, name: "" };

function AddHolidayCard({ developmentId, timezone, today }) {
  const toast = useToast();
  const add = useAddHoliday().mutateAsync;
  const form = useForm({
    draft: { name: `holiday:${developmentId}`, title: "New holiday" },
    initial: BLANK,
    check: ({ date, name }) => ({
      date: date ? null : "Choose the date.",
      name: name.trim() ? null : "Give it a name, such as Polling Day.",
    }),
    save: (holiday) => add({ developmentId, ...holiday }),
    onSaved: () => toast("Holiday added"),
  });

  return (
    <Card title="Add a holiday">
      <Text variant="small" tone="muted">
        Nobody can book that day. Bookings already on it are flagged for you to move, and their
        owners are told.
      </Text>
      <DraftNotice form={form} />
      <DateField
        label="Date"
        {...form.choice("date")}
        developmentId={developmentId}
        timezone={timezone}
        minDay={today}
      />
      <TextField label="Name" maxLength={LIMITS.labelLength} {...form.text("name")} />
      <ErrorNotice error={form.error} />
      <Button
        title="Add holiday"
        disabled={!form.edited}
        loading={form.saving}
        onPress={form.submit}
      />
    </Card>
  );
}

function HolidayList({ holidays }) {
  const toast = useToast();
  const [confirm, confirmDialog] = useConfirm();
  const remove = useRemoveHoliday(() => toast("Holiday removed"));

  async function ask({ id, name, date }) {
    const message = `Slots on ${formatDay(date)} will open again.`;
    if (
      await confirm({ title: `Remove ${name}?`, message, confirmTitle: "Remove", danger: true })
    ) {
      remove.mutate(id);
    }
  }

  if (holidays.length === 0)
    return <EmptyState icon="sun" title="No holidays to come" hint="Add them above." />;
  return (
    <>
      <ErrorNotice error={remove.error} />
      <Card flush title="Holidays to come">
        {holidays.map((holiday) => (
          <ListRow
            key={holiday.id}
            title={holiday.name}
            detail={
              formatDay(holiday.date, "ddd D MMM YYYY") +
              (holiday.bundled ? "" : " · Added by staff")
            }
            right={
              !holiday.bundled && (
                <IconButton
                  icon="trash-2"
                  label={`Remove ${holiday.name}`}
                  onPress={() => ask(holiday)}
                />
              )
            }
          />
        ))}
      </Card>
      {confirmDialog}
    </>
  );
}

function HolidaysScreen({ site: { developmentId, timezone } }) {
  const today = useToday(timezone);
  const query = useHolidays(developmentId);
  return (
    <Screen onRefresh={query.refetch}>
      <IncompleteYearNotice developmentId={developmentId} />
      <AddHolidayCard developmentId={developmentId} timezone={timezone} today={today} />
      <QueryState query={query}>
        {(holidays) => <HolidayList holidays={holidays.filter(({ date }) => date >= today)} />}
      </QueryState>
    </Screen>
  );
}

export default inDevelopment(HolidaysScreen);
