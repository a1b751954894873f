// How an invite's state reads, and what has kept it from reaching its person.

import { formatInstant } from "handover-rules/dates";

export const INVITE_STATES = {
  waiting: { label: "Waiting", tone: "warning" },
  accepted: { label: "Accepted", tone: "success" },
  expired: { label: "Expired", tone: "danger" },
  revoked: { label: "Revoked", tone: "neutral" },
};

const withMail = (wanted) => (invite) => invite.state === "waiting" && invite.mailState === wanted;

/** The most pressing first. */
export const TROUBLES = {
  needsLink: { label: "Needs a link", tone: "danger", test: ({ needsLink }) => needsLink },
  failed: { label: "Email failed", tone: "danger", test: withMail("failed") },
  delayed: { label: "Email delayed", tone: "warning", test: withMail("delayed") },
};

export function chipOf(invite) {
  const trouble = Object.values(TROUBLES).find(({ test }) => test(invite));
  const { label, tone } = trouble ?? INVITE_STATES[invite.state];
  return { label, tone };
}

const MAIL_PROBLEMS = {
  address: "The mail server says that there is no such address.",
  refused: "The mail server refused it.",
  quota: "The mail server's sending limit has been reached.",
  settings: "The mail server rejects our sign-in or sender. Tell whoever runs this server.",
  outage: "The mail server cannot be reached.",
};

export const mailProblemOf = ({ mailProblem }) =>
  MAIL_PROBLEMS[mailProblem] ?? "The cause was not recorded.";

function describeMail(invite) {
  switch (invite.mailState) {
    case "queued":
      return "Its email is in line to be sent.";
    case "sent":
      return "It has been emailed.";
    case "delayed":
      return `Its email is delayed, and will be tried again. ${mailProblemOf(invite)}`;
    case "failed":
      return `Its email failed. ${mailProblemOf(invite)} You can share the link yourself.`;
    default:
      return "No email is sent, so share the link yourself.";
  }
}

export const LOST_LINK = "Links end when the staff member who was shown them leaves.";

export function describeInvite(invite, timezone) {
  const { state, needsLink, expiresAt, usedAt } = invite;
  const day = (instant) => formatInstant(instant, timezone, "D MMM YYYY");
  if (state === "accepted") return `Accepted on ${day(usedAt)}.`;
  if (state === "expired") return `Expired on ${day(expiresAt)}. Reissue it for a new link.`;
  if (state === "revoked") return "Its links no longer work. Reissue it for a new one.";
  const delivery = needsLink ? `It needs a new link. ${LOST_LINK}` : describeMail(invite);
  return `Valid until ${day(expiresAt)}. ${delivery}`;
}
