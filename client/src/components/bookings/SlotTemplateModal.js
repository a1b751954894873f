// Adds weekly slots or, given a template, edits or removes it.

import { KIND_LABELS } from "handover-rules/bookings";
import { countOf } from "handover-rules/wording";
import { useRemoveTemplate, useSaveTemplates } from "../../hooks/bookingChanges";
import useForm from "../../hooks/useForm";
import { Button, FormDialog, Text, useConfirm, useToast } from "../shared";
import SlotTemplateFields from "./SlotTemplateFields";
import { BLANK_FORM, formOf, problemsOf, templatesOf } from "./templateForm";

const BOOKINGS_STAND = "Bookings already made stay as they are.";

export default function SlotTemplateModal({ site, kind, template, onDismiss }) {
  const toast = useToast();
  const [confirm, confirmDialog] = useConfirm();
  const title = `${KIND_LABELS[kind]} slots`;
  const saveTemplates = useSaveTemplates(site.developmentId, template).mutateAsync;
  const initial = template ? formOf(template) : BLANK_FORM;
  const form = useForm({
    // An edit belongs to the slot as it stood, and lapses once anybody changes that.
    draft: {
      name: `slots:${template?.id ?? `${site.developmentId}:${kind}`}`,
      subject: JSON.stringify(initial),
      title,
    },
    initial,
    check: problemsOf,
    save: (values) => saveTemplates(templatesOf(values, kind)),
    onSaved(reply, values) {
      toast(`${countOf(templatesOf(values, kind).length, "weekly slot")} saved`);
      onDismiss();
    },
  });

  function close() {
    onDismiss();
    form.startAgain();
  }

  const remove = useRemoveTemplate(() => {
    toast("Weekly slot removed");
    close();
  });

  async function askToRemove() {
    const question = { title: "Remove this weekly slot?", message: BOOKINGS_STAND };
    if (await confirm({ ...question, confirmTitle: "Remove slot", danger: true }))
      remove.mutate(template.id);
  }

  const extra = template ? (
    <Button variant="text" title="Remove" loading={remove.isPending} onPress={askToRemove} />
  ) : (
    <Button variant="text" title="Discard" onPress={close} />
  );

  return (
    <FormDialog
      form={form}
      title={title}
      extra={extra}
      extraError={remove.error}
      onDismiss={onDismiss}
    >
      {template ? (
        <Text variant="small" tone="muted">
          {BOOKINGS_STAND}
        </Text>
      ) : null}
      <SlotTemplateFields form={form} single={Boolean(template)} site={site} />
      {confirmDialog}
    </FormDialog>
  );
}
