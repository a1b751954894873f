const { hasPassed, visitsOf } = require("../visits");

const at = (hour) => `2027-01-11T0${hour}:00:00.000Z`;

test("each visit of the jobs under repair is listed once, soonest first", () => {
  const jobs = [
    { id: 1, status: "assigned", visitAt: at(6) },
    { id: 2, status: "inProgress", visitAt: at(1) },
    { id: 3, status: "assigned", visitAt: at(6) },
    { id: 4, status: "done", visitAt: at(3) },
    { id: 5, status: "assigned", visitAt: null },
  ];
  expect(visitsOf(jobs)).toEqual([
    { visitAt: at(1), defects: [jobs[1]] },
    { visitAt: at(6), defects: [jobs[0], jobs[2]] },
  ]);
});

test("a visit has passed an hour after its time", () => {
  expect(hasPassed({ visitAt: at(1) }, Date.parse(at(2)) - 1)).toBe(false);
  expect(hasPassed({ visitAt: at(1) }, Date.parse(at(2)))).toBe(true);
});
