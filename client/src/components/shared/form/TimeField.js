// A form field for a time of day such as "09:00", in quarter hours through the working day.

import { formatInstant } from "handover-rules/dates";
import { t } from "handover-rules/language";
import Select from "./Select";

const FIRST_HOUR = 7;
const LAST_HOUR = 22;

const TIMES = Array.from({ length: (LAST_HOUR - FIRST_HOUR) * 4 + 1 }, (_, quarter) => {
  const instant = new Date(Date.UTC(2000, 0, 1, FIRST_HOUR, quarter * 15));
  return {
    value: formatInstant(instant, "UTC", "HH:mm"),
    label: formatInstant(instant, "UTC", "h:mm a"),
  };
});

export default function TimeField(props) {
  return (
    <Select
      icon="clock"
      options={TIMES}
      placeholder={props.value || t("Choose a time")}
      {...props}
    />
  );
}
