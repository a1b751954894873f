// Asks for a room's new name, or for the name of its copy.

import { useChangeRoom } from "./useSetup";
import useSetupForm from "./useSetupForm";
import { TextField } from "../shared";
import FormModal from "./FormModal";
import { missing, NAME_FIELD } from "./setupWords";

const VERBS = { rename: "Rename", copy: "Copy" };

export default function RoomNameModal({ action, developmentId, room, onNamed, onDismiss }) {
  const form = useSetupForm(`${action}Room:${developmentId}:${room}`, {
    initial: { developmentId, room, name: action === "rename" ? room : "" },
    check: ({ name }) => ({ name: missing(name, "Enter the room's name.") }),
    change: useChangeRoom(action),
    onSaved(reply, { name }) {
      onNamed(name.trim());
      onDismiss();
    },
  });

  return (
    <FormModal
      form={form}
      title={`${VERBS[action]} ${room}`}
      action={VERBS[action]}
      onDismiss={onDismiss}
    >
      <TextField label="New room name" {...NAME_FIELD} {...form.text("name")} />
    </FormModal>
  );
}
