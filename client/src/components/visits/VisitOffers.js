// The times that firms have offered an owner. One tap takes a time.

import { countOf } from "handover-rules/wording";
import { useState } from "react";
import useOutbox from "../../hooks/useOutbox";
import { useNow } from "../../hooks/useToday";
import useAnnouncement from "../outbox/useAnnouncement";
import { Button, Card, Notice, Stack, Text, useToast } from "../shared";
import { arrangementsOf, timeOf } from "./arrangements";
import OtherTimesModal from "./OtherTimesModal";

const roomsOf = (jobs) => [...new Set(jobs.map(({ room }) => room))].join(", ");

function Offer({ arrangement }) {
  const { jobs, lead, times, lapsed, visitAt } = arrangement;
  const { moveAll } = useOutbox();
  const announce = useAnnouncement();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const take = (time) =>
    moveAll([lead], "acceptVisit", { visitAt: time }).then(
      (entries) => announce(entries, `Visit set for ${timeOf(time, lead)}`),
      (error) => toast(error.message, { tone: "danger" }),
    );

  return (
    <Card title={lapsed ? "The offered times have passed" : "Choose a time for a visit"}>
      <Text variant="small" tone="muted">
        {`${lead.firmName} has ${countOf(jobs.length, "repair")} to do (${roomsOf(jobs)}).`}
      </Text>
      {visitAt ? (
        <Text variant="small" tone="muted">
          {`The visit on ${timeOf(visitAt, lead)} stands unless you take another time.`}
        </Text>
      ) : null}
      <Stack gap="sm">
        {times.map((time) => (
          <Button
            key={time}
            title={timeOf(time, lead)}
            label={`Take ${timeOf(time, lead)}`}
            onPress={() => take(time)}
          />
        ))}
        <Button variant="text" title="Ask for other times" onPress={() => setAsking(true)} />
      </Stack>
      {asking && <OtherTimesModal arrangement={arrangement} onDismiss={() => setAsking(false)} />}
    </Card>
  );
}

const Asked = ({ arrangement: { lead, unsent } }) => (
  <Notice icon="clock" title="You asked for other times">
    {unsent ? "Saved, waiting to send." : `${lead.firmName} has yet to offer them.`}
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
