// A development's name and rules.

import { cutoffHoursProblem, repairDaysProblem } from "handover-rules/setupInputs";
import useForm from "../../hooks/useForm";
import { useChangeDevelopment } from "./useSetup";
import { TextField, useToast } from "../shared";
import FormScreen from "./FormScreen";
import inDevelopment from "./inDevelopment";
import LiabilityField from "./LiabilityField";
import { missing, NAME_FIELD, NUMBER_FIELD } from "./setupWords";

function DevelopmentScreen({ site, navigation }) {
  const toast = useToast();
  const change = useChangeDevelopment(site.developmentId).mutateAsync;
  const form = useForm({
    draft: {
      name: `development:${site.developmentId}`,
      title: "Settings",
      detail: site.developmentName,
    },
    initial: {
      name: site.developmentName,
      defaultRepairDays: String(site.defaultRepairDays),
      rescheduleCutoffHours: String(site.rescheduleCutoffHours),
      liabilityEndsOn: site.liabilityEndsOn,
    },
    check: (values) => ({
      name: missing(values.name, "Enter the development's name."),
      defaultRepairDays: repairDaysProblem(values.defaultRepairDays),
      rescheduleCutoffHours: cutoffHoursProblem(values.rescheduleCutoffHours),
    }),
    save: (values) =>
      change({
        ...values,
        defaultRepairDays: Number(values.defaultRepairDays),
        rescheduleCutoffHours: Number(values.rescheduleCutoffHours),
      }),
    onSaved() {
      toast("Settings saved");
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} action="Save settings">
      <TextField label="Development name" {...NAME_FIELD} {...form.text("name")} />
      <TextField
        label="Default repair days"
        hint="Calendar days, for items with none of their own. Lodged defects keep their targets."
        {...NUMBER_FIELD}
        {...form.text("defaultRepairDays")}
      />
      <TextField
        label="Reschedule cutoff in hours"
        hint="Owners can move or cancel an appointment until this long before it starts."
        {...NUMBER_FIELD}
        {...form.text("rescheduleCutoffHours")}
      />
      <LiabilityField
        site={site}
        placeholder="Not set"
        hint="Owners see this date. A defect lodged after it is accepted, and flagged for you."
        {...form.choice("liabilityEndsOn")}
      />
    </FormScreen>
  );
}

export default inDevelopment(DevelopmentScreen);
