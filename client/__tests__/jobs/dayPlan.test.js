import dayPlan from "../../src/components/jobs/dayPlan";

const TODAY = "2027-01-11";

const job = (unitRef, fields) => ({
  unitRef,
  status: "assigned",
  access: "appointment",
  timezone: "Asia/Singapore",
  targetDate: "2027-01-20",
  visitAt: null,
  ...fields,
});

const refsOf = (stops) => stops.map(({ jobs }) => jobs[0].unitRef);

test("visits go by local day and time, and every other unit by its access and soonest target", () => {
  const { visits, withKey, toArrange } = dayPlan(
    [
      job("Afternoon", { visitAt: "2027-01-11T06:00:00.000Z", access: "keyAtOffice" }),
      job("Early", { visitAt: "2027-01-10T23:30:00.000Z" }),
      job("Early", { visitAt: "2027-01-12T02:00:00.000Z" }),
      job("Early"),
      job("Key", { access: "keyAtOffice" }),
      job("Key, late", { access: "keyAtOffice", targetDate: "2027-01-02" }),
      job("Missed", { visitAt: "2027-01-09T02:00:00.000Z" }),
      job("Done", { access: "keyAtOffice", status: "done" }),
    ],
    TODAY,
  );
  expect([...visits.keys()].sort()).toEqual([TODAY, "2027-01-12"]);
  expect(refsOf(visits.get(TODAY))).toEqual(["Early", "Afternoon"]);
  expect(refsOf(withKey)).toEqual(["Key, late", "Key"]);
  expect(refsOf(toArrange)).toEqual(["Missed"]);
});
