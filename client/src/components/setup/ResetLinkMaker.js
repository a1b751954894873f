// Makes a link that resets an owner's or contractor's password, for staff to pass on.

import { formatInstant } from "handover-rules/dates";
import { countOf } from "handover-rules/wording";
import { Button, ErrorNotice, Stack, Text, useConfirm } from "../shared";
import LinkToPassOn from "./LinkToPassOn";
import { useIssueResetLink } from "./useSetup";

export default function ResetLinkMaker({ person: { id, displayName, lastResetLink }, timezone }) {
  const [confirm, confirmDialog] = useConfirm();
  const issuing = useIssueResetLink(id);

  async function issue() {
    const question = {
      title: `Make a reset link for ${displayName}?`,
      message:
        "Whoever holds it can take over the account, so be sure who is asking. It is recorded against your name, and they are told.",
      confirmTitle: "Make link",
    };
    if (await confirm(question)) issuing.mutate();
  }

  if (issuing.data) {
    const { link, hours } = issuing.data;
    const hint = `It works once, within ${countOf(hours, "hour")}.`;
    return <LinkToPassOn label="Reset link" hint={hint} link={link} />;
  }
  return (
    <Stack gap="sm">
      <Button
        variant="grey"
        icon="key"
        title="Reset password"
        loading={issuing.isPending}
        onPress={issue}
      />
      {lastResetLink && (
        <Text variant="small" tone="muted">
          {`${lastResetLink.by} last made a reset link on ${formatInstant(lastResetLink.at, timezone)}.`}
        </Text>
      )}
      <ErrorNotice error={issuing.error} />
      {confirmDialog}
    </Stack>
  );
}
