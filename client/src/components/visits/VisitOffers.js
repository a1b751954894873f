// The times that firms have offered an owner. One tap takes a time.

import { plural, t, term } from "handover-rules/language";
import { useState } from "react";
import useOutbox from "../../hooks/useOutbox";
import { useNow } from "../../hooks/useToday";
import useAnnouncement from "../outbox/useAnnouncement";
import { Button, Card, Notice, Stack, Text, useToast } from "../shared";
import { arrangementsOf, timeOf } from "./arrangements";
import OtherTimesModal from "./OtherTimesModal";

const roomsOf = (jobs) => [...new Set(jobs.map(({ room }) => term(room)))].join(", ");

function Offer({ arrangement }) {
  const { jobs, lead, times, lapsed, visitAt } = arrangement;
  const { moveAll } = useOutbox();
  const announce = useAnnouncement();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const take = (time) =>
    moveAll([lead], "acceptVisit", { visitAt: time }).then(
      (entries) => announce(entries, t("Visit set for {time}", { time: timeOf(time, lead) })),
      (error) => toast(error.message, { tone: "danger" }),
    );

  return (
    <Card title={lapsed ? t("The offered times have passed") : t("Choose a time for a visit")}>
      <Text variant="small" tone="muted">
        {plural(
          jobs.length,
          "{firm} has {count} repair to do ({rooms}).",
          "{firm} has {count} repairs to do ({rooms}).",
          { firm: lead.firmName, rooms: roomsOf(jobs) },
        )}
      </Text>
      {visitAt ? (
        <Text variant="small" tone="muted">
          {t("The visit on {time} stands unless you take another time.", {
            time: timeOf(visitAt, lead),
          })}
        </Text>
      ) : null}
      <Stack gap="sm">
        {times.map((time) => (
          <Button
            key={time}
            title={timeOf(time, lead)}
            label={t("Take {time}", { time: timeOf(time, lead) })}
            onPress={() => take(time)}
          />
        ))}
        <Button variant="text" title={t("Ask for other times")} onPress={() => setAsking(true)} />
      </Stack>
      {asking && <OtherTimesModal arrangement={arrangement} onDismiss={() => setAsking(false)} />}
    </Card>
  );
}

const Asked = ({ arrangement: { lead, unsent } }) => (
  <Notice icon="clock" title={t("You asked for other times")}>
    {unsent
      ? t("Saved, waiting to send.")
      : t("{firm} has yet to offer them.", { firm: lead.firmName })}
  </Notice>
);

/** `defects` are a unit's. With a `firmId`, only that firm's times are shown. */
export default function VisitOffers({ defects, firmId }) {
  const now = useNow();
  return arrangementsOf(defects, now)
    .filter(({ lead }) => !firmId || lead.firmId === firmId)
    .map((arrangement) => {
      const { lead, times, lapsed, wanted, visitAt } = arrangement;
      if (times.length > 0 || (lapsed && !visitAt)) {
        return <Offer key={lead.firmId} arrangement={arrangement} />;
      }
      return wanted ? <Asked key={lead.firmId} arrangement={arrangement} /> : null;
    });
}
