// Hands one of the server's calendar files to the share sheet, or downloads it in a browser.

import { ExportButton } from "../shared";

export default function AddToCalendarButton({ path, ...button }) {
  return (
    <ExportButton
      compact
      icon="calendar"
      title="Add to calendar"
      path={path}
      filename={path.split("/").at(-1)}
      mimeType="text/calendar"
      {...button}
    />
  );
}
