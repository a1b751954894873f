// Edits the user's name and phone number.

import { useSaveDetails } from "./useAccount";
import useForm from "../../hooks/useForm";
import { CHECKS, NAME, PHONE } from "../access/fields";
import { FormDialog, TextField, useToast } from "../shared";

export default function DetailsModal({ user, onClose }) {
  const toast = useToast();
  const save = useSaveDetails();
  const form = useForm({
    initial: { displayName: user.displayName, phone: user.phone ?? "" },
    check: ({ displayName }) => ({ displayName: CHECKS.displayName(displayName) }),
    save: ({ displayName, phone }) =>
      save.mutateAsync({ displayName, phone: phone.trim() || null }),
    onSaved() {
      toast("Details saved");
      onClose();
    },
  });

  return (
    <FormDialog form={form} title="Name and phone" onDismiss={onClose}>
      <TextField {...NAME} {...form.text("displayName")} />
      <TextField {...PHONE} {...form.text("phone")} />
    </FormDialog>
  );
}
