// Text that PostgreSQL cannot store is refused as bad input, by whichever way it comes.

const express = require("express");
const supertest = require("supertest");
const db = require("../../database");
const answerErrors = require("../../middleware/answerErrors");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

test("half of a surrogate pair in an invite list is refused with its line", async () => {
  const { staff, developmentId } = await makeSite();
  const list = "Unit,Name,Email\n#05-34,Tan \ud83d,tan@example.com";
  const { body } = await staff
    .post("/invites/import")
    .query({ developmentId })
    .type("text/csv; charset=utf-16le")
    .send(Buffer.from(list, "utf16le"))
    .expect(422);
  expect(body.problems).toEqual([{ line: 2, error: expect.stringContaining("UTF-8") }]);
});

test.each(["a\ud83d", "\ude00b", "a\0"])("%j is a 422 if it reaches the database", async (text) => {
  const app = express()
    .get("/", () => db.rows("SELECT $json::json ->> 0", { json: JSON.stringify([text]) }))
    .use(answerErrors);
  expect((await supertest(app).get("/").expect(422)).body.error).toMatch(/cannot be stored/);
});
