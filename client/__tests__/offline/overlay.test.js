// What the app shows of an unsent move is what the server then answers, for every action.

import * as fc from "fast-check";
import ACTIONS from "handover-rules/actions";
import { addresseesOf } from "handover-rules/conversation";
import { mayAct } from "handover-rules/statusFlow";
import { randomUUID } from "node:crypto";
import withFacts from "../../src/services/api/withFacts";
import { newEntry, withEntry } from "../../src/services/offline/entries";
import { overlayOne } from "../../src/services/offline/overlay";
import { withServer } from "../support/app";
import { inDays, reread } from "../support/steps";

const world = withServer();

/** The server takes these by itself, so no outbox holds one. */
const NEVER_REQUESTED = ["release", "workerLeft", "addProof", "stillToDo"];

const OFFERED = ["2098-03-05T14:00:00+08:00", "2098-03-04T10:00:00+08:00"];
const ANSWERS_TO_AN_OFFER = ["acceptVisit", "askOtherTimes"];

const hideable = ({ photos }) => photos.filter(({ phase }) => phase === "before");

/**
 * A request for each action, as a screen would queue it, or none if there is nothing to act on.
 * `pick` chooses among values, `photos` uploads some, and `shown` stands for the server's lookups.
 */
const REQUESTS = {
  assign({ pick, contractors }) {
    const { id, firmId, name, person } = pick(contractors);
    const targetDate = pick([undefined, inDays(9)]);
    const contractorId = pick([id, null, undefined]);
    const workerName = contractorId ? person.displayName : null;
    return { firmId, contractorId, targetDate, shown: { contractorName: name, workerName } };
  },
  passOn: ({ person, contractors: [main, under] }) =>
    person === main.person && { firmId: under.firmId },
  giveTo: ({ pick, person }) => ({ contractorId: pick([person.id, null]) }),
  start: ({ person }) => ({ shown: { actorId: person.id } }),
  markDone: async ({ photos }) => ({ photos: await photos(1) }),
  cantDo: ({ pick }) => ({ reason: pick(["noAccess", "withinTolerance", "cannotFind"]) }),
  chase: ({ pick }) => ({ note: pick([undefined, "Any news?"]) }),
  comment: async ({ pick, photos, row, role }) => ({
    to: pick(addresseesOf(role, row)),
    note: "Which tile?",
    question: pick([true, false]),
    photos: pick([true, false]) ? await photos(1) : undefined,
  }),
  dispute: () => ({ note: "It is still there" }),
  uphold: () => ({ note: "It is within tolerance" }),
  confirm: () => ({}),
  reject: async ({ pick, photos }) => ({
    note: "Still loose",
    photos: pick([true, false]) ? await photos(1) : undefined,
  }),
  withdraw: () => ({}),
  takeBack: () => ({}),
  close: ({ pick }) => ({ note: "Seen on site", reason: pick([undefined, "duplicate"]) }),
  reopen: ({ pick }) => ({ note: "It is back", targetDate: pick([undefined, inDays(5)]) }),
  setTarget: ({ pick }) => ({ targetDate: inDays(pick([-3, 0, 20])) }),
  recordNotice: ({ pick }) => ({ noticeOn: inDays(0), noticeCents: pick([85_000, 120_050]) }),
  removeNotice: () => ({ note: "Wrong case" }),
  setVisit: ({ pick }) => ({ visitAt: pick([null, "2098-03-03T10:00:00+08:00"]) }),
  offerVisit: ({ pick }) => ({ times: OFFERED, callOff: pick([true, false]) }),
  acceptVisit: ({ pick }) => ({ visitAt: pick(OFFERED) }),
  askOtherTimes: ({ pick }) => ({ wanted: pick([[], ["saturday"]]), callOff: pick([true, false]) }),
  correct: async ({ pick, photos, row }) => ({
    locationNote: pick(["By the hob", "Under the window"]),
    ...(row.isCommon ? { level: pick([1, 2]) } : { severity: pick([null, "high"]) }),
    photos: pick([true, false])
      ? [row.photos[0], ...(await photos(1))].slice(pick([0, 1]))
      : undefined,
  }),
  addPhotos: async ({ photos, row }) => row.photos.length < 3 && { photos: await photos(1) },
  reword: ({ pick }) => ({ note: pick(["", "Left of the hob"]) }),
  hideWords: () => ({ words: ["hob"] }),
  uncoverWords: () => ({ words: ["hob"] }),
  rewordText: ({ notes }) => notes[0]?.text && { textId: notes[0].id, note: "Look again" },
  coverPhoto: ({ pick, row }) => ({
    storageKey: pick(hideable(row)).storageKey,
    boxes: [{ x: 0.25, y: 0.25, width: 0.5, height: 0.125 }],
  }),
  uncoverPhoto({ row }) {
    const photo = row.photos.find(({ covers }) => covers?.length > 0);
    return photo && { storageKey: photo.storageKey, coverIds: [photo.covers[0].id] };
  },
  withholdPhoto: ({ pick, row, role }) => ({
    storageKey: pick(hideable(row)).storageKey,
    withheld: role === "owner" || pick([true, false]),
  }),
};

const CLOCK_FIELDS = ["closedAt", "chasedAt", "disputedAt", "waitingSince"];

/** The fields that the server sends. Two clocks differ, so a time need only be kept, new or absent. */
function comparable(row, before, sent) {
  const { timeline, comments, ...fields } = Object.fromEntries(
    Object.keys(sent).map((key) => [key, row[key]]),
  );
  for (const key of CLOCK_FIELDS.filter((each) => fields[each])) {
    fields[key] = fields[key] === before[key] ? "kept" : "new";
  }
  const photos = row.photos.map(({ storageKey, phase, round, withheld, covers = [] }) =>
    [storageKey, phase, round, Boolean(withheld), ...covers.map(({ id }) => id)].join(),
  );
  return { ...fields, photos };
}

const rowOf = (reply) => reply.defect ?? withFacts(reply).job;

/** Takes one move, and says whether there was one to take. */
async function expectAgreement(site, { id }, { role, person, action }, helpers) {
  const row = rowOf(await person.get(`/${role === "contractor" ? "jobs" : "defects"}/${id}`));
  const photos = async (count) =>
    (await site.uploadPhotos(person, count)).map((storageKey) => ({ storageKey }));
  const { notes } = await site.staff.get(`/defects/${id}/contractor-view`);
  const asked = await REQUESTS[action]({ ...helpers, row, role, person, notes, photos });
  if (!asked) return false;
  const { shown, ...request } = asked;
  const queue = withEntry([], newEntry(randomUUID(), row, action, request, shown));
  const overlaid = overlayOne(row, queue, role);

  const [entry] = queue;
  const sent = rowOf(
    await person.post(`/defects/${id}/transition`, {
      ...entry.fields,
      photoKeys: entry.photos?.map(({ storageKey }) => storageKey),
      action,
      requestId: entry.id,
      round: entry.round,
    }),
  );
  const step = `${role} ${action} from ${row.status}`;
  expect({ step, ...comparable(overlaid, row, sent) }).toEqual({
    step,
    ...comparable(sent, row, sent),
  });
  return true;
}

test("every action has a request here", () => {
  expect([...Object.keys(REQUESTS), ...NEVER_REQUESTED].sort()).toEqual(
    Object.keys(ACTIONS).sort(),
  );
});

test("the overlay equals the server's reply", async () => {
  const site = await world.newSite();
  const other = await site.addPerson("contractor", { companyName: "Bright Paint" });
  const contractors = [
    { id: site.contractor.id, person: site.contractor, name: "Ace Tiling" },
    { id: other.id, person: other, name: "Bright Paint" },
  ].map((each) => ({ ...each, firmId: each.person.memberships[0].firmId }));
  await site.staff.patch(`/firms/${contractors[1].firmId}`, { parentId: contractors[0].firmId });
  const compared = new Set();
  const timesTaken = new Map();
  const timesOf = ({ action }) => timesTaken.get(action) ?? 0;

  function movesOn(defect) {
    const holder = contractors.find(({ firmId }) => firmId === defect.firmId)?.person;
    const people = { staff: site.staff, owner: !defect.isCommon && site.owner, contractor: holder };
    return Object.entries(people).flatMap(([role, person]) =>
      Object.keys(REQUESTS)
        .filter((action) => person && mayAct(action, role, defect))
        .map((action) => ({ role, person, action })),
    );
  }

  const start = fc.record({
    status: fc.constantFrom("lodged", "assigned", "inProgress", "done"),
    isCommon: fc.constantFrom(false, false, true),
  });
  const choices = fc.infiniteStream(fc.noBias(fc.nat()));
  const walk = fc.asyncProperty(start, choices, async (lodging, numbers) => {
    const pick = (values) => values[numbers.next().value % values.length];
    const defect = await site.lodge(lodging);
    for (let step = 0; step < 12; step += 1) {
      // The least taken come first, or the actions that are always allowed would crowd out the rest.
      const moves = movesOn(await reread(site, defect)).sort((a, b) => timesOf(a) - timesOf(b));
      const move = pick(moves.slice(0, 4));
      if (ANSWERS_TO_AN_OFFER.includes(move.action)) {
        const { person } = moves.find(({ action }) => action === "offerVisit");
        await site.move(person, defect, "offerVisit", { times: OFFERED });
      }
      if (await expectAgreement(site, defect, move, { pick, contractors }))
        compared.add(move.action);
      timesTaken.set(move.action, timesOf(move) + 1);
    }
  });
  await fc.assert(walk, { seed: 13, numRuns: 20, endOnFailure: true });

  expect(Object.keys(REQUESTS).filter((action) => !compared.has(action))).toEqual([]);
}, 240_000);
