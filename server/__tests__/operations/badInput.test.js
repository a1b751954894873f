// Every route in the table is sent bad input, a field at a time, with the other fields right. No
// reply may be a 5xx, and a refusal must say why and change nothing.

const { randomUUID } = require("node:crypto");
const { mayAct } = require("../../../rules/statusFlow");
const db = require("../../database");
const { execute, tableNames } = require("../../database/wholeTables");
const routes = require("../../routes/api/v1");
const { BAD_VALUES, sampleOf, fieldsOf, shapesOf, withValue } = require("../support/badValues");
const { defectIn, upload } = require("../support/defects");
const { openSlot } = require("../support/openSite");
const { useServer, api } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

const PARTS = ["params", "query", "body"];
// Fields take turns at the values, to keep the run short. One that a field's schema refuses never
// reaches a service, so few are sent. With EVERY_VALUE set, every field gets them all.
const STRIDES = { refused: 23, savedText: 5, other: 1 };
const STATUS_FOR = {
  dispute: "closed",
  withdraw: "lodged",
  markDone: "inProgress",
  confirm: "done",
  reject: "done",
};

let site, rowIds, faults;
let turn = 0;

const idFrom = async (pending) => Object.values((await pending.expect(201)).body)[0].id;

/** Has every table note its changes. Counting a failed guess is the one that a refusal may make. */
async function noteChanges() {
  const tables = (await tableNames()).filter((table) => table !== "try_counts");
  await execute(`
    CREATE TABLE changes (name text);
    CREATE FUNCTION note_change() RETURNS trigger LANGUAGE plpgsql AS
      'BEGIN INSERT INTO changes VALUES (TG_TABLE_NAME); RETURN NULL; END'`);
  for (const table of tables) {
    await execute(`CREATE TRIGGER noted AFTER INSERT OR UPDATE OR DELETE ON ${table}
      FOR EACH ROW EXECUTE FUNCTION note_change()`);
  }
}

const takeChanges = () => db.rows("DELETE FROM changes RETURNING name");

beforeEach(async () => {
  faults = [];
  await db.rows("TRUNCATE changes");
});

beforeAll(async () => {
  await noteChanges();
  site = await makeSite();
  const { staff, developmentId, otherUnit } = site;
  const slot = await openSlot(site, 100);
  const [template] = (await staff.get("/slot-templates", { developmentId })).body.slotTemplates;
  await staff.post("/walk-ins", { unitId: site.unit.id }).expect(201);
  rowIds = {
    slots: slot.id,
    "slot-templates": template.id,
    bookings: await idFrom(staff.post("/bookings", { slotId: slot.id, unitId: otherUnit.id })),
    developments: developmentId,
    // A transfer ends its owner's access.
    units: otherUnit.id,
    catalogue: site.item.id,
    "unit-types": await idFrom(staff.post("/unit-types", { developmentId, name: "B2" })),
  };
});

/** Who sends a request of this shape, and the values in it that name real rows. */
async function sceneFor({ path, roles }, shape) {
  const action = shape?.properties?.action?.const;
  const resource = path.split("/")[1];
  const isAboutDefect = /^\/(defects|jobs)\/(:id|bulk)/.test(path);
  const defect = isAboutDefect ? await defectIn(site, STATUS_FOR[action] ?? "assigned") : undefined;
  const role = ["staff", "owner", "contractor"].find(
    (each) => roles.includes(each) && (!action || mayAct(action, each, defect)),
  );
  const person = site[role] ?? api();
  const needsPhoto = Object.keys(shape?.properties ?? {}).some((field) => /Keys?$/.test(field));

  async function freshValues() {
    const photo = needsPhoto ? await upload(person) : undefined;
    const values = {
      developmentId: site.developmentId,
      unitId: site.unit.id,
      catalogueItemId: site.item.id,
      contractorId: site.contractor.id,
      slotId: rowIds.slots,
      ids: defect && [defect.id],
      storageKey: defect?.photos[0].storageKey,
      photoKeys: [photo],
      signatureKey: photo,
      room: "Kitchen",
      from: shape?.properties?.from?.format ? undefined : "Kitchen",
      email: "someone@example.com",
      password: "a long enough password",
      start: "11:00",
      end: "12:00",
      block: "12",
      unitNo: "77",
    };
    return (name) => (name === "requestId" || name === "id" ? randomUUID() : values[name]);
  }
  return { person, freshValues, id: defect?.id ?? rowIds[resource] };
}

const asText = (value) =>
  (typeof value === "string" ? value : (JSON.stringify(value) ?? "")).toWellFormed();

function send(person, { method, path }, { params, query = {}, body }) {
  const filled = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  const pending = person[method](`${filled}?${new URLSearchParams(query)}`);
  return body === undefined ? pending : pending.type("json").send(JSON.stringify(body));
}

/** Sends a request, and notes what is wrong with its outcome. */
async function check(pending, what) {
  const { status, body } = await pending;
  const changed = await takeChanges();
  if (status === 429) await db.rows("DELETE FROM try_counts");
  if (status >= 500) faults.push(`${status} for ${what}`);
  if (status >= 400) {
    if (!(/^\S.* .+/.test(body.error) && body.code)) faults.push(`no reason for ${what}`);
    if (changed.length > 0) faults.push(`a refusal changed ${changed[0].name} for ${what}`);
  }
  return status;
}

function isItsTurn(route, part, input, value) {
  const isText = part === "body" && typeof value === "string" && !/^\d/.test(value);
  const isAccepted = route[part].safeParse(input[part]).success;
  const kind = isAccepted ? (isText ? "savedText" : "other") : "refused";
  return process.env.EVERY_VALUE || turn++ % STRIDES[kind] === 0;
}

async function attemptsOn(route, bodyShape) {
  const { person, freshValues, id } = await sceneFor(route, bodyShape);
  const shapes = {
    params: route.params && shapesOf(route.params)[0],
    query: route.query && shapesOf(route.query)[0],
    body: bodyShape,
  };
  const parts = PARTS.filter((part) => shapes[part]);
  async function rightInput() {
    const known = await freshValues();
    const input = Object.fromEntries(parts.map((part) => [part, sampleOf(shapes[part], known)]));
    if (id && input.params) input.params.id = id;
    await takeChanges();
    return input;
  }

  let input = await rightInput();
  for (const part of parts) {
    for (const field of [...(part === "body" ? [[]] : []), ...fieldsOf(shapes[part])]) {
      for (const bad of BAD_VALUES) {
        const value = part === "body" ? bad : asText(bad);
        const wrong = withValue(input, [part, ...field], value);
        if (!isItsTurn(route, part, wrong, value)) continue;
        const what = `${[part, ...field].join(".")} = ${JSON.stringify(value)?.slice(0, 60)}`;
        const status = await check(send(person, route, wrong), what);
        if (status < 400 && route.method !== "get") input = await rightInput();
      }
    }
  }
  return { person, input };
}

const RAW_BODIES = [
  ["application/json", "{"],
  ["application/json; charset=latin9", "{}"],
  ["text/csv", "\0,\0,\0\n12,5,3\0"],
  ["text/csv", '"12,5\n__proto__,constructor,1e999'],
  ["text/csv", "block,level,unit,email,name\n12,5,34,a\0@example.com,\0"],
  [
    "text/csv; charset=utf-16le",
    Buffer.from("block,level,unit,email,name\n12,5,34,a@example.com,Tan \ud83d", "utf16le"),
  ],
  ["multipart/form-data", "--"],
  [
    "multipart/form-data; boundary=b",
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
  ],
];

const cases = routes.flatMap((route) =>
  (route.body ? shapesOf(route.body) : [undefined]).map((shape) => [
    [route.method.toUpperCase(), route.path, shape?.properties?.action?.const].join(" ").trim(),
    route,
    shape,
  ]),
);

test.each(cases)("%s", async (_, route, shape) => {
  const { person, input } = await attemptsOn(route, shape);
  for (const [type, text] of route.body || route.consumes ? RAW_BODIES : []) {
    const pending = send(person, route, { ...input, body: undefined })
      .type(type)
      .send(text);
    await check(pending, `a body of ${type}`);
  }
  const undecodable = route.path.replace(/:\w+/g, "%E0%A4%A");
  await check(person[route.method](`${undecodable}?q=%&q=%00&limit[a]=1`), "a broken address");
  expect(faults).toEqual([]);
});
