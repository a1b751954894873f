// Adds weekly slots or, given a template, edits or removes it.

import { KIND_LABELS } from "handover-rules/bookings";
import { countOf } from "handover-rules/wording";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useRemoveTemplate, useSaveTemplates } from "../../hooks/bookingChanges";
import useDraft from "../../hooks/useDraft";
import { Button, Dialog, ErrorNotice, Text, useConfirm, useToast } from "../shared";
import SlotTemplateFields from "./SlotTemplateFields";
import { BLANK_FORM, formOf, isValid, problemsOf, templatesOf } from "./templateForm";

const BOOKINGS_STAND = "Bookings already made stay as they are.";

export default function SlotTemplateModal({ site, kind, template, onDismiss }) {
  const toast = useToast();
  const [confirm, confirmDialog] = useConfirm();
  const [tried, setTried] = useState(false);
  const {
    draft: form,
    setDraft,
    clearDraft,
  } = useDraft(
    `slots:${template?.id ?? `${site.developmentId}:${kind}`}`,
    template ? formOf(template) : BLANK_FORM,
  );
  const templates = templatesOf(form, kind);

  function close() {
    onDismiss();
    clearDraft();
  }
  const finish = (message) => () => {
    toast(message);
    close();
  };
  const save = useSaveTemplates(
    site.developmentId,
    template,
    finish(`${countOf(templates.length, "weekly slot")} saved`),
  );
  const remove = useRemoveTemplate(finish("Weekly slot removed"));

  function submit() {
    setTried(true);
    if (isValid(form)) save.mutate(templates);
  }

  async function askToRemove() {
    const question = { title: "Remove this weekly slot?", message: BOOKINGS_STAND };
    if (await confirm({ ...question, confirmTitle: "Remove slot", danger: true }))
      remove.mutate(template.id);
  }

  const actions = (
    <>
      <View style={styles.refusal}>
        <ErrorNotice error={save.error ?? remove.error} />
      </View>
      {template ? (
        <Button variant="text" title="Remove" loading={remove.isPending} onPress={askToRemove} />
      ) : (
        <Button variant="text" title="Discard" onPress={close} />
      )}
      <Button title="Save" loading={save.isPending} onPress={submit} />
    </>
  );

  return (
    <Dialog visible title={`${KIND_LABELS[kind]} slots`} onDismiss={onDismiss} actions={actions}>
      {template ? (
        <Text variant="small" tone="muted">
          {BOOKINGS_STAND}
        </Text>
      ) : null}
      <SlotTemplateFields
        form={form}
        problems={tried ? problemsOf(form) : {}}
        single={Boolean(template)}
        site={site}
        onChange={setDraft}
      />
      {confirmDialog}
    </Dialog>
  );
}

const styles = StyleSheet.create({ refusal: { width: "100%" } });
