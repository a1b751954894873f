// Asks for a room's new name, or for the name of its copy.

import useForm from "../../hooks/useForm";
import { useChangeRoom } from "./useSetup";
import { FormDialog, TextField } from "../shared";
import { missing, NAME_FIELD } from "./setupWords";

const VERBS = { rename: "Rename", copy: "Copy" };

export default function RoomNameModal({ action, developmentId, room, onNamed, onDismiss }) {
  const form = useForm({
    draft: { name: `${action}Room:${developmentId}:${room}`, title: `${VERBS[action]} ${room}` },
    initial: { developmentId, room, name: action === "rename" ? room : "" },
    check: ({ name }) => ({ name: missing(name, "Enter the room's name.") }),
    save: useChangeRoom(action).mutateAsync,
    onSaved(reply, { name }) {
      onNamed(name.trim());
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={`${VERBS[action]} ${room}`}
      action={VERBS[action]}
      onDismiss={onDismiss}
    >
      <TextField label="New room name" {...NAME_FIELD} {...form.text("name")} />
    </FormDialog>
  );
}
