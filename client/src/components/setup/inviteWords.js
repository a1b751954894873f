// How an invite's state reads.

import { formatInstant } from "handover-rules/dates";

export const INVITE_STATES = {
  waiting: { label: "Waiting", tone: "warning" },
  accepted: { label: "Accepted", tone: "success" },
  expired: { label: "Expired", tone: "danger" },
  revoked: { label: "Revoked", tone: "neutral" },
};

const MAIL_WORDS = {
  queued: "An email is on its way.",
  sent: "It has been emailed.",
  failed: "The email could not be delivered, so check the address or share the link yourself.",
};

export const wasNotDelivered = ({ state, mailState }) =>
  state === "waiting" && mailState === "failed";

export function describeInvite({ state, mailState, expiresAt, usedAt }, timezone) {
  const day = (instant) => formatInstant(instant, timezone, "D MMM YYYY");
  if (state === "accepted") return `Accepted on ${day(usedAt)}.`;
  if (state === "expired") return `Expired on ${day(expiresAt)}. Reissue it for a new link.`;
  if (state === "revoked") return "Its links no longer work. Reissue it for a new one.";
  const delivery = MAIL_WORDS[mailState] ?? "No email is sent, so share the link yourself.";
  return `Valid until ${day(expiresAt)}. ${delivery}`;
}
