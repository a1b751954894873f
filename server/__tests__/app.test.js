const { guardedRouter } = require("../routes/guardedRouter");
const { useServer, api } = require("./support/server");

useServer();

test("health needs no session", async () => {
  await api().get("/health").expect(200, { status: "ok" });
});

test("an unknown API address is a JSON 404", async () => {
  const { body } = await api().get("/nowhere").expect(404);
  expect(body).toEqual({ error: "That address was not found.", code: "notFound" });
});

test("a route that names no roles cannot be declared", () => {
  expect(() => guardedRouter().get("/open", { summary: "Open" }, () => {})).toThrow(/roles/);
});
