// A form field for a time of day such as "09:00", in quarter hours through the working day.

import { formatInstant, timeOf } from "handover-rules/dates";
import { t } from "handover-rules/language";
import { useMemo } from "react";
import Select from "./Select";

const FIRST_HOUR = 7;
const LAST_HOUR = 22;

const QUARTERS = Array.from(
  { length: (LAST_HOUR - FIRST_HOUR) * 4 + 1 },
  (_, quarter) => new Date(Date.UTC(2000, 0, 1, FIRST_HOUR, quarter * 15)),
);

const optionOf = (instant) => ({
  value: timeOf(instant, "UTC"),
  label: formatInstant(instant, "UTC", "h:mm a"),
});

export default function TimeField(props) {
  const options = useMemo(() => QUARTERS.map(optionOf), []);
  return (
    <Select
      icon="clock"
      options={options}
      placeholder={props.value || t("Choose a time")}
      {...props}
    />
  );
}
