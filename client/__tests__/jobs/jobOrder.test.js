import { filterJobs, othersAtStop, stopsInWorkOrder } from "../../src/components/jobs/jobOrder";

const timezone = "Asia/Singapore";

const job = (caseNumber, unitRef, fields) => ({
  id: `job-${caseNumber}`,
  caseNumber,
  unitRef,
  developmentName: "Tembusu Rise",
  timezone,
  room: "Kitchen",
  category: "Floor",
  item: "Hollow tile",
  locationNote: "",
  status: "assigned",
  round: 1,
  targetDate: "2027-01-20",
  visitAt: null,
  ...fields,
});

const numbersOf = (jobs) => jobs.map(({ caseNumber }) => caseNumber);

test("units come in order of visit, then target, then up the block, and keep their jobs together", () => {
  const stops = stopsInWorkOrder([
    job(1, "Blk 12 #10-01"),
    job(2, "Blk 2 #03-01"),
    job(3, "Blk 14 #01-01", { targetDate: "2027-01-25" }),
    job(4, "Blk 14 #02-01", { targetDate: "2027-01-10" }),
    job(5, "Blk 14 #01-01", { targetDate: "2027-01-30", visitAt: "2027-01-08T06:00:00.000Z" }),
    job(6, "Blk 14 #09-01", { visitAt: "2027-01-08T01:00:00.000Z" }),
    job(7, "Blk 2 #03-01", { developmentName: "Yishun Grove" }),
  ]);
  expect(stops.map(({ jobs }) => numbersOf(jobs))).toEqual([[6], [5, 3], [4], [2], [1], [7]]);
});

test("the next job is in the same unit, and those passed over come round again", () => {
  const jobs = [1, 2, 3].map((number) => job(number, "Blk 12 #05-34"));
  const elsewhere = [job(4, "Blk 12 #05-35"), job(5, "Blk 12 #05-34", { status: "done" })];
  expect(numbersOf(othersAtStop(jobs[1], [...jobs, ...elsewhere]))).toEqual([3, 1]);
});

test("filters combine, and overdue follows each site's own date", () => {
  const jobs = [
    job(1, "Blk 1 #05-34"),
    job(2, "Blk 12 #05-34", { developmentName: "Far Away", timezone: "America/Los_Angeles" }),
    job(3, null, { commonArea: "Car park", level: -1, room: null, targetDate: "2027-02-01" }),
  ];
  const today = { [timezone]: "2027-01-21", "America/Los_Angeles": "2027-01-20" };
  const kept = (filters) => numbersOf(filterJobs(jobs, filters, today));

  expect(kept({ overdue: true })).toEqual([1]);
  expect(kept({ block: "1" })).toEqual([1]);
  expect(kept({ site: "Far Away", search: "05-34 KITCHEN" })).toEqual([2]);
  expect(kept({ search: "b1 car" })).toEqual([3]);
});
