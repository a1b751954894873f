// A defect's status, and what else stands out about it.

import { CANT_DO_LABELS } from "handover-rules/defectTerms";
import { t } from "handover-rules/language";
import { isRework } from "handover-rules/statusFlow";
import { useUser } from "../../context/SessionContext";
import PendingBadge from "../outbox/PendingBadge";
import { questionMarksOf } from "./questionMarks";
import StatusChip from "./StatusChip";
import { lacksPhoto, NO_PHOTO_MARK, stickerMark } from "./stickerMarks";
import { Chip, Row } from "../shared";

function marksOf(defect) {
  const { status, blockedReason, severity } = defect;
  if (status === "closed") {
    return defect.disputedAt
      ? [{ label: t("Disputed"), tone: "danger", icon: "alert-circle" }]
      : [];
  }
  return [
    isRework(defect) && { label: t("Rework"), tone: "danger", icon: "rotate-ccw" },
    blockedReason && { label: t(CANT_DO_LABELS[blockedReason]), tone: "warning", icon: "slash" },
    defect.noticeOn && { label: t("Owner’s notice"), tone: "danger", icon: "file-text" },
    severity === "high" && { label: t("High severity"), tone: "danger", icon: "alert-triangle" },
    lacksPhoto(defect) && { ...NO_PHOTO_MARK, label: t(NO_PHOTO_MARK.label) },
  ].filter(Boolean);
}

export default function DefectChips({ defect, children }) {
  const { role } = useUser();
  return (
    <Row wrap gap="xs">
      {!defect.unsent && <StatusChip status={defect.status} closedHow={defect.closedHow} />}
      {[...questionMarksOf(defect, role), ...marksOf(defect), stickerMark(defect)]
        .filter(Boolean)
        .map((mark) => (
          <Chip key={mark.label} {...mark} />
        ))}
      <PendingBadge row={defect} />
      {children}
    </Row>
  );
}
