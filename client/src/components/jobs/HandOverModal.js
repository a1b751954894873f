// Gives jobs to a workmate, or passes them to another of a main contractor's firms.

import { randomUUID } from "expo-crypto";
import { LIMITS } from "handover-rules/limits";
import { countOf } from "handover-rules/wording";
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
    title: (jobs) => `Give ${jobs} to a worker`,
    action: "Give",
    label: "Worker",
    missing: "Choose a worker.",
    hint: "Everyone in the firm still sees these jobs.",
    options: (crew, job) => [
      ...crew.workersFor(job).map(({ id, displayName }) => ({
        value: id,
        label: id === crew.userId ? `${displayName} (you)` : displayName,
      })),
      { value: ANYONE, label: "Anyone in the firm" },
    ],
    request: (value) => ({ contractorId: value === ANYONE ? null : value }),
    done: (jobs, name, value) =>
      value === ANYONE ? `Left ${jobs} to anyone in the firm` : `Gave ${jobs} to ${name}`,
  },
  passOn: {
    title: (jobs) => `Pass on ${jobs}`,
    action: "Pass on",
    label: "Firm",
    missing: "Choose a firm.",
    hint: "The new firm starts afresh. Any visit that is set is cancelled, and the target stays.",
    options: (crew, job) =>
      crew.firmsFor(job).map(({ id, name, own }) => ({
        value: id,
        label: name,
        detail: own ? "Your own firm" : undefined,
      })),
    request: (firmId) => ({ firmId }),
    done: (jobs, name) => `Passed ${jobs} to ${name}`,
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
    const words = (count) => way.done(countOf(count, "job"), name, to);
    if (jobs.length <= MOST_QUEUED) {
      return announce(await moveAll(jobs, action, way.request(to)), words(jobs.length));
    }
    const refused = await sendTogether(jobs, action, way.request(to));
    const moved = words(jobs.length - refused.length);
    if (refused.length === 0) return toast(moved);
    return toast(`${moved}. ${countOf(refused.length, "job")} did not move. ${refused[0].error}`, {
      tone: "danger",
    });
  }

  const form = useForm({
    initial: { to: null },
    check: ({ to }) => ({ to: options.some(({ value }) => value === to) ? null : way.missing }),
    save,
    onSaved: onDone ?? onDismiss,
  });

  return (
    <FormDialog
      form={form}
      title={way.title(countOf(jobs.length, "job"))}
      action={way.action}
      onDismiss={onDismiss}
    >
      <Select label={way.label} options={options} {...form.choice("to")} />
      <Text variant="small" tone="muted">
        {way.hint}
      </Text>
    </FormDialog>
  );
}
