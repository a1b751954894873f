// What the staff's browser tests share.

const { addDays, SINGAPORE, todayIn } = require("../../rules/dates");

const inDays = (days) => addDays(todayIn(SINGAPORE), days);

/** The checkbox of each case that the queue shows. */
const caseRows = (page) => page.getByRole("checkbox", { name: /^Select case \d+$/ });

const caseRow = (page, { caseNumber }) =>
  page.getByRole("checkbox", { name: `Select case ${caseNumber}`, exact: true });

module.exports = { inDays, caseRows, caseRow };
