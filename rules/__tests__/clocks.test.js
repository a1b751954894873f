// Worked examples of the one month, an owner's notice and its amount.

const clocks = require("../clocks");
const { SINGAPORE, dayOf } = require("../dates");

test.each([
  ["2027-01-15T02:00:00Z", "2027-01-15", "2027-02-15"],
  ["2027-01-31T15:59:59Z", "2027-01-31", "2027-02-28"],
  ["2027-01-31T16:00:00Z", "2027-02-01", "2027-03-01"],
  ["2027-01-29T02:00:00Z", "2027-01-29", "2027-02-28"],
  ["2028-01-31T02:00:00Z", "2028-01-31", "2028-02-29"],
  ["2027-02-28T02:00:00Z", "2027-02-28", "2027-03-28"],
  ["2027-03-31T02:00:00Z", "2027-03-31", "2027-04-30"],
  ["2027-12-31T15:59:59Z", "2027-12-31", "2028-01-31"],
  ["2027-12-31T16:00:00Z", "2028-01-01", "2028-02-01"],
])("lodged at %s, a defect is received on %s and due by %s", (at, receivedOn, rectifyBy) => {
  const lodged = { lodgedOn: dayOf(at, SINGAPORE), targetDate: "2028-06-01" };
  expect(clocks.clocksAtLodging(lodged)).toEqual({
    firstTargetDate: "2028-06-01",
    receivedOn,
    rectifyBy,
  });
});

test("an earlier day of receipt starts the month, and leaves the target", () => {
  const lodged = { lodgedOn: "2027-02-03", targetDate: "2027-02-17", receivedOn: "2027-01-30" };
  expect(clocks.clocksAtLodging(lodged)).toEqual({
    firstTargetDate: "2027-02-17",
    receivedOn: "2027-01-30",
    rectifyBy: "2027-02-28",
  });
});

test.each([
  ["2027-02-14", "2027-02-28"],
  ["2027-02-15", "2027-03-01"],
  ["2028-02-15", "2028-02-29"],
  ["2027-12-20", "2028-01-03"],
])("a notice of %s ends on %s", (noticeOn, endsOn) => {
  expect(clocks.noticeEndsOn(noticeOn)).toBe(endsOn);
});

test.each([
  ["850", 85_000, "S$850"],
  [" S$1,200.5 ", 120_050, "S$1,200.50"],
  ["$19.99", 1999, "S$19.99"],
  ["SGD 12,000.", 1_200_000, "S$12,000"],
])("%j is %d cents", (typed, cents, written) => {
  expect(clocks.centsIn(typed)).toBe(cents);
  expect(clocks.formatCents(cents)).toBe(written);
});

test.each(["", "0", "-5", "1,20", "1.234", "1e3", "about 800", "10000000.01"])(
  "%j is no amount",
  (typed) => expect(clocks.centsIn(typed)).toBeNull(),
);
