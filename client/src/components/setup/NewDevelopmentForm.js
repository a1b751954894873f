// Creates a development from its name, and brings it into view.

import { randomUUID } from "expo-crypto";
import { useState } from "react";
import useForm from "../../hooks/useForm";
import { useMembership } from "../../context/SessionContext";
import { useCreateDevelopment } from "./useSetup";
import { getSession } from "../../services/session/sessionStore";
import { TextField } from "../shared";
import FormScreen from "./FormScreen";
import { missing, NAME_FIELD } from "./setupWords";

export default function NewDevelopmentForm({ intro, onCreated }) {
  const { select } = useMembership();
  const [id] = useState(randomUUID);
  const form = useForm({
    draft: { name: "newDevelopment", title: "New development" },
    initial: { id, name: "" },
    check: ({ name }) => ({ name: missing(name, "Enter the development's name.") }),
    save: useCreateDevelopment().mutateAsync,
    onSaved() {
      select(getSession().user.memberships.find(({ developmentId }) => developmentId === id)?.id);
      onCreated?.();
    },
  });

  return (
    <FormScreen form={form} action="Create development" intro={intro}>
      <TextField
        label="Development name"
        hint="Owners and contractors see this name. It starts with a defect catalogue that you can edit."
        {...NAME_FIELD}
        {...form.text("name")}
      />
    </FormScreen>
  );
}
