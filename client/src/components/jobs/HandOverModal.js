// Gives jobs to a workmate, or passes them to another of a main contractor's firms.

import { randomUUID } from "expo-crypto";
import { msg, plural, t } from "handover-rules/language";
import { LIMITS } from "handover-rules/limits";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import { moveCases } from "../../services/api/queue";
import useAnnouncement from "../outbox/useAnnouncement";
import { FormDialog, Select, Text, useToast } from "../shared";

/** So many go through the outbox, and work with no signal. More go to the server together. */
const MOST_QUEUED = 20;
const ANYONE = "anyone";

const WAYS = {
  giveTo: {
    title: (count) =>
      plural(count, "Give {count} job to a worker", "Give {count} jobs to a worker"),
    action: msg("Give"),
    label: msg("Worker"),
    missing: msg("Choose a worker."),
    hint: msg("Everyone in the firm still sees these jobs."),
    options: (crew, job) => [
      ...crew.workersFor(job).map(({ id, displayName }) => ({
        value: id,
        label: id === crew.userId ? t("{name} (you)", { name: displayName }) : displayName,
      })),
      { value: ANYONE, label: t("Anyone in the firm") },
    ],
    request: (value) => ({ contractorId: value === ANYONE ? null : value }),
    done: (count, name, value) =>
      value === ANYONE
        ? plural(
            count,
            "Left {count} job to anyone in the firm",
            "Left {count} jobs to anyone in the firm",
          )
        : plural(count, "Gave {count} job to {name}", "Gave {count} jobs to {name}", { name }),
  },
  passOn: {
    title: (count) => plural(count, "Pass on {count} job", "Pass on {count} jobs"),
    action: msg("Pass on"),
    label: msg("Firm"),
    missing: msg("Choose a firm."),
    hint: msg(
      "The new firm starts afresh. Any visit that is set is cancelled, and the target stays.",
    ),
    options: (crew, job) =>
      crew.firmsFor(job).map(({ id, name, own }) => ({
        value: id,
        label: name,
        detail: own ? t("Your own firm") : undefined,
      })),
    request: (firmId) => ({ firmId }),
    done: (count, name) =>
      plural(count, "Passed {count} job to {name}", "Passed {count} jobs to {name}", { name }),
  },
};

/** Either action changes nothing the second time, so a run that stops can simply be tried again. */
async function sendTogether(jobs, action, fields) {
  const refused = [];
  for (let at = 0; at < jobs.length; at += LIMITS.bulkDefects) {
    const ids = jobs.slice(at, at + LIMITS.bulkDefects).map(({ id }) => id);
    refused.push(...(await moveCases({ ...fields, ids, action, requestId: randomUUID() })).refused);
  }
  return refused;
}

/** @param {"giveTo" | "passOn"} props.action which every one of `jobs` must allow alike */
export default function HandOverModal({ action, jobs, crew, onDone, onDismiss }) {
  const toast = useToast();
  const announce = useAnnouncement();
  const { moveAll } = useOutbox();
  const way = WAYS[action];
  const options = way.options(crew, jobs[0]);

  async function save({ to }) {
    const name = options.find(({ value }) => value === to).label;
    const words = (count) => way.done(count, name, to);
    if (jobs.length <= MOST_QUEUED) {
      return announce(await moveAll(jobs, action, way.request(to)), words(jobs.length));
    }
    const refused = await sendTogether(jobs, action, way.request(to));
    const moved = words(jobs.length - refused.length);
    if (refused.length === 0) return toast(moved);
    const more = plural(
      refused.length,
      "{count} job did not move. {reason}",
      "{count} jobs did not move. {reason}",
      { reason: refused[0].error },
    );
    return toast(t("{news}. {more}", { news: moved, more }), {
      tone: "danger",
    });
  }

  const form = useForm({
    initial: { to: null },
    check: ({ to }) => ({ to: options.some(({ value }) => value === to) ? null : t(way.missing) }),
    save,
    onSaved: onDone ?? onDismiss,
  });

  return (
    <FormDialog
      form={form}
      title={way.title(jobs.length)}
      action={t(way.action)}
      onDismiss={onDismiss}
    >
      <Select label={t(way.label)} options={options} {...form.choice("to")} />
      <Text variant="small" tone="muted">
        {t(way.hint)}
      </Text>
    </FormDialog>
  );
}
