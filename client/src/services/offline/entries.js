// The outbox's records, and the rules for one defect's queue of them. Format: docs/maintainers.md.

import { placeOf } from "handover-rules/unitRefs";

export const ENTRY_VERSION = 1;

/** How long an `undoable` entry is kept back. */
export const UNDO_MS = 5000;

const photoRecord = ({ localName, storageKey, marks }) => ({ localName, storageKey, marks });

/**
 * @param {object} subject the defect or job, or as much of a new defect as is known
 * @param {object} request `photos`, and the fields to send
 * @param {object} shown what the row shows until the server answers, beyond those fields
 */
export const newEntry = (id, subject, action, { photos, ...fields }, shown = {}) => ({
  v: ENTRY_VERSION,
  id,
  defectId: subject.id,
  action,
  round: subject.round,
  fields,
  photos: photos?.map(photoRecord),
  shown,
  about: {
    caseNumber: subject.caseNumber,
    place: placeOf(subject),
    room: subject.room,
    item: subject.item,
  },
});

export const localNamesOf = (entries) =>
  entries.flatMap(({ photos = [] }) => photos.map((photo) => photo.localName).filter(Boolean));

const marksOf = ({ photos = [] }) => photos.flatMap(({ marks = [] }) => marks);

const gistOf = (entry) =>
  JSON.stringify([entry.action, entry.round, entry.fields, localNamesOf([entry]), marksOf(entry)]);

function corrected({ refusal, ...lodge }, { fields, photos, shown }) {
  const { catalogueItemId, room, ...rest } = lodge.fields;
  const namesItem = fields.catalogueItemId || fields.room;
  return {
    ...lodge,
    fields: { ...(namesItem ? rest : lodge.fields), ...fields },
    photos: photos ?? lodge.photos,
    shown: { ...lodge.shown, ...shown },
    about: {
      ...lodge.about,
      room: shown.room ?? lodge.about.room,
      item: shown.item ?? lodge.about.item,
    },
  };
}

/**
 * Works corrections and a withdrawal into a lodge that the server cannot have. One that has been
 * posted may be there although no reply came, so they follow it as moves of their own.
 */
function folded(queue) {
  const [lodge, next, ...rest] = queue;
  if (lodge?.action !== "lodge" || lodge.posted) return queue;
  if (next?.action === "withdraw") return [];
  return next?.action === "correct" ? folded([corrected(lodge, next), ...rest]) : queue;
}

/** The queue with `entry` at its end, unless that only repeats what is there: a double tap. */
export function withEntry(queue, entry) {
  const last = queue.at(-1);
  const repeats = last && !last.refusal && gistOf(last) === gistOf(entry);
  if (repeats || queue.some(({ id }) => id === entry.id)) return queue;
  return folded([...queue, { ...entry, order: Math.max(Date.now(), (last?.order ?? 0) + 1) }]);
}

export const withChange = (queue, id, change) =>
  folded(queue.map((entry) => (entry.id === id ? change(entry) : entry)));

/** The queue without entry `id`. Nothing can follow a lodge that was given up. */
export function withoutEntry(queue, id) {
  const lodgeGivenUp = queue.some(
    (entry) => entry.id === id && entry.action === "lodge" && entry.refusal,
  );
  return lodgeGivenUp ? [] : queue.filter((entry) => entry.id !== id);
}

/** The queue once the server has refused entry `id`, which proves that it holds no such move. */
export function withRefusal(queue, id, refusal) {
  const index = queue.findIndex((entry) => entry.id === id);
  // The move after a start gets the same answer, and one notice is enough.
  if (queue[index]?.action === "start" && queue[index + 1]) return withoutEntry(queue, id);
  return withChange(queue, id, (entry) => ({ ...entry, posted: false, refusal }));
}

/** Whether an entry is only the first half of marking a job done, which the user counts as one. */
export const isLeadIn = ({ action, round, refusal }, queue) =>
  action === "start" &&
  !refusal &&
  queue.some((next) => next.action === "markDone" && next.round === round && !next.refusal);

/** The entries of all queues, one for each thing that the user did. */
export const changesIn = (queues) =>
  [...queues.values()].flatMap((queue) => queue.filter((entry) => !isLeadIn(entry, queue)));

/** The entry of this queue to send next, if any. */
export function nextToSend(queue) {
  if (queue[0]?.action === "lodge" && queue[0].refusal) return undefined;
  return queue.find((entry) => !entry.refusal);
}

/** Whether an entry must wait for earlier ones in the queues that it goes `after`. */
export const isHeldBack = ({ after = [], order }, queues) =>
  after.some((id) => nextToSend(queues.get(id) ?? [])?.order <= order);
