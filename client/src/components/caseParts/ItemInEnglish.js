// The catalogue's English for a defect's room and item, beneath their translation.

import { InEnglish } from "../shared";
import { isNamedByNote } from "./jobWords";

export default function ItemInEnglish({ defect }) {
  return <InEnglish terms={[defect.room, !isNamedByNote(defect) && defect.item]} />;
}
