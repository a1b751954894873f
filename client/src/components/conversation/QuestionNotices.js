// What waits for this user at the top of a case or a job: each question to answer, and the last word
// said to them.

import { askersOf } from "handover-rules/conversation";
import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import { Notice } from "../shared";
import { ASKS, WROTE, englishOf, textOf } from "./conversationWords";
import { questionFrom } from "./questions";
import useWriting from "./useWriting";

function wordsOf(comment) {
  if (!comment) return t("The question shows here once it has loaded.");
  const [shown, english] = [textOf(comment), englishOf(comment)];
  if (english && english !== shown) return `${shown}\n${english}`;
  return shown || t("See the photo below.");
}

/** The latest comment, if it is to this side and the case has not closed or begun again since. */
function lastWordTo(role, { round, status, closedAt, pending }, comments = []) {
  const last = comments.at(-1);
  if (pending || last?.kind !== "comment" || last.to !== role || last.authorRole === role)
    return null;
  const isCurrent = status === "closed" ? closedAt && last.at > closedAt : last.round === round;
  return isCurrent ? last : null;
}

export default function QuestionNotices({ defect, comments }) {
  const { role } = useUser();
  const { begin } = useWriting(defect);
  const askers = askersOf(defect, role);
  const last = lastWordTo(role, defect, comments);
  const isAsked = last?.question && askers.includes(last.authorRole);
  return (
    <>
      {askers.map((from) => (
        <Notice
          key={from}
          tone="accent"
          icon="help-circle"
          title={t(ASKS[role][from])}
          action={{ title: t("Answer"), variant: "primary", onPress: () => begin(from) }}
        >
          {wordsOf(questionFrom(from, role, comments))}
        </Notice>
      ))}
      {last && !isAsked ? (
        <Notice icon="message-circle" title={t(WROTE[role][last.authorRole])}>
          {wordsOf(last)}
        </Notice>
      ) : null}
    </>
  );
}
