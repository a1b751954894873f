// The end of the defects liability period, if staff have entered it.

import { formatDay } from "handover-rules/dates";
import { daysRemaining } from "handover-rules/targets";
import { countOf } from "handover-rules/wording";
import { Notice } from "../shared";

const ENDING_SOON_DAYS = 30;

export default function LiabilityNotice({ endsOn, today }) {
  if (!endsOn) return null;
  const days = daysRemaining(endsOn, today);
  if (days < 0) {
    return (
      <Notice
        tone="neutral"
        icon="shield-off"
        title={`Liability period ended ${formatDay(endsOn)}`}
      >
        You can still lodge a defect. It is flagged for your managing agent to consider.
      </Notice>
    );
  }
  return (
    <Notice
      tone={days <= ENDING_SOON_DAYS ? "warning" : "primary"}
      icon="shield"
      title={`Liability period ends ${formatDay(endsOn)}`}
    >
      {days === 0 ? "That is today." : `That is in ${countOf(days, "day")}.`} Lodge your defects by
      then.
    </Notice>
  );
}
