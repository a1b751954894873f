// Lets staff reach a unit's owners outside the app, and shows whether the app reaches them.

import { useQuery } from "@tanstack/react-query";
import { formatAge } from "handover-rules/dates";
import { Linking, Platform } from "react-native";
import { api } from "../../services/api/http";
import { shareLink } from "../../services/device/shareLink";
import { joinDetails } from "../../utils/words";
import { Button, Card, QueryState, Row, Stack, Text, useToast } from "../shared";

const MAILING = {
  noServer: "This server sends no email, so they hear only when they open the app.",
  turnedOff: "They have turned email notices off.",
  delayed: "An email notice to them is delayed.",
  failed: "The last email notice was refused: the address may be wrong.",
};

const NOT_OPENED = "This device could not open that.";

function Owner({ owner: { displayName, phone, email, lastSeenAt, mailing }, subject }) {
  const toast = useToast();
  const open = (url) => Linking.openURL(url).catch(() => toast(NOT_OPENED, { tone: "danger" }));
  const address = email.split("@").map(encodeURIComponent).join("@");
  return (
    <Stack gap="sm">
      <Stack gap="xs">
        <Text variant="strong">{displayName}</Text>
        <Text selectable variant="small">
          {joinDetails(phone ?? "No phone number", email)}
        </Text>
        <Text variant="small" tone="muted">
          {lastSeenAt ? `Last opened the app ${formatAge(lastSeenAt)}.` : "Has not opened the app."}
        </Text>
        {MAILING[mailing] ? (
          <Text variant="small" tone="muted">
            {MAILING[mailing]}
          </Text>
        ) : null}
      </Stack>
      <Row wrap>
        {phone ? (
          <Button
            compact
            variant="grey"
            icon="phone"
            title="Call"
            label={`Call ${displayName}`}
            onPress={() => open(`tel:${phone.replace(/[^\d+]/g, "")}`)}
          />
        ) : null}
        <Button
          compact
          variant="grey"
          icon="mail"
          title="Email"
          label={`Email ${displayName}`}
          onPress={() => open(`mailto:${address}?subject=${encodeURIComponent(subject)}`)}
        />
      </Row>
    </Stack>
  );
}

function ReminderButton({ reminder }) {
  const toast = useToast();
  const share = () =>
    shareLink(reminder).then(
      (outcome) => outcome === "copied" && toast("Reminder copied. Paste it into a chat."),
      () => toast("The reminder could not be shared.", { tone: "danger" }),
    );
  const title = Platform.OS === "web" ? "Copy a reminder" : "Share a reminder";
  return <Button compact variant="grey" icon="share" title={title} onPress={share} />;
}

/** With a `defect`, an email's subject names its case. */
export default function OwnerContactCard({ unitId, defect }) {
  const query = useQuery({
    queryKey: ["unitOwners", unitId],
    queryFn: ({ signal }) => api.get(`/units/${unitId}/owners`, { signal }),
    // No change is announced when an owner opens the app.
    staleTime: 0,
    meta: { follows: ["member", "defect", "booking"] },
  });
  const subject = defect ? `Case ${defect.caseNumber} at ${defect.unitRef}` : "Your unit";
  return (
    <Card title={query.data?.owners.length > 1 ? "Owners" : "Owner"}>
      <QueryState query={query}>
        {({ owners, reminder }) =>
          owners.length > 0 ? (
            <>
              {owners.map((owner) => (
                <Owner key={owner.id} owner={owner} subject={subject} />
              ))}
              <ReminderButton reminder={reminder} />
            </>
          ) : (
            <Text tone="muted">No owner has joined. Invite one from Setup.</Text>
          )
        }
      </QueryState>
    </Card>
  );
}
