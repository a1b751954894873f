// Words that screens of every role share.

import { msg } from "handover-rules/language";

export const ROLE_LABELS = {
  owner: msg("Owner"),
  contractor: msg("Contractor"),
  staff: msg("Staff"),
};

export const PHASE_LABELS = { before: msg("Before"), after: msg("After"), comment: msg("Comment") };

/** "Kitchen · Floor", leaving out the details that are absent. */
export const joinDetails = (...details) => details.filter(Boolean).join(" · ");

/** What is said of a change until the server has accepted it. */
export const WAITING_TO_SEND = msg("Saved, waiting to send");
