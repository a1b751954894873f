// Hands one of the server's calendar files to the share sheet, or downloads it in a browser.

import { t } from "handover-rules/language";
import { ExportButton } from "../shared";

export default function AddToCalendarButton({ path, ...button }) {
  return (
    <ExportButton
      compact
      icon="calendar"
      title={t("Add to calendar")}
      path={path}
      filename={path.split("/").at(-1)}
      mimeType="text/calendar"
      {...button}
    />
  );
}
