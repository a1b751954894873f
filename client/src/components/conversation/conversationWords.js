// How comments, their writers and their readers are put to each side.

import { READY_COMMENTS } from "handover-rules/readyComments";

/** An installed app can be older than its server, and so meet a key that it does not know. */
export const textOf = ({ ready, text }) => READY_COMMENTS[ready]?.text ?? text;

/** By who writes, and then to whom. */
export const ADDRESSEE_LABELS = {
  owner: { contractor: "Contractor", staff: "Managing agent" },
  contractor: { owner: "Owner", staff: "Staff" },
  staff: { owner: "Owner", contractor: "Contractor", staff: "Staff only" },
};

/** By who writes, and then to whom. */
export const READERS = {
  owner: {
    contractor:
      "The contractor and your managing agent read this. Names, phone numbers and writing in photos are hidden from the contractor.",
    staff: "Your managing agent reads this. The contractor does not.",
  },
  contractor: {
    owner: "The owner and staff read this. The owner sees it under your firm's name.",
    staff: "Staff read this. The owner does not, nor does any other firm.",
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
  owner: { contractor: "Owner to the contractor", staff: "Owner to staff" },
  contractor: { owner: "Contractor to the owner", staff: "Contractor to staff" },
  staff: {
    owner: "Staff to the owner",
    contractor: "Staff to the contractor",
    staff: "Note for staff only",
  },
};

const FROM_A_FIRM = {
  owner: (firmName) => `${firmName} to the owner`,
  staff: (firmName) => `${firmName} to staff`,
};

const OF_A_DISPUTE = { dispute: "Closure disputed", uphold: "Closure upheld by staff" };

export function headingOf({ kind, authorRole, to, firmName, earlierFirm }) {
  if (OF_A_DISPUTE[kind]) return OF_A_DISPUTE[kind];
  if (earlierFirm) return "An earlier contractor to the owner";
  return firmName ? FROM_A_FIRM[to](firmName) : HEADINGS[authorRole][to];
}

/** By who reads, and then who asked. */
export const ASKS = {
  owner: { contractor: "The contractor asks", staff: "Your managing agent asks" },
  contractor: { owner: "The owner asks", staff: "Staff ask" },
  staff: {
    owner: "The owner asks",
    contractor: "The contractor asks",
    staff: "A question among staff",
  },
};

/** By who reads, and then who wrote. */
export const WROTE = {
  owner: { contractor: "The contractor wrote", staff: "Your managing agent wrote" },
  contractor: { owner: "The owner wrote", staff: "Staff wrote" },
  staff: { owner: "The owner wrote", contractor: "The contractor wrote" },
};
