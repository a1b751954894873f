// Every action on a defect, by name. An action has:
//   by(role, defect)          whether that role may take it
//   byMainContractor?         a main contractor may take it on the job of a firm under it
//   from, fromFor?            the statuses that it starts from, and narrower ones for a role
//   when?(defect)             whatever else must hold of the defect
//   to?                       the status that it leads to
//   newRound?                 it sends the work back to the contractor
//   anyRound?                 it still applies when the defect has gone on to a later round
//   wholeUnit?                it applies to all that the same firm has yet to do in the unit
//   addsPhotos?               the phase in which its photos join the defect's
//   change?(defect, facts)    the defect's own fields that it sets; undefined ones stay as they are
//   related?(defect, facts)   what it changes of all that is stored apart and read with the defect
//   soAlready?(defect, facts) whether it succeeds with nothing to do or record

module.exports = {
  ...require("./assignment"),
  ...require("./closure"),
  ...require("./conversation"),
  ...require("./corrections"),
  ...require("./covers"),
  ...require("./latePhotos"),
  ...require("./notice"),
  ...require("./redaction"),
  ...require("./repair"),
  ...require("./schedule"),
  ...require("./triage"),
  ...require("./visits"),
  ...require("./wording"),
};
