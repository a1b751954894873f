// The weekly slots that a development offers, for each kind of appointment.

import { KIND_LABELS } from "handover-rules/bookings";
import { formatDay } from "handover-rules/dates";
import { DAYS_AHEAD, WEEKDAYS } from "handover-rules/slots";
import { countOf } from "handover-rules/wording";
import { useState } from "react";
import { useTemplates } from "../../hooks/bookingQueries";
import { timeRange } from "./appointments";
import { optionsOf } from "../../utils/options";
import inDevelopment from "../setup/inDevelopment";
import { Button, Card, EmptyState, FilterPills, ListRow, PagedList, Screen, Text } from "../shared";
import SlotTemplateModal from "./SlotTemplateModal";

const KINDS = optionsOf(KIND_LABELS);

const timesOf = ({ start, end }) =>
  timeRange({ startsAt: `2000-01-01T${start}Z`, endsAt: `2000-01-01T${end}Z` }, "UTC");

const detailOf = ({ capacity, firstDate, lastDate }) =>
  [
    countOf(capacity, "place"),
    firstDate && `from ${formatDay(firstDate)}`,
    lastDate && `until ${formatDay(lastDate)}`,
  ]
    .filter(Boolean)
    .join(", ");

const byWeekday = (templates) =>
  WEEKDAYS.map((name, index) => ({
    id: name,
    templates: templates.filter(({ weekday }) => weekday === index + 1),
  })).filter((day) => day.templates.length > 0);

function SlotTemplatesScreen({ site }) {
  const query = useTemplates(site.developmentId);
  const [kind, setKind] = useState("keyCollection");
  const [editing, setEditing] = useState(null);

  return (
    <Screen
      scroll={false}
      footer={<Button icon="plus" title="Add weekly slots" onPress={() => setEditing({})} />}
    >
      <PagedList
        query={query}
        items={byWeekday((query.data ?? []).filter((template) => template.kind === kind))}
        header={
          <>
            <FilterPills
              wrap
              label="Kind of appointment"
              options={KINDS}
              value={kind}
              onChange={setKind}
            />
            <Text variant="small" tone="muted">
              {`Each repeats weekly and can be booked up to ${DAYS_AHEAD} days ahead, except on holidays.`}
            </Text>
          </>
        }
        empty={
          <EmptyState
            icon="clock"
            title="No weekly slots yet"
            hint="Owners can book once you add days and times."
          />
        }
        renderItem={({ item: day }) => (
          <Card flush title={day.id}>
            {day.templates.map((template) => (
              <ListRow
                key={template.id}
                title={timesOf(template)}
                detail={detailOf(template)}
                onPress={() => setEditing({ template })}
              />
            ))}
          </Card>
        )}
      />
      {editing && (
        <SlotTemplateModal
          site={site}
          kind={kind}
          template={editing.template}
          onDismiss={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

export default inDevelopment(SlotTemplatesScreen);
