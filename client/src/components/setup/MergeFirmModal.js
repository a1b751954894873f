// Merges a firm into another, as when one company was invited under two spellings.

import useForm from "../../hooks/useForm";
import { FormDialog, Notice, Select, useToast } from "../shared";
import { useMergeFirm } from "./useSetup";

export default function MergeFirmModal({ firm, options, onDismiss }) {
  const toast = useToast();
  const merge = useMergeFirm(firm.id).mutateAsync;
  const form = useForm({
    initial: { intoId: null },
    check: ({ intoId }) => ({ intoId: intoId ? null : "Choose the firm to keep." }),
    save: ({ intoId }) => merge(intoId),
    onSaved(reply) {
      toast(`Merged into ${reply.firm.name}`);
      onDismiss();
    },
  });
  const kept = options.find(({ value }) => value === form.values.intoId)?.label;

  return (
    <FormDialog
      danger
      form={form}
      title={`Merge ${firm.name}`}
      action="Merge firms"
      onDismiss={onDismiss}
    >
      <Select label="Into" options={options} {...form.choice("intoId")} />
      {kept && (
        <Notice tone="warning" title="This cannot be undone">
          {`The workers and jobs of ${firm.name} move to ${kept}, and everyone in both then sees all of those jobs.`}
        </Notice>
      )}
    </FormDialog>
  );
}
