// Comments as entries of a timeline, whether the server has them or they wait on this device.

import { formatInstant } from "handover-rules/dates";
import { t } from "handover-rules/language";
import { joinDetails } from "../../utils/words";
import { englishOf, headingOf, textOf } from "./conversationWords";

const ADDRESSEES = { dispute: "staff", uphold: "owner" };

/** Whether an action's words are kept as a comment. */
export const isSaid = (action) => action === "comment" || action in ADDRESSEES;

function lookOf({ kind, authorRole, to, question }) {
  if (kind === "dispute") return { icon: "alert-circle", tone: "danger" };
  if (kind === "uphold") return { icon: "lock", tone: "neutral" };
  if (question) return { icon: "help-circle", tone: "accent" };
  return authorRole === to
    ? { icon: "lock", tone: "neutral" }
    : { icon: "message-circle", tone: "primary" };
}

/** `isOwn` is false in a preview of what someone else reads. */
export const commentEntry = (comment, timezone, isOwn = comment.mine) => ({
  ...lookOf(comment),
  id: comment.id,
  at: comment.at,
  title: headingOf(comment),
  byline: joinDetails(
    comment.question && t("Question"),
    isOwn ? t("You") : comment.authorName,
    formatInstant(comment.at, timezone, "D MMM YYYY, h:mm a"),
  ),
  note: textOf(comment),
  english: englishOf(comment),
  photos: comment.photos,
});

export function unsentCommentEntry({ id, action, fields, photos }, role) {
  const { to = ADDRESSEES[action], ready, note } = fields;
  return {
    id,
    icon: "upload-cloud",
    tone: "warning",
    title: headingOf({ kind: action, authorRole: role, to }),
    byline: t("You · waiting to be sent"),
    note: textOf({ ready, text: note }),
    english: englishOf({ ready }),
    photos,
  };
}
