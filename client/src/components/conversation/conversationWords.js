// How comments, their writers and their readers are put to each side.

import { msg, t } from "handover-rules/language";
import { READY_COMMENTS } from "handover-rules/readyComments";

/** An installed app can be older than its server, and so meet a key that it does not know. */
export const textOf = ({ ready, text }) => t(READY_COMMENTS[ready]?.text) ?? text;

/** Undefined for typed words, which are never translated. */
export const englishOf = ({ ready }) => READY_COMMENTS[ready]?.text;

/** By who writes, and then to whom. */
export const ADDRESSEE_LABELS = {
  owner: { contractor: msg("Contractor"), staff: msg("Managing agent") },
  contractor: { owner: msg("Owner"), staff: msg("Staff") },
  staff: { owner: msg("Owner"), contractor: msg("Contractor"), staff: "Staff only" },
};

/** By who writes, and then to whom. */
export const READERS = {
  owner: {
    contractor: msg(
      "The contractor and your managing agent read this. Names, phone numbers and writing in photos are hidden from the contractor.",
    ),
    staff: msg("Your managing agent reads this. The contractor does not."),
  },
  contractor: {
    owner: msg("The owner and staff read this. The owner sees it under your firm's name."),
    staff: msg("Staff read this. The owner does not, nor does any other firm."),
  },
  staff: {
    owner: "The owner and staff read this. The contractor does not.",
    contractor:
      "The contractor and staff read this. Names, phone numbers and writing in photos are hidden from the contractor. The owner does not see it.",
    staff: "Only staff read this.",
  },
};

/** By who wrote, and then to whom. */
const HEADINGS = {
  owner: { contractor: msg("Owner to the contractor"), staff: msg("Owner to staff") },
  contractor: { owner: msg("Contractor to the owner"), staff: msg("Contractor to staff") },
  staff: {
    owner: msg("Staff to the owner"),
    contractor: msg("Staff to the contractor"),
    staff: "Note for staff only",
  },
};

const FROM_A_FIRM = {
  owner: (firmName) => t("{firm} to the owner", { firm: firmName }),
  staff: (firmName) => t("{firm} to staff", { firm: firmName }),
};

const OF_A_DISPUTE = { dispute: msg("Closure disputed"), uphold: msg("Closure upheld by staff") };

export function headingOf({ kind, authorRole, to, firmName, earlierFirm }) {
  if (OF_A_DISPUTE[kind]) return t(OF_A_DISPUTE[kind]);
  if (earlierFirm) return t("An earlier contractor to the owner");
  return firmName ? FROM_A_FIRM[to](firmName) : t(HEADINGS[authorRole][to]);
}

/** By who reads, and then who asked. */
export const ASKS = {
  owner: { contractor: msg("The contractor asks"), staff: msg("Your managing agent asks") },
  contractor: { owner: msg("The owner asks"), staff: msg("Staff ask") },
  staff: {
    owner: msg("The owner asks"),
    contractor: msg("The contractor asks"),
    staff: "A question among staff",
  },
};

/** By who reads, and then who wrote. */
export const WROTE = {
  owner: { contractor: msg("The contractor wrote"), staff: msg("Your managing agent wrote") },
  contractor: { owner: msg("The owner wrote"), staff: msg("Staff wrote") },
  staff: { owner: msg("The owner wrote"), contractor: msg("The contractor wrote") },
};
