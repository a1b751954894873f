// The questions that wait for this user's answer, at the top of a case or a job.

import { askersOf } from "handover-rules/conversation";
import { useUser } from "../../context/SessionContext";
import { Notice } from "../shared";
import { ASKS, textOf } from "./conversationWords";
import { questionFrom } from "./questions";
import useWriting from "./useWriting";

function wordsOf(question) {
  if (!question) return "The question shows here once it has loaded.";
  return textOf(question) || "See the photo below.";
}

export default function QuestionNotices({ defect, comments }) {
  const { role } = useUser();
  const { begin } = useWriting(defect);
  return askersOf(defect, role).map((from) => (
    <Notice
      key={from}
      tone="accent"
      icon="help-circle"
      title={ASKS[role][from]}
      action={{ title: "Answer", variant: "primary", onPress: () => begin(from) }}
    >
      {wordsOf(questionFrom(from, role, comments))}
    </Notice>
  ));
}
