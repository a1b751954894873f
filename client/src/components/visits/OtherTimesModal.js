// An owner asks a firm for other times, and may say when they can be home.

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
      announce(entries, "The contractor has been asked for other times");
      onDismiss();
    },
  });
  return (
    <FormDialog
      form={form}
      title="Ask for other times"
      action="Ask the contractor"
      extra={<Button variant="text" title="Back" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      {callOff && visitAt ? (
        <Notice tone="warning">{`This calls off the visit on ${timeOf(visitAt, lead)}.`}</Notice>
      ) : null}
      <Field label="When can someone be home? (optional)">
        <Stack gap="xs">
          {Object.entries(WANTED_TIME_LABELS).map(([name, label]) => (
            <Checkbox key={name} label={label} {...form.tick(name)} />
          ))}
        </Stack>
      </Field>
    </FormDialog>
  );
}
