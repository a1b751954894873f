// Steps that the access tests share, each taken through the real routes.

const { randomUUID } = require("node:crypto");
const db = require("../../database");
const { api } = require("./server");

const PASSWORD = "tembusu leaves 12";

const newEmail = () => `${randomUUID()}@example.com`;
const codeOf = (link) => link.split("/").at(-1);

/** Invites a new owner to the site's first unit, unless `fields` say otherwise. */
async function invite({ staff, developmentId, unit }, fields = {}) {
  const { role = "owner" } = fields;
  const unitId = role === "owner" ? unit.id : undefined;
  const details = { developmentId, role, unitId, email: newEmail(), ...fields };
  return (await staff.post("/invites", details).expect(201)).body.invite;
}

const accept = (code, fields) =>
  api().post("/invites/accept", {
    code,
    displayName: "Tan Mei Ling",
    credential: { password: PASSWORD },
    ...fields,
  });

const preview = (code) => api().post("/invites/preview", { code });

/** Invites someone and accepts. Gives their tokens and user, and calls the API as them. */
async function join(site, fields) {
  const { body } = await accept((await invite(site, fields)).code).expect(201);
  return { ...body, email: body.user.email, ...api(body.accessToken) };
}

/** The address of a user's membership of the site. */
async function membershipPath({ staff, developmentId }, { id }) {
  const { body } = await staff.get("/memberships", { developmentId });
  return `/memberships/${body.memberships.find(({ userId }) => userId === id).id}`;
}

const signIn = (email, password = PASSWORD) => api().post("/auth/sign-in", { email, password });

const paste = (person, path, query, text) =>
  person.post(path).query(query).type("text/csv").send(text);

/** Stands in for the passing of time. */
const expireAll = (table) =>
  db.rows(`UPDATE ${table} SET expires_at = now() - interval '1 second'`);

const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

module.exports = {
  PASSWORD,
  newEmail,
  codeOf,
  invite,
  accept,
  preview,
  join,
  membershipPath,
  signIn,
  paste,
  expireAll,
  statusesOf,
};
