// Questions and answers that are sent with a tap. A comment stores the key beside the English text,
// so never reuse a key for another meaning. `from` and `to` are the sides that each is offered for.

const { msg } = require("./language");

const asks = (from, to, text) => ({ from: [from], to, text, question: true });
const says = (from, to, text) => ({ from, to, text, question: false });

const ANYONE = ["owner", "staff", "contractor"];
const answers = (text) => ({ ...says(ANYONE, ANYONE, text), onlyAnswers: true });

const READY_COMMENTS = {
  whereExactly: asks("contractor", ["owner", "staff"], msg("Where exactly is it?")),
  sendPhoto: {
    ...asks("contractor", ["owner"], msg("Can you send a photo from further back?")),
    from: ["contractor", "staff"],
  },
  clearArea: asks("contractor", ["owner"], msg("Can you clear the area before we come?")),
  whichMaterial: asks("contractor", ["staff"], msg("Which material or colour should we use?")),
  whenRepair: {
    ...asks("owner", ["contractor", "staff"], msg("When will this be repaired?")),
    from: ["owner", "staff"],
  },
  howLong: asks("owner", ["contractor"], msg("How long will the work take?")),
  whichSpot: asks("staff", ["owner"], msg("Where exactly is it?")),
  stillHappening: asks("staff", ["owner"], msg("Is this still happening?")),

  yes: answers(msg("Yes.")),
  no: answers(msg("No.")),
  seePhoto: answers(msg("Please see the photo.")),
  markedWithTape: says(["owner", "staff"], ["contractor"], msg("It is marked with tape.")),
  goAhead: says(["owner", "staff"], ["contractor"], msg("Please go ahead with the repair.")),
  thisWeek: says(["contractor"], ["owner", "staff"], msg("We will come this week.")),
  underAnHour: says(["contractor"], ["owner"], msg("It takes less than an hour.")),
  partsOrdered: says(["contractor", "staff"], ["owner", "staff"], msg("The parts are on order.")),
  letItDry: says(
    ["contractor"],
    ["owner"],
    msg("Please keep it dry and do not touch it for a day."),
  ),
  lookingIntoIt: says(["staff"], ["owner", "contractor"], msg("We are looking into it.")),
};

/** The keys that `from` is offered for `to`, which differ if `to` waits for an answer. */
const readyKeysFor = (from, to, answering) =>
  Object.keys(READY_COMMENTS).filter((key) => {
    const ready = READY_COMMENTS[key];
    const fits = answering ? !ready.question : !ready.onlyAnswers;
    return fits && ready.from.includes(from) && ready.to.includes(to);
  });

module.exports = { READY_COMMENTS, readyKeysFor };
