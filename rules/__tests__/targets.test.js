const { execFileSync } = require("node:child_process");
const fc = require("fast-check");
const { SINGAPORE, addDays, todayIn } = require("../dates");
const { daysRemaining, isOverdue, targetDateFor } = require("../targets");
const { cases } = require("./fixtures/targets.json");

// A process's timezone is fixed when it starts, so each zone gets a process of its own.
const SCRIPT = `
  const { SINGAPORE, todayIn } = require("../dates");
  const { targetDateFor, daysRemaining, daysRemainingLabel } = require("../targets");
  console.log(JSON.stringify(require("./fixtures/targets.json").cases.map((each) => {
    const target = targetDateFor(each.lodgedAt, each.repairDays, SINGAPORE);
    return [target, daysRemainingLabel(daysRemaining(target, todayIn(SINGAPORE, each.now)))];
  })));`;

test.each(["UTC", "America/Los_Angeles", "Pacific/Kiritimati"])(
  "targets on a machine in %s",
  (TZ) => {
    const printed = execFileSync(process.execPath, ["-e", SCRIPT], { cwd: __dirname, env: { TZ } });
    expect(JSON.parse(printed)).toEqual(cases.map(({ targetDate, label }) => [targetDate, label]));
  },
);

test("a defect has all its repair days when lodged, and is overdue only after the last", () => {
  const instants = fc.date({ min: new Date("2026"), max: new Date("2060"), noInvalidDate: true });
  fc.assert(
    fc.property(instants, fc.nat(365), (lodgedAt, repairDays) => {
      const today = new Intl.DateTimeFormat("en-CA", { timeZone: SINGAPORE }).format(lodgedAt);
      const targetDate = targetDateFor(lodgedAt, repairDays, SINGAPORE);
      const overdueOn = (status, days) => isOverdue({ status, targetDate }, addDays(today, days));
      expect(todayIn(SINGAPORE, lodgedAt)).toBe(today);
      expect(daysRemaining(targetDate, today)).toBe(repairDays);
      expect(overdueOn("done", repairDays)).toBe(false);
      expect(overdueOn("done", repairDays + 1)).toBe(true);
      expect(overdueOn("closed", repairDays + 1)).toBe(false);
    }),
    { seed: 14 },
  );
});
