// Singapore public holidays that are announced or fixed by rule. Estimated dates are left out,
// since a wrong one would close a working day and leave the real holiday open.

/** The list is whole up to this year. Later years lack the holidays that are not yet announced. */
const LAST_COMPLETE_YEAR = 2027;

const SINGAPORE_HOLIDAYS = [
  { date: "2026-01-01", name: "New Year's Day" },
  { date: "2026-02-17", name: "Chinese New Year" },
  { date: "2026-02-18", name: "Chinese New Year" },
  { date: "2026-03-21", name: "Hari Raya Puasa" },
  { date: "2026-04-03", name: "Good Friday" },
  { date: "2026-05-01", name: "Labour Day" },
  { date: "2026-05-27", name: "Hari Raya Haji" },
  { date: "2026-05-31", name: "Vesak Day" },
  { date: "2026-06-01", name: "Vesak Day (in lieu)" },
  { date: "2026-08-09", name: "National Day" },
  { date: "2026-08-10", name: "National Day (in lieu)" },
  { date: "2026-11-08", name: "Deepavali" },
  { date: "2026-11-09", name: "Deepavali (in lieu)" },
  { date: "2026-12-25", name: "Christmas Day" },
  { date: "2027-01-01", name: "New Year's Day" },
  { date: "2027-02-06", name: "Chinese New Year" },
  { date: "2027-02-07", name: "Chinese New Year" },
  { date: "2027-02-08", name: "Chinese New Year (in lieu)" },
  { date: "2027-03-10", name: "Hari Raya Puasa" },
  { date: "2027-03-26", name: "Good Friday" },
  { date: "2027-05-01", name: "Labour Day" },
  { date: "2027-05-17", name: "Hari Raya Haji" },
  { date: "2027-05-20", name: "Vesak Day" },
  { date: "2027-08-09", name: "National Day" },
  { date: "2027-10-28", name: "Deepavali" },
  { date: "2027-12-25", name: "Christmas Day" },
  { date: "2028-01-01", name: "New Year's Day" },
  { date: "2028-01-26", name: "Chinese New Year" },
  { date: "2028-01-27", name: "Chinese New Year" },
  { date: "2028-04-14", name: "Good Friday" },
  { date: "2028-05-01", name: "Labour Day" },
  { date: "2028-08-09", name: "National Day" },
  { date: "2028-12-25", name: "Christmas Day" },
];

module.exports = { LAST_COMPLETE_YEAR, SINGAPORE_HOLIDAYS };
