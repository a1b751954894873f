// Gives one unit a liability date of its own, or lets it follow the development's.

import { formatDay } from "handover-rules/dates";
import useForm from "../../hooks/useForm";
import LiabilityField from "../setup/LiabilityField";
import { useChangeUnit } from "../setup/useSetup";
import { FormDialog } from "../shared";

export default function LiabilityModal({ site, unit, onDismiss }) {
  const form = useForm({
    draft: { name: `unit:${unit.id}`, title: "Liability date", detail: unit.ref },
    initial: { liabilityEndsOn: unit.liabilityEndsOn },
    save: useChangeUnit(unit.id).mutateAsync,
    onSaved: onDismiss,
  });
  const siteDate = site.liabilityEndsOn ? formatDay(site.liabilityEndsOn) : "not set";
  return (
    <FormDialog form={form} title={unit.ref} onDismiss={onDismiss}>
      <LiabilityField
        site={site}
        placeholder="Same as the development"
        hint={`The development's date is ${siteDate}.`}
        {...form.choice("liabilityEndsOn")}
      />
    </FormDialog>
  );
}
