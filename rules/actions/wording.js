// Choosing the words that the contractor reads. These change only the contractor's copy.

const { STATUSES, only } = require("./terms");

const atAnyTime = (...roles) => ({ by: only(...roles), from: STATUSES, anyRound: true });

module.exports = {
  hideWords: atAnyTime("owner", "staff"),
  uncoverWords: atAnyTime("staff"),
  rewordText: atAnyTime("staff"),
};
