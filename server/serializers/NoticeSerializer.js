// Words the mails that tell a user what is new or coming. A `reader` is `{ email, caller }`.

const { KIND_LABELS } = require("../../rules/bookings");
const { formatDay, formatInstant } = require("../../rules/dates");
const { placeOf } = require("../../rules/unitRefs");
const { countOf } = require("../../rules/wording");
const { publicOrigin } = require("../config/settings");
const { letter } = require("./LetterSerializer");

const MOST_MESSAGES = 10;

const button = (label, path) => ({ label, link: publicOrigin() + path, look: "button" });

const notice = ({ email }, subject, parts) =>
  letter(email, subject, ...parts, {
    ...button("Turn these emails off", "/account"),
    look: "quiet",
  });

/** The app opens a message's link as it would a tap on that message. */
function listed(messages) {
  const rest = messages.length - MOST_MESSAGES;
  return [
    ...messages
      .slice(0, MOST_MESSAGES)
      .flatMap(({ id, text }) => [text, button("Open", `/messages?open=${id}`)]),
    ...(rest > 0 ? [button(`See ${countOf(rest, "more message")}`, "/messages")] : []),
  ];
}

const ownersStop = ({ kind, unitRef, defectId }, time) =>
  kind === "visit"
    ? [`${time}: a contractor comes to ${unitRef}.`, button("See the visit", `/cases/${defectId}`)]
    : [`${time}: ${KIND_LABELS[kind]} for ${unitRef}.`, button("See the booking", "/appointments")];

class NoticeSerializer {
  static unread(reader, messages) {
    const subject = `You have ${countOf(messages.length, "unread message")} on Handover`;
    return notice(reader, subject, listed(messages));
  }

  static change(reader, messages) {
    const isVisit = messages[0].kind === "visit";
    const subject = isVisit ? "A visit has been set or changed" : "News of your appointment";
    return notice(reader, subject, listed(messages));
  }

  static recall(reader, { site, day, stops }) {
    const timeOf = ({ at }) => formatInstant(at, site.timezone, "h:mm a");
    const parts =
      reader.caller.role === "contractor"
        ? [
            ...stops.map((stop) => `${timeOf(stop)}: visit to ${placeOf(stop)}.`),
            button("See your day", `/day?date=${day}`),
          ]
        : stops.flatMap((stop) => ownersStop(stop, timeOf(stop)));
    const date = formatDay(day, "dddd D MMMM");
    return notice(reader, `Reminder for ${date}`, [`On ${date} at ${site.name}:`, ...parts]);
  }
}

module.exports = NoticeSerializer;
