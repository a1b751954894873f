import AsyncStorage from "@react-native-async-storage/async-storage";
import * as fc from "fast-check";
import { mayAct } from "handover-rules/statusFlow";
import { queryKeys } from "../../src/services/api/queryKeys";
import { overlayOne } from "../../src/services/offline/overlay";
import { network, withServer } from "../support/app";
import { setOnline } from "../support/device";
import {
  closePhone,
  entriesOf,
  filesIn,
  noReply,
  openPhone,
  queueLodge,
  replyOf,
  sendAll,
  takePhotos,
} from "../support/outbox";

const world = withServer();

afterEach(closePhone);

/** The moves that each role tries, with a request that can be told apart by its note. */
const MOVES = {
  staff: {
    assign: (site) => ({ contractorId: site.contractor.id }),
    chase: () => ({}),
    close: () => ({}),
    reopen: () => ({}),
  },
  owner: {
    confirm: () => ({}),
    reject: async () => ({ photos: await takePhotos(1) }),
    withdraw: () => ({}),
  },
  contractor: {
    start: () => ({}),
    cantDo: () => ({ reason: "noAccess" }),
    markDone: async () => ({ photos: await takePhotos(2) }),
  },
};

const STARTING = {
  staff: ["lodged", "done"],
  owner: ["done", "done"],
  contractor: ["assigned", "assigned"],
};

const FATES = {
  arrives: (config, send) => send(config),
  lostOnTheWay: (config) => Promise.reject(noReply(config)),
  replyLost: (config, send) => send(config).then(() => Promise.reject(noReply(config))),
  gatewayError: (config, send) => send(config).then(() => Promise.reject(replyOf(config, 502))),
  arrivesTwice: (config, send) =>
    Promise.all([send(config), send(config)]).then(([reply]) => reply),
  // The app dies between the reply and forgetting the entry.
  async notForgotten(config, send) {
    const reply = await send(config);
    if (config.url !== "/media")
      AsyncStorage.multiRemove.mockRejectedValueOnce(new Error("killed"));
    return reply;
  },
};

const steps = fc.array(
  fc.oneof(
    {
      weight: 5,
      arbitrary: fc.record({ kind: fc.constant("move"), on: fc.nat(9), pick: fc.nat(9) }),
    },
    {
      weight: 2,
      arbitrary: fc.record({ kind: fc.constant("lodge"), photos: fc.integer({ min: 1, max: 3 }) }),
    },
    {
      weight: 4,
      arbitrary: fc.record({ kind: fc.constantFrom("send", "restart", "offline", "online") }),
    },
  ),
  { minLength: 10, maxLength: 24, size: "max" },
);
const fates = fc.array(fc.constantFrom("arrives", ...Object.keys(FATES)), {
  maxLength: 40,
  size: "max",
});

async function play(site, role, plan, fateList) {
  const person = site[role];
  const starting = await Promise.all(STARTING[role].map((status) => site.lodge({ status })));
  // What the user has last been told of each defect, and what they have done to it since the start.
  const known = new Map(starting.map((defect) => [defect.id, defect]));
  const made = new Map(starting.map(({ id }) => [id, []]));
  const photosAdded = new Map(starting.map(({ id, photos }) => [id, photos.length]));
  let phone = await openPhone(person);

  function seen(id) {
    const { queryClient, outbox } = phone;
    const reply =
      queryClient.getQueryData(queryKeys.defect(id)) ??
      queryClient.getQueryData(queryKeys.job(id))?.job;
    if (reply) known.set(id, reply);
    return overlayOne(known.get(id), outbox.getSnapshot().queues.get(id), role);
  }

  const ACTS = {
    async lodge({ photos }) {
      if (role === "contractor") return;
      const { id } = await queueLodge(phone, site, { photos: await takePhotos(photos) });
      made.set(id, []);
      photosAdded.set(id, photos);
    },
    async move({ on, pick }, note) {
      const id = [...made.keys()][on % made.size];
      const defect = seen(id);
      const allowed = Object.keys(MOVES[role]).filter(
        (action) => defect && mayAct(action, role, defect),
      );
      if (allowed.length === 0) return;
      const action = allowed[pick % allowed.length];
      const request = { ...(await MOVES[role][action](site)), note };
      await phone.outbox.move(defect, action, request);
      made.get(id).push(`${action} ${note}`);
      photosAdded.set(id, photosAdded.get(id) + (request.photos?.length ?? 0));
    },
    send: () => phone.outbox.sendNow(),
    offline: () => setOnline(false),
    online: () => setOnline(true),
    async restart() {
      await phone.outbox.sender.running;
      [...made.keys()].forEach(seen);
      phone = await openPhone(person);
      known.forEach((defect, id) =>
        phone.queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[2] === id }),
      );
    },
  };

  const coming = [...fateList];
  network.intercept = (config, send) =>
    FATES[(config.method === "post" && coming.shift()) || "arrives"](config, send);
  for (const [index, step] of plan.entries()) await ACTS[step.kind](step, `step ${index}`);
  setOnline(true);
  await sendAll(phone);

  expect(entriesOf(phone)).toEqual([]);
  expect(filesIn("unsent-photos")).toEqual([]);
  return { made, photosAdded };
}

test.each(Object.keys(MOVES))(
  "every action of %s is applied exactly once, through lost replies and restarts",
  async (role) => {
    const site = await world.newSite();
    await world.signIn(site[role]);
    let checked = 0;

    const property = fc.asyncProperty(steps, fates, async (plan, fateList) => {
      const { made, photosAdded } = await play(site, role, plan, fateList);
      for (const [id, actions] of made) {
        const { defect } = await site.staff.get(`/defects/${id}`).catch((error) => {
          // Withdrawn before it was ever sent.
          expect([error.status, actions.at(-1)]).toEqual([404, expect.stringMatching(/^withdraw/)]);
          return {};
        });
        if (!defect) continue;
        const applied = defect.timeline
          .filter(({ note, fromStatus }) => note?.startsWith("step") && fromStatus !== "rejected")
          .map(({ action, note }) => `${action} ${note}`);
        expect(applied).toEqual(actions);
        expect(defect.timeline.filter(({ action }) => action === "lodge")).toHaveLength(1);
        expect(defect.photos).toHaveLength(photosAdded.get(id));
        checked += actions.length;
      }
    });

    const numRuns = Number(process.env.OUTBOX_RUNS ?? 12);
    await fc.assert(property, { seed: 20270106, numRuns, endOnFailure: true });
    expect(checked).toBeGreaterThan(numRuns);
  },
  600_000,
);
