// Refuses a pasted list as a whole, naming each bad line.

const { countOf } = require("../../../rules/wording");
const { invalid } = require("../../errors");

/** Does nothing when there are no problems. */
module.exports = function refuseBadLines(problems, done = "added") {
  if (problems.length === 0) return;
  throw invalid(`Nothing was ${done}. Fix ${countOf(problems.length, "line")} and try again.`, {
    code: "badLines",
    problems: problems.toSorted((a, b) => a.line - b.line),
  });
};
