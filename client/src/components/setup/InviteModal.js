// One invite: its state and link, and sharing, reissuing or revoking it.

import { useState } from "react";
import { useChangeInvite, useInvites } from "./useSetup";
import { Button, Dialog, ErrorNotice, Stack, Text, useConfirm } from "../shared";
import UnitLink from "../caseParts/UnitLink";
import { describeInvite } from "./inviteWords";
import LinkToPassOn from "./LinkToPassOn";
import { placeOfPerson } from "./setupWords";

const QUESTIONS = {
  reissue: {
    title: "Reissue this invite?",
    message: "Its earlier links stop working, and it starts afresh with a new one.",
    confirmTitle: "Reissue",
  },
  revoke: {
    title: "Revoke this invite?",
    message: "Its links stop working at once.",
    confirmTitle: "Revoke",
    danger: true,
  },
};

export default function InviteModal({
  invite: first,
  site: { developmentId, timezone },
  linksToUnit = true,
  onDismiss,
}) {
  const [held, setHeld] = useState(first);
  const [confirm, confirmDialog] = useConfirm();
  const change = useChangeInvite(held.id);
  // The list has no link, but it follows the email, and the invite being accepted.
  const list = useInvites(developmentId);
  const isListNewer = list.dataUpdatedAt > change.submittedAt;
  const invite = {
    ...held,
    ...(isListNewer && list.data.invites.find(({ id }) => id === held.id)),
  };
  const isWaiting = invite.state === "waiting";

  async function act(action) {
    if (isWaiting && QUESTIONS[action] && !(await confirm(QUESTIONS[action]))) return;
    change.mutate(action, { onSuccess: setHeld });
  }

  const button = (action, title, variant = "text") => (
    <Button
      variant={variant}
      title={title}
      loading={change.isPending && change.variables === action}
      onPress={() => act(action)}
    />
  );

  return (
    <Dialog
      visible
      title={`Invite for ${invite.name ?? invite.email}`}
      onDismiss={onDismiss}
      actions={
        <>
          {isWaiting && button("revoke", "Revoke")}
          {invite.state !== "accepted" && button("reissue", "Reissue")}
          <Button variant="grey" title="Done" onPress={onDismiss} />
        </>
      }
    >
      <Stack gap="xs">
        <UnitLink unitId={linksToUnit && invite.unitId} variant="strong" onLeave={onDismiss}>
          {placeOfPerson(invite)}
        </UnitLink>
        {invite.name ? <Text>{invite.email}</Text> : null}
        <Text variant="small" tone="muted" aria-live="polite">
          {describeInvite(invite, timezone)}
        </Text>
      </Stack>
      {isWaiting && invite.link ? (
        <LinkToPassOn key={invite.link} label="Invite link" link={invite.link} />
      ) : (
        isWaiting && button("share", "Get link", "primary")
      )}
      <ErrorNotice error={change.error} />
      {confirmDialog}
    </Dialog>
  );
}
