// The end of the defects liability period, if staff have entered it.

import { formatDay } from "handover-rules/dates";
import { plural, t } from "handover-rules/language";
import { daysRemaining } from "handover-rules/targets";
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
        title={t("Liability period ended {date}", { date: formatDay(endsOn) })}
      >
        {t("You can still lodge a defect. It is flagged for your managing agent to consider.")}
      </Notice>
    );
  }
  return (
    <Notice
      tone={days <= ENDING_SOON_DAYS ? "warning" : "primary"}
      icon="shield"
      title={t("Liability period ends {date}", { date: formatDay(endsOn) })}
    >
      {days === 0
        ? t("That is today. Lodge your defects by then.")
        : plural(
            days,
            "That is in {count} day. Lodge your defects by then.",
            "That is in {count} days. Lodge your defects by then.",
          )}
    </Notice>
  );
}
