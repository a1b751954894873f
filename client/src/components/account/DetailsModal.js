// Edits the user's name and phone number.

import { useSaveDetails } from "./useAccount";
import useForm from "../../hooks/useForm";
import { CHECKS, NAME, PHONE } from "../access/fields";
import { Button, Dialog, ErrorNotice, TextField, useToast } from "../shared";

export default function DetailsModal({ user, onClose }) {
  const toast = useToast();
  const save = useSaveDetails();
  const form = useForm(
    { displayName: user.displayName, phone: user.phone ?? "" },
    { displayName: CHECKS.displayName },
  );

  function onSuccess() {
    toast("Details saved");
    onClose();
  }

  function submit() {
    const { displayName, phone } = form.values;
    if (form.validate()) save.mutate({ displayName, phone: phone.trim() || null }, { onSuccess });
  }

  return (
    <Dialog
      visible
      title="Name and phone"
      onDismiss={onClose}
      actions={<Button title="Save" loading={save.isPending} onPress={submit} />}
    >
      <TextField {...NAME} {...form.field("displayName")} />
      <TextField {...PHONE} {...form.field("phone")} onSubmitEditing={submit} />
      <ErrorNotice error={save.error} />
    </Dialog>
  );
}
