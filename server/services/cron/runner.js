// Runs scheduled work. The database holds each job's due time, so one process claims each run,
// and a run that fell due while every process was down happens at the next start.

const cron = require("node-cron");
const { SINGAPORE } = require("../../../rules/dates");
const logger = require("../../config/logger");
const db = require("../../database");
const { patiently } = require("../../database/queryDeadline");

/** A run that fails, or whose process dies, is tried again after this long. */
const CLAIM = "15 minutes";

function nextRunOf({ schedule }) {
  const task = cron.createTask(schedule, () => {}, { timezone: SINGAPORE });
  const [next] = task.getNextRuns(1);
  task.destroy();
  return next;
}

async function runIfDue(job) {
  const claimed = await db.row(
    `UPDATE scheduled_work SET claimed_until = now() + $claim::interval
     WHERE name = $name AND due_at <= $now AND (claimed_until IS NULL OR claimed_until <= now())
     RETURNING name`,
    { name: job.name, now: new Date(), claim: CLAIM },
  );
  if (!claimed) return;
  await patiently(() => job.run());
  await db.rows(
    "UPDATE scheduled_work SET due_at = $next, claimed_until = NULL WHERE name = $name",
    { name: job.name, next: nextRunOf(job) },
  );
  logger.info({ job: job.name }, "scheduled work done");
}

async function runDue(jobs) {
  for (const job of jobs) {
    await runIfDue(job).catch((err) =>
      logger.error({ err, job: job.name }, "scheduled work failed"),
    );
  }
}

/**
 * Runs what is due now, then looks again every minute.
 * @returns a function that stops the looking and waits for any run under way.
 */
async function startScheduledWork(jobs) {
  // No other process can be using an embedded database, so any claim is a dead one's.
  if (db.embedded) await db.rows("UPDATE scheduled_work SET claimed_until = NULL");
  for (const job of jobs) {
    await db.rows(
      `INSERT INTO scheduled_work (name, due_at) VALUES ($name, $due)
       ON CONFLICT (name) DO UPDATE SET due_at = least(scheduled_work.due_at, $due)`,
      { name: job.name, due: job.atStart ? new Date() : nextRunOf(job) },
    );
  }
  await runDue(jobs);

  let underWay;
  const timer = cron.schedule("* * * * *", () => (underWay = runDue(jobs)), {
    noOverlap: true,
    suppressMissedWarning: true,
    logger,
  });
  return async () => {
    await timer.destroy();
    await underWay;
  };
}

module.exports = { startScheduledWork, runDue };
