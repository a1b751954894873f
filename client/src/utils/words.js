// Words that screens of every role share.

export const ROLE_LABELS = { owner: "Owner", contractor: "Contractor", staff: "Staff" };

export const PHASE_LABELS = { before: "Before", after: "After", comment: "Comment" };

/** "Kitchen · Floor", leaving out the details that are absent. */
export const joinDetails = (...details) => details.filter(Boolean).join(" · ");

/** What is said of a change until the server has accepted it. */
export const WAITING_TO_SEND = "Saved, waiting to send";
