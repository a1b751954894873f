// One invite: its state and link, and sharing, reissuing or revoking it.

import { useState } from "react";
import { Platform } from "react-native";
import { useChangeInvite } from "./useSetup";
import { shareLink } from "../../services/device/share";
import { Button, Dialog, ErrorNotice, Stack, Text, TextField, useConfirm } from "../shared";
import { describeInvite } from "./inviteWords";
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

function InviteLink({ link }) {
  const [outcome, setOutcome] = useState(null);
  const share = () => shareLink(link).then(setOutcome, () => setOutcome("failed"));
  const browserTitle = outcome === "copied" ? "Link copied" : "Copy link";
  return (
    <Stack>
      <TextField
        label="Invite link"
        value={link}
        readOnly
        selectTextOnFocus
        error={outcome === "failed" ? "That did not work. Select the link and copy it." : null}
      />
      <Button
        icon="share"
        title={Platform.OS === "web" ? browserTitle : "Share link"}
        onPress={share}
      />
    </Stack>
  );
}

export default function InviteModal({ invite: first, timezone, onDismiss }) {
  const [invite, setInvite] = useState(first);
  const [confirm, confirmDialog] = useConfirm();
  const change = useChangeInvite(invite.id);
  const isWaiting = invite.state === "waiting";

  async function act(action) {
    if (isWaiting && QUESTIONS[action] && !(await confirm(QUESTIONS[action]))) return;
    change.mutate(action, { onSuccess: setInvite });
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
        <Text variant="strong">{placeOfPerson(invite)}</Text>
        {invite.name ? <Text>{invite.email}</Text> : null}
        <Text variant="small" tone="muted" aria-live="polite">
          {describeInvite(invite, timezone)}
        </Text>
      </Stack>
      {invite.link ? (
        <InviteLink key={invite.link} link={invite.link} />
      ) : (
        isWaiting && button("share", "Get link", "primary")
      )}
      <ErrorNotice error={change.error} />
      {confirmDialog}
    </Dialog>
  );
}
