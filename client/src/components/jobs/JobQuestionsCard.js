// The jobs on which someone waits for the contractor's answer, whichever view they are in.

import { askersOf } from "handover-rules/conversation";
import { plural, t, term } from "handover-rules/language";
import { placeOf } from "handover-rules/unitRefs";
import { useMemo } from "react";
import { tones } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import { ASKS } from "../conversation/conversationWords";
import { Card, IconTile, ListRow } from "../shared";
import useClosedJobs from "./useClosedJobs";
import useOpenJobs from "./useOpenJobs";

/** The rest take their places as these are answered. */
const SHOWN = 3;

const askerOf = (job) => askersOf(job, "contractor").at(-1);

export default function JobQuestionsCard({ onOpen }) {
  const { jobs: open } = useOpenJobs();
  const { jobs: closed } = useClosedJobs();
  const asked = useMemo(() => [...open, ...closed].filter(askerOf), [open, closed]);
  if (asked.length === 0) return null;

  return (
    <Card
      flush
      title={plural(asked.length, "{count} question to answer", "{count} questions to answer")}
    >
      {asked.slice(0, SHOWN).map((job) => (
        <ListRow
          key={job.id}
          title={t(ASKS.contractor[askerOf(job)])}
          detail={joinDetails(placeOf(job), term(job.item))}
          left={
            <IconTile icon="help-circle" color={tones.accent.text} ground={tones.accent.soft} />
          }
          onPress={() => onOpen(job.id)}
        />
      ))}
    </Card>
  );
}
