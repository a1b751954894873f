// A contractor offers the owner up to three times, for all of the firm's jobs in a unit.

import { instantAt } from "handover-rules/dates";
import { msg, plural, t } from "handover-rules/language";
import { isAhead, MOST_TIMES } from "handover-rules/visitOffers";
import { StyleSheet } from "react-native";
import { useUser } from "../../context/SessionContext";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import useToday from "../../hooks/useToday";
import DateField from "../calendar/DateField";
import caseDraft from "../caseParts/caseDraft";
import useAnnouncement from "../outbox/useAnnouncement";
import { Button, Checkbox, FormDialog, Row, Stack, Text, TimeField } from "../shared";
import { timeOf, wantedOf } from "./arrangements";

function problemOf({ day, time }, timezone) {
  if (!day) return t("Choose a day.");
  return isAhead(instantAt(day, time, timezone), Date.now()) ? null : t("That time has passed.");
}

function TimeRow({ number, row, error, onChange, onRemove, ...calendar }) {
  return (
    <Stack gap="xs">
      <Row wrap top>
        <DateField
          label={t("Day {number}", { number })}
          value={row.day}
          error={error}
          onChange={(day) => onChange({ ...row, day })}
          style={styles.day}
          {...calendar}
        />
        <TimeField
          label={t("Time {number}", { number })}
          value={row.time}
          onChange={(time) => onChange({ ...row, time })}
          style={styles.time}
        />
      </Row>
      {onRemove && (
        <Button
          compact
          variant="text"
          title={t("Remove")}
          label={t("Remove time {number}", { number })}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </Stack>
  );
}

export default function OfferModal({ arrangement: { jobs, lead, visitAt, wanted }, onDismiss }) {
  const { timezone, firmId } = lead;
  const site = useUser().memberships.find((each) => each.firmId === firmId);
  const today = useToday(timezone);
  const { moveAll } = useOutbox();
  const announce = useAnnouncement();
  const form = useForm({
    draft: caseDraft("offerVisit", lead, msg("Offer times")),
    initial: { rows: [{ day: null, time: "10:00" }], callOff: false },
    check: ({ rows }) => ({ rows: rows.map((row) => problemOf(row, timezone)) }),
    save({ rows, callOff }) {
      const times = rows.map(({ day, time }) => instantAt(day, time, timezone).toISOString());
      return moveAll([lead], "offerVisit", { times, callOff: Boolean(visitAt) && callOff });
    },
    onSaved(entries) {
      announce(entries, t("Times offered to the owner"));
      onDismiss();
    },
  });
  const { rows } = form.values;
  const setRows = (changed) => form.edit({ rows: changed });

  return (
    <FormDialog
      form={form}
      title={t("Offer times")}
      action={t("Send to the owner")}
      extra={<Button variant="text" title={t("Cancel")} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Text tone="muted">
        {plural(
          jobs.length,
          "The owner takes one time, for your job at {unit}.",
          "The owner takes one time, for your firm's {count} jobs at {unit}.",
          { unit: lead.unitRef },
        )}
      </Text>
      {wanted?.length > 0 && (
        <Text>{t("The owner can be home: {times}.", { times: wantedOf(wanted) })}</Text>
      )}
      {rows.map((row, index) => (
        <TimeRow
          key={index}
          number={index + 1}
          row={row}
          error={form.errors.rows?.[index]}
          developmentId={site?.developmentId}
          timezone={timezone}
          minDay={today}
          openOn={rows[index - 1]?.day ?? undefined}
          onChange={(changed) => setRows(rows.map((each) => (each === row ? changed : each)))}
          onRemove={index > 0 && (() => setRows(rows.filter((each) => each !== row)))}
        />
      ))}
      {rows.length < MOST_TIMES && (
        <Button
          variant="grey"
          icon="plus"
          title={t("Add another time")}
          onPress={() => setRows([...rows, { ...rows.at(-1), day: null }])}
        />
      )}
      {visitAt ? (
        <Checkbox
          label={t("Call off the visit on {time}", { time: timeOf(visitAt, lead) })}
          {...form.tick("callOff")}
        />
      ) : null}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 3, flexBasis: 170 },
  time: { flexGrow: 2, flexBasis: 120 },
  remove: { alignSelf: "flex-end" },
});
