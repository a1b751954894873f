// The rounds before this one: what was shown, what was done, and why it was not accepted.

import { t } from "handover-rules/language";
import { earlierAttemptsOf } from "../caseParts/jobHistory";
import BeforeAfter from "../photos/BeforeAfter";
import { Card, Fact } from "../shared";
import { returnTitleOf } from "./JobNotices";

export default function EarlierAttempts({ job, notes }) {
  return earlierAttemptsOf(job, notes).map(({ round, before, after, returnNote }) => (
    <Card
      key={round}
      title={job.round > 2 ? t("Attempt {number}", { number: round }) : t("Earlier attempt")}
    >
      <BeforeAfter before={before} after={after} />
      {returnNote ? <Fact label={returnTitleOf(returnNote, job)}>{returnNote.text}</Fact> : null}
    </Card>
  ));
}
