// Builds valid requests for any route from its own schemas, aimed at the marked unit's records.
// A route with a path or a required field that is not known here throws, and so cannot be missed.

const { randomUUID } = require("node:crypto");
const { z } = require("zod");
const { dayAhead } = require("../support/bookings");

/** The records that a path's parameter can name, by the segment before it. */
const recordsOf = (site) => ({
  defects: [site.job.id, site.unassigned.id],
  jobs: [site.job.id, site.unassigned.id],
  media: [site.shownKey, site.unitType.plan.storageKey, ...site.privateKeys],
  bookings: [site.booking.id],
  inspections: [site.inspection.id],
  invites: [site.openInvite.id],
  memberships: [site.owner.memberships[0].id],
  firms: [site.contractor.firmId],
  developments: [site.developmentId],
  units: [site.unit.id],
  "unit-types": [site.unitType.id],
  "unit-people": [site.listedPerson.id],
  catalogue: [site.item.id],
  holidays: [site.holiday.id],
  "slot-templates": [site.slot.template.id],
  passkeys: [randomUUID()],
});

/** Sent wherever a route takes them, required or not. */
const aimedFields = (site) => ({
  developmentId: site.developmentId,
  unitId: site.unit.id,
  contractorId: site.contractor.id,
  firmId: site.contractor.firmId,
  intoId: site.otherContractor.firmId,
  parentId: site.otherContractor.firmId,
  unitIds: [site.unit.id],
  unitTypeId: site.unitType.id,
  planKey: site.unitType.plan.storageKey,
  catalogueItemId: site.item.id,
  slotId: site.slot.id,
  bookingId: site.booking.id,
  ids: [site.job.id, site.unassigned.id],
  photoKeys: [site.privateKeys.at(-1)],
  storageKey: site.shownKey,
  signatureKey: site.privateKeys.at(-1),
  note: "Changed by an outsider",
  locationNote: "Changed by an outsider",
  targetDate: dayAhead(30),
  name: "Outsider",
  refreshToken: "not-a-token",
  email: "outsider@example.com",
  password: "not anybody's password",
  capacity: 9,
  repairDays: 3,
  liabilityEndsOn: dayAhead(300),
});

const TEMPLATE = { kind: "keyCollection", weekday: 1, start: "09:00", end: "10:00", capacity: 1 };

const fillers = () => ({
  ...TEMPLATE,
  id: randomUUID(),
  requestId: randomUUID(),
  credential: { password: "not anybody's password" },
  passkey: { id: "a", rawId: "a", type: "public-key", response: { clientDataJSON: "a" } },
  code: "not-a-code",
  block: "9",
  level: 9,
  unitNo: "99",
  room: "Kitchen",
  category: "Floor",
  item: "Outsider",
  commonArea: "Outsider",
  date: dayAhead(5),
  noticeOn: dayAhead(0),
  noticeCents: 100,
  visitAt: "2098-03-03T10:00:00+08:00",
  times: ["2098-03-03T10:00:00+08:00"],
  withheld: true,
  on: true,
  boxes: [{ x: 0, y: 0, width: 0.5, height: 0.5 }],
  coverIds: ["a"],
  inspected: true,
  wanted: true,
  templates: [TEMPLATE],
  signerName: "Outsider",
  entries: ["Outsider"],
  owners: [{ email: "outsider@example.com" }],
  words: ["outsider"],
  textId: randomUUID(),
  marks: [],
  rows: [{ room: "Kitchen", locationNote: "Outsider" }],
  user: randomUUID(),
  expires: 4_000_000_000,
  signature: "forged",
});

/** One value for each alternative of `schema`, such as each action of a transition. */
function valuesFor(schema, aimed) {
  if (!schema) return [undefined];
  const json = z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
  return (json.oneOf ?? json.anyOf ?? [json]).map(({ properties = {}, required = [] }) => {
    const known = { ...fillers(), ...aimed };
    const names = Object.keys(properties).filter(
      (name) => name in aimed || required.includes(name),
    );
    const valueOf = (name) => properties[name].const ?? properties[name].enum?.[0] ?? known[name];
    return Object.fromEntries(names.map((name) => [name, valueOf(name)]));
  });
}

function pathsFor({ path }, site) {
  const [, resource] = /([\w-]+)\/:/.exec(path) ?? [];
  if (!resource) return [path];
  const ids = recordsOf(site)[resource];
  if (!ids) throw new Error(`Give recordsOf a record for ${path}`);
  return ids.map((id) => path.replace(/:\w+/, id).replace(":size", "full"));
}

/** `overrides` mixes the caller's own records in, such as their development with the marked unit. */
function requestsFor(route, site, overrides) {
  const aimed = { ...aimedFields(site), ...overrides };
  const checked = (schema) =>
    valuesFor(schema, aimed).map((value) => {
      const problem = schema?.safeParse(value).error;
      if (problem) throw new Error(`Give fillers a value for ${route.path}: ${problem.message}`);
      return value;
    });
  return pathsFor(route, site).flatMap((path) =>
    checked(route.query).flatMap((query) =>
      checked(route.body).map((body) => ({ method: route.method, path, query, body })),
    ),
  );
}

module.exports = requestsFor;
