// The runner of scheduled work.

const logger = require("../../config/logger");
const db = require("../../database");
const scheduledJobs = require("../../services/cron");
const { startScheduledWork, runDue } = require("../../services/cron/runner");
const { useServer } = require("../support/server");

useServer();
beforeEach(() => db.rows("DELETE FROM scheduled_work"));

const daily = (more) => ({ name: "daily", schedule: "0 8 * * *", run: jest.fn(), ...more });
const startAndStop = async (jobs) => (await startScheduledWork(jobs))();
const fallDue = () => db.rows("UPDATE scheduled_work SET due_at = now() - interval '3 days'");

test("a job waits for its time on Singapore's clock", async () => {
  const job = daily();
  await startAndStop([job]);
  expect(job.run).not.toHaveBeenCalled();
  const { dueAt } = await db.row("SELECT due_at FROM scheduled_work");
  expect(dueAt.toISOString()).toMatch(/T00:00:00/);
});

test("a job marked atStart runs at every start", async () => {
  const job = daily({ atStart: true });
  await startAndStop([job]);
  await startAndStop([job]);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test("runs that were missed while the server was down become one run at start", async () => {
  const job = daily();
  await startAndStop([job]);
  await fallDue();
  await startAndStop([job]);
  await startAndStop([job]);
  expect(job.run).toHaveBeenCalledTimes(1);
});

test("a due job runs once, however many look at the same moment", async () => {
  const job = daily();
  await startAndStop([job]);
  await fallDue();
  await Promise.all(Array.from({ length: 8 }, () => runDue([job])));
  expect(job.run).toHaveBeenCalledTimes(1);
});

test("a job that fails holds up no other, and is tried again when its claim lapses", async () => {
  const logged = jest.spyOn(logger, "error").mockImplementation(() => {});
  const failing = daily({ atStart: true, run: jest.fn().mockRejectedValueOnce(new Error("no")) });
  const other = daily({ name: "other", atStart: true });
  await startAndStop([failing, other]);
  await runDue([failing]);
  expect(failing.run).toHaveBeenCalledTimes(1);
  expect(other.run).toHaveBeenCalledTimes(1);
  expect(logged).toHaveBeenCalledTimes(1);

  await db.rows("UPDATE scheduled_work SET claimed_until = now() - interval '1 second'");
  await runDue([failing]);
  expect(failing.run).toHaveBeenCalledTimes(2);
});

test("every real job has a name of its own, and runs to its end", async () => {
  await startAndStop(scheduledJobs.map((job) => ({ ...job, atStart: true })));
  const done = await db.rows("SELECT name FROM scheduled_work WHERE claimed_until IS NULL");
  expect(done).toHaveLength(scheduledJobs.length);
});
