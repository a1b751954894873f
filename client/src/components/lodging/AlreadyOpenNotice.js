// Says that this item is already open in this room. It may still be another spot, so it only hints.

import { t } from "handover-rules/language";
import { openDefectsLike } from "../../utils/catalogueChoices";
import { Notice } from "../shared";

const MOST_LISTED = 3;

const lineOf = ({ caseNumber, locationNote }) =>
  [caseNumber ? t("Case {number}", { number: caseNumber }) : t("Pending upload"), locationNote]
    .filter(Boolean)
    .join(": ");

export default function AlreadyOpenNotice({ choice, defects }) {
  const open = openDefectsLike(defects, choice);
  if (open.length === 0) return null;
  const lines = [
    ...open.slice(0, MOST_LISTED).map(lineOf),
    open.length > MOST_LISTED && t("and {count} more", { count: open.length - MOST_LISTED }),
    t("Carry on if this is another spot."),
  ];
  return (
    <Notice tone="warning" icon="copy" title={t("Already open in this room")}>
      {lines.filter(Boolean).join("\n")}
    </Notice>
  );
}
