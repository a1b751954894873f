// Edits the user's name and phone number.

import { t } from "handover-rules/language";
import { useSaveDetails } from "./useAccount";
import useForm from "../../hooks/useForm";
import { CHECKS, nameField, phoneField } from "../access/fields";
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
      toast(t("Details saved"));
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t("Name and phone")} onDismiss={onClose}>
      <TextField {...nameField()} {...form.text("displayName")} />
      <TextField {...phoneField()} {...form.text("phone")} />
    </FormDialog>
  );
}
