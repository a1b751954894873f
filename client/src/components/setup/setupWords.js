// Words and field settings that several set-up screens share.

import { LIMITS } from "handover-rules/limits";

export const ROLE_LABELS = { owner: "Owner", contractor: "Contractor", staff: "Staff" };

export const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));

export const NAME_FIELD = { maxLength: LIMITS.labelLength };
export const NUMBER_FIELD = { inputMode: "numeric", maxLength: 4 };

export const missing = (text, message) => (text.trim() ? null : message);

export const joinDetails = (...details) => details.filter(Boolean).join(" · ");

/** Where an invite or membership belongs: its unit, or its role and company. */
export const placeOfPerson = ({ unitRef, role, companyName }) =>
  unitRef ?? joinDetails(ROLE_LABELS[role], companyName);

/** The rows whose text has every word that was searched for. */
export function matching(rows, search, textOf) {
  const words = search.toLowerCase().split(/\s+/);
  return rows.filter((row) => {
    const text = textOf(row).toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
