const fc = require("fast-check");
const { cutoffProblem, mayBecome, stageProblem } = require("../bookings");
const { dayOf, daysBetween, timeOf, todayIn, weekdayOf, addDays } = require("../dates");
const { defectsToAsk, outcomeOfMarks } = require("../inspections");
const { expandTemplates, templateProblem, templatesClash } = require("../slots");

const SEEDED = { seed: 6, numRuns: 150 };
const HOUR = 3_600_000;
const MONDAYS = { kind: "keyCollection", weekday: 1, start: "09:00", end: "10:00", capacity: 2 };

const anInstant = fc
  .integer({ min: Date.parse("2026-01-01"), max: Date.parse("2028-06-01") })
  .map((ms) => new Date(ms));

describe("the cutoff", () => {
  const startsAt = "2027-03-01T01:00:00.000Z";
  const before = (ms) => new Date(Date.parse(startsAt) - ms);

  test("closes changes 10 hours before a booking, and says why", () => {
    expect(cutoffProblem(startsAt, 24, before(10 * HOUR))).toMatch(/until 24 hours before/);
  });

  test("allows a change up to the last millisecond and none after", () => {
    fc.assert(
      fc.property(fc.nat(720), (hours) => {
        expect(cutoffProblem(startsAt, hours, before(hours * HOUR))).toBeNull();
        expect(cutoffProblem(startsAt, hours, before(hours * HOUR - 1))).toMatch(/managing agent/);
      }),
      SEEDED,
    );
  });
});

test.each([
  ["pending", "keyCollection"],
  ["keysCollected", "jointInspection"],
  ["inspected", "jointInspection"],
  ["signedOff", "jointInspection"],
])("a unit that is %s can book only %s", (handoverStatus, kind) => {
  const open = ["keyCollection", "jointInspection"].filter((k) => !stageProblem(k, handoverStatus));
  expect(open).toEqual([kind]);
});

test("only a live booking changes, except that a no-show may still turn up", () => {
  expect(mayBecome({ status: "booked" }, "cancelled")).toBe(true);
  expect(mayBecome({ status: "noShow" }, "attended")).toBe(true);
  expect(mayBecome({ status: "noShow" }, "rescheduled")).toBe(false);
  expect(mayBecome({ status: "cancelled" }, "attended")).toBe(false);
  expect(mayBecome({ status: "attended" }, "cancelled")).toBe(false);
});

describe("expanding templates", () => {
  test("gives each Monday to the sixtieth day, except a holiday", () => {
    const slots = expandTemplates([MONDAYS], {
      timezone: "Asia/Singapore",
      holidays: new Set(["2027-02-08"]),
      now: new Date("2027-01-06T16:30:00Z"),
    });
    expect(slots.map((slot) => slot.date.slice(5))).toEqual(
      "01-11 01-18 01-25 02-01 02-15 02-22 03-01 03-08".split(" "),
    );
    expect(slots[0].startsAt.toISOString()).toBe("2027-01-11T01:00:00.000Z");
  });

  test("keeps to the weekday, clock time, dates and 60 days in any timezone", () => {
    const zones = fc.constantFrom("Asia/Singapore", "America/Los_Angeles", "Pacific/Auckland");
    const weekdays = fc.integer({ min: 1, max: 7 });
    fc.assert(
      fc.property(anInstant, zones, weekdays, fc.nat(30), (now, timezone, weekday, wait) => {
        const today = todayIn(timezone, now);
        const template = { ...MONDAYS, weekday, firstDate: addDays(today, wait) };
        const slots = expandTemplates([template], { timezone, holidays: new Set(), now });

        expect(slots.length).toBeGreaterThanOrEqual(Math.floor((60 - wait) / 7));
        for (const { date, startsAt } of slots) {
          expect([dayOf(startsAt, timezone), timeOf(startsAt, timezone)]).toEqual([date, "09:00"]);
          expect(weekdayOf(date)).toBe(weekday);
          expect(startsAt > now).toBe(true);
          expect(daysBetween(today, date)).toBeGreaterThanOrEqual(wait);
          expect(daysBetween(today, date)).toBeLessThanOrEqual(60);
        }
      }),
      SEEDED,
    );
  });

  test("templates that do not clash never make the same slot", () => {
    const day = fc.option(fc.nat(60).map((days) => addDays("2027-01-04", days)));
    const template = fc
      .record({ firstDate: day, lastDate: day })
      .map((d) => ({ ...MONDAYS, ...d }));
    const options = { timezone: "UTC", holidays: new Set(), now: new Date("2027-01-04") };
    fc.assert(
      fc.property(template, template, (a, b) => {
        fc.pre(!templatesClash(a, b));
        const dates = expandTemplates([a, b], options).map((slot) => slot.date);
        expect(new Set(dates).size).toBe(dates.length);
      }),
      SEEDED,
    );
  });
});

test.each([
  [{ start: "9am" }, /24-hour/],
  [{ end: "24:00" }, /24-hour/],
  [{ end: "09:00" }, /end after/],
  [{ capacity: 0 }, /places/],
  [{ capacity: 1.5 }, /places/],
  [{ firstDate: "2027-02-02", lastDate: "2027-02-01" }, /last date/],
])("a template with %j is refused", (change, sentence) => {
  expect(templateProblem(MONDAYS)).toBeNull();
  expect(templateProblem({ ...MONDAYS, ...change })).toMatch(sentence);
});

test("an inspection asks again only about new defects and those whose status or round moved", () => {
  const marks = ["same", "moved", "reworked"].map((defectId) => ({
    defectId,
    status: "done",
    round: 1,
    accepted: true,
  }));
  const defects = [
    { id: "same", status: "done", round: 1 },
    { id: "moved", status: "closed", round: 1 },
    { id: "reworked", status: "done", round: 2 },
    { id: "new", status: "lodged", round: 1 },
  ];
  expect(defectsToAsk(defects, marks).map(({ id }) => id)).toEqual(["moved", "reworked", "new"]);
  expect(outcomeOfMarks(marks)).toBe("allAccepted");
  expect(outcomeOfMarks([...marks, { accepted: false }])).toBe("outstanding");
});
