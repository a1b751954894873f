// Words and field settings that several set-up screens share.

import { LIMITS } from "handover-rules/limits";
import { optionsOf } from "../../utils/options";
import { joinDetails, ROLE_LABELS } from "../../utils/words";

export const ROLE_OPTIONS = optionsOf(ROLE_LABELS);

export const NAME_FIELD = { maxLength: LIMITS.labelLength };
export const NUMBER_FIELD = { inputMode: "numeric", maxLength: 4 };

export const missing = (text, message) => (text.trim() ? null : message);

/** Where an invite or membership belongs: its unit, or its role and company. */
export const placeOfPerson = ({ unitRef, role, companyName }) =>
  unitRef ?? joinDetails(ROLE_LABELS[role], companyName);
