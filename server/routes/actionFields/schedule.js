// Requests that set a repair's dates.

const { remark } = require("../defectFields");
const { day, instant } = require("../fields");

module.exports = {
  setTarget: { fields: { targetDate: day, note: remark }, bulk: true },
  setVisit: { fields: { visitAt: instant.nullable(), note: remark }, bulk: true },
};
