// Warns staff once slots reach a year whose public holidays are not all bundled.

import { useIncompleteYear } from "../../hooks/bookingQueries";
import { Notice } from "../shared";

export default function IncompleteYearNotice({ developmentId, onOpen }) {
  const { data: year } = useIncompleteYear(developmentId);
  if (!year) return null;
  return (
    <Notice
      tone="warning"
      title={`Some holidays for ${year} are missing`}
      action={onOpen && { title: "Check holidays", onPress: onOpen }}
    >
      {`Slots now reach into ${year}. Check the Ministry of Manpower's list and add any date that is not in the app.`}
    </Notice>
  );
}
