// Hands a unit to its new owners, then shows each one's invite.

import { emailProblem } from "handover-rules/inputs";
import { useState } from "react";
import useForm from "../../hooks/useForm";
import { Button, FormDialog, Text, TextField, useToast } from "../shared";
import InviteModal from "./InviteModal";
import { NAME_FIELD } from "./setupWords";
import { useTransferUnit } from "./useSetup";

const EMAIL_FIELD = { inputMode: "email", autoCapitalize: "none", autoComplete: "off" };

const ownerOf = (email, name) => email.trim() && { email, name: name.trim() || null };

export default function TransferUnitModal({ site, unit, onDismiss }) {
  const toast = useToast();
  const [invites, setInvites] = useState([]);
  const transfer = useTransferUnit(unit.id).mutateAsync;
  const showInvites = (left) => (left.length > 0 ? setInvites(left) : onDismiss());
  const form = useForm({
    draft: { name: `transfer:${unit.id}`, title: "Transfer", detail: unit.ref },
    initial: { email: "", name: "", joint: false, jointEmail: "", jointName: "" },
    check: ({ email, jointEmail, jointName }) => ({
      email: emailProblem(email.trim()),
      jointEmail: jointEmail || jointName ? emailProblem(jointEmail.trim()) : null,
    }),
    save: ({ email, name, jointEmail, jointName }) =>
      transfer([ownerOf(email, name), ownerOf(jointEmail, jointName)].filter(Boolean)),
    onSaved(made) {
      toast(`${unit.ref} transferred`);
      showInvites(made);
    },
  });

  const [invite, ...later] = invites;
  if (invite) {
    return (
      <InviteModal
        key={invite.id}
        invite={invite}
        linksToUnit={false}
        site={site}
        onDismiss={() => showInvites(later)}
      />
    );
  }
  return (
    <FormDialog
      danger
      form={form}
      title={`Transfer ${unit.ref}`}
      action="Transfer"
      onDismiss={onDismiss}
    >
      <Text variant="small" tone="muted">
        Everyone else loses access to this unit at once. The new owners get its cases and bookings,
        with the earlier owners’ details and signatures hidden.
      </Text>
      <TextField label="New owner’s email" {...EMAIL_FIELD} {...form.text("email")} />
      <TextField label="Name (optional)" {...NAME_FIELD} {...form.text("name")} />
      {form.values.joint ? (
        <>
          <TextField label="Joint owner’s email" {...EMAIL_FIELD} {...form.text("jointEmail")} />
          <TextField
            label="Joint owner’s name (optional)"
            {...NAME_FIELD}
            {...form.text("jointName")}
          />
        </>
      ) : (
        <Button
          variant="text"
          icon="plus"
          title="Add a joint owner"
          onPress={() => form.edit({ joint: true })}
        />
      )}
    </FormDialog>
  );
}
