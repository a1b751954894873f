// The holidays still to come, and the form by which staff add one of their own.

import { formatDay } from "handover-rules/dates";
import { LIMITS } from "handover-rules/limits";
import { useState } from "react";
import { useAddHoliday, useRemoveHoliday } from "../../hooks/bookingChanges";
import useDraft from "../../hooks/useDraft";
import useHolidays from "../../hooks/useHolidays";
import useToday from "../../hooks/useToday";
import inDevelopment from "../setup/inDevelopment";
import DateField from "../calendar/DateField";
import {
  Button,
  Card,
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
  const { draft, setDraft, clearDraft } = useDraft(`holiday:${developmentId}`, BLANK);
  const [tried, setTried] = useState(false);
  const add = useAddHoliday(() => {
    toast("Holiday added");
    setTried(false);
    clearDraft();
  });

  function submit() {
    setTried(true);
    if (draft.date && draft.name.trim()) add.mutate({ developmentId, ...draft });
  }

  return (
    <Card title="Add a holiday">
      <Text variant="small" tone="muted">
        Nobody can book that day. Bookings already on it are flagged for you to move.
      </Text>
      <DateField
        label="Date"
        value={draft.date}
        onChange={(date) => setDraft({ ...draft, date })}
        error={tried && !draft.date ? "Choose the date." : null}
        developmentId={developmentId}
        timezone={timezone}
        minDay={today}
      />
      <TextField
        label="Name"
        value={draft.name}
        onChangeText={(name) => setDraft({ ...draft, name })}
        maxLength={LIMITS.labelLength}
        error={tried && !draft.name.trim() ? "Give it a name, such as Polling Day." : null}
      />
      <ErrorNotice error={add.error} />
      <Button title="Add holiday" loading={add.isPending} onPress={submit} />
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
