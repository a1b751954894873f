// An owner asks a firm for other times, and may say when they can be home.

import { t } from "handover-rules/language";
import { WANTED_TIME_LABELS } from "handover-rules/visitOffers";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import useAnnouncement from "../outbox/useAnnouncement";
import { Button, Checkbox, Field, FormDialog, Notice, Stack } from "../shared";
import { timeOf } from "./arrangements";

/** With `callOff`, the visit that is set is given up. */
export default function OtherTimesModal({ arrangement: { lead, visitAt }, callOff, onDismiss }) {
  const { moveAll } = useOutbox();
  const announce = useAnnouncement();
  const form = useForm({
    initial: {},
    save(ticked) {
      const wanted = Object.keys(WANTED_TIME_LABELS).filter((each) => ticked[each]);
      return moveAll([lead], "askOtherTimes", { wanted, callOff });
    },
    onSaved(entries) {
      announce(entries, t("The contractor has been asked for other times"));
      onDismiss();
    },
  });
  return (
    <FormDialog
      form={form}
      title={t("Ask for other times")}
      action={t("Ask the contractor")}
      extra={<Button variant="text" title={t("Back")} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      {callOff && visitAt ? (
        <Notice tone="warning">
          {t("This calls off the visit on {time}.", { time: timeOf(visitAt, lead) })}
        </Notice>
      ) : null}
      <Field label={t("When can someone be home? (optional)")}>
        <Stack gap="xs">
          {Object.entries(WANTED_TIME_LABELS).map(([name, label]) => (
            <Checkbox key={name} label={t(label)} {...form.tick(name)} />
          ))}
        </Stack>
      </Field>
    </FormDialog>
  );
}
