// The day on which a defects liability period ends. It may be a holiday, and may be left unset.

import DateField from "../calendar/DateField";

export default function LiabilityField({ site, ...field }) {
  return (
    <DateField
      label="Defects liability period ends"
      developmentId={site.developmentId}
      timezone={site.timezone}
      allowHolidays
      clearable
      {...field}
    />
  );
}
