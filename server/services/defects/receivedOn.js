// Checks the earlier day of receipt that a lodgement may give.

const { receivedOnProblem } = require("../../../rules/clocks");
const { forbidden, invalid } = require("../../errors");

module.exports = function requireReceivedOn(caller, receivedOn, today) {
  if (!receivedOn) return;
  if (caller.role !== "staff") throw forbidden("Only staff can give the day it was received.");
  const problem = receivedOnProblem(receivedOn, today);
  if (problem) throw invalid(problem);
};
