// Invites one person, then shows their link.

import { emailProblem } from "handover-rules/inputs";
import { useState } from "react";
import useForm from "../../hooks/useForm";
import { useCreateInvite } from "./useSetup";
import { Select, TextField } from "../shared";
import FormScreen from "./FormScreen";
import InviteModal from "./InviteModal";
import { NAME_FIELD } from "./setupWords";

export default function OneInviteForm({ site, role, units = [], unitId, company, intro }) {
  const { developmentId } = site;
  const [made, setMade] = useState(null);
  const isOwner = role === "owner";
  const isContractor = role === "contractor";
  const invite = useCreateInvite().mutateAsync;
  const form = useForm({
    draft: { name: `oneInvite:${developmentId}:${unitId ?? company ?? ""}`, title: "Invite" },
    initial: { unitId, name: "", email: "", companyName: company ?? "" },
    check: (values) => ({
      unitId: isOwner && !values.unitId ? "Choose the owner's unit." : null,
      email: emailProblem(values.email.trim()),
    }),
    save: (values) =>
      invite({
        developmentId,
        role,
        email: values.email,
        name: values.name.trim() || null,
        unitId: isOwner ? values.unitId : null,
        companyName: (isContractor && values.companyName.trim()) || null,
      }),
    onSaved: setMade,
  });

  return (
    <FormScreen form={form} action="Create invite" intro={intro}>
      {isOwner && (
        <Select
          label="Unit"
          options={units.map(({ id, ref }) => ({ value: id, label: ref }))}
          {...form.choice("unitId")}
        />
      )}
      <TextField
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        {...form.text("email")}
      />
      <TextField
        label="Name (optional)"
        hint={
          isOwner
            ? "Wherever this name appears in a note, it is hidden from contractors."
            : undefined
        }
        autoCapitalize="words"
        autoComplete="off"
        {...NAME_FIELD}
        {...form.text("name")}
      />
      {isContractor && (
        <TextField
          label="Company (optional)"
          hint="People with the same company name share its jobs."
          {...NAME_FIELD}
          {...form.text("companyName")}
        />
      )}
      {made && <InviteModal invite={made} site={site} onDismiss={() => setMade(null)} />}
    </FormScreen>
  );
}
