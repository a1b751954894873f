// Every route's real replies, for each role, are exactly what the OpenAPI document publishes.

const routes = require("../../routes/api/v1");
const REPLIES = require("../../routes/replies");
const { departuresFrom, recordReplies } = require("../support/publishedReplies");
const { api, useServer } = require("../support/server");
const callEveryRoute = require("./callEveryRoute");
const { makeMarkedSite } = require("./markedSite");

useServer();
jest.setTimeout(120_000);

let document, replies;

const nameOf = ({ method, path }) => `${method} ${path}`;
const repliesOf = (route) => replies.filter((reply) => nameOf(reply) === nameOf(route));
const hasSucceeded = (route, role) => repliesOf(route).some((reply) => reply.role === role);

beforeAll(async () => {
  const recording = recordReplies();
  ({ replies } = recording);
  document = (await api().get("/openapi.json").expect(200)).body;
  await callEveryRoute(await makeMarkedSite(), hasSucceeded).finally(recording.stop);
});

test("every route is described, and nothing else", () => {
  expect(Object.keys(REPLIES).sort()).toEqual(routes.map(nameOf).sort());
});

test("every route succeeded for each of its roles", () => {
  const untried = routes.flatMap((route) =>
    [route.roles]
      .flat()
      .filter((role) => !hasSucceeded(route, role))
      .map((role) => `${nameOf(route)} for ${role}`),
  );
  expect(untried).toEqual([]);
});

test("no list was only ever seen empty, which would leave its rows unchecked", () => {
  const unseen = routes.flatMap((route) => {
    const fields = repliesOf(route).flatMap(({ body = {} }) => Object.entries(body));
    const lists = fields.filter(([, value]) => Array.isArray(value));
    return lists
      .filter(([name]) => !lists.some(([other, rows]) => other === name && rows.length > 0))
      .map(([name]) => `${nameOf(route)}: ${name}`);
  });
  expect([...new Set(unseen)]).toEqual([]);
});

test("each reply has the published status, type and fields, and no others", () => {
  const departures = replies.flatMap((reply) => departuresFrom(document, reply));
  expect([...new Set(departures)]).toEqual([]);
});

test("a field that is added, dropped, retyped or sent to the wrong role is found", () => {
  const reply = repliesOf({ method: "get", path: "/defects/:id" }).find(
    ({ role }) => role === "staff",
  );
  const { defect } = reply.body;
  const found = (fields, role = "staff") =>
    departuresFrom(document, { ...reply, role, body: { defect: { ...defect, ...fields } } }).join();
  expect(found({})).toBe("");
  expect(found({ photos: [{ ...defect.photos[0], takenBy: "Tan" }] })).toMatch("takenBy");
  expect(found({ workerName: undefined })).toMatch("workerName");
  expect(found({ targetDate: "soon" })).toMatch("targetDate");
  expect(found({}, "owner")).toMatch("contractorNote");
});
