// What else can be done from a case.

import { useNavigation } from "@react-navigation/native";
import { t } from "handover-rules/language";
import { mayAct } from "handover-rules/statusFlow";
import { Fragment, useState } from "react";
import { Card, Divider, ListRow } from "../shared";
import { wasClosedByStaff } from "./ClosureCard";
import NoticeModal from "./NoticeModal";

export default function CaseMenuCard({ defect, role, onWithdraw, onDispute }) {
  const { navigate } = useNavigation();
  const { id, unitId, room, isCommon, unsent } = defect;
  const [noting, setNoting] = useState(false);
  const mayNote = !unsent && mayAct("recordNotice", role, defect);
  const rows = [
    mayAct("dispute", role, defect) &&
      !defect.disputedAt &&
      !wasClosedByStaff(defect) && {
        icon: "alert-circle",
        title: t("The repair has failed"),
        detail: t("Ask your managing agent to reopen it"),
        onPress: onDispute,
      },
    mayAct("correct", role, defect) && {
      icon: "edit-2",
      title: t("Correct"),
      detail: isCommon ? t("Place, description or photos") : t("Room, item, note or photos"),
      onPress: () => navigate("Correct", { id }),
    },
    !isCommon && {
      icon: "copy",
      title: t("Same again"),
      detail: t("For another spot"),
      onPress: () => navigate("Lodge", { sameAs: id }),
    },
    !isCommon && {
      icon: "plus",
      title: t("Lodge another in this room"),
      onPress: () => navigate("Lodge", { unitId, room }),
    },
    !unsent && {
      icon: "eye",
      title: t("What the contractor sees"),
      detail: role === "staff" ? "Reword the note or withhold a photo" : undefined,
      onPress: () => navigate("ContractorView", { id }),
    },
    mayNote && {
      icon: "file-text",
      title: "Owner’s notice",
      detail: defect.noticeOn ? "Correct it or take it off" : "Record its date and estimated cost",
      onPress: () => setNoting(true),
    },
    mayAct("withdraw", role, defect) && {
      icon: "corner-up-left",
      title: t("Withdraw"),
      detail: t("If it was lodged by mistake"),
      onPress: onWithdraw,
    },
  ];
  return (
    <Card flush>
      {rows.filter(Boolean).map((row, index) => (
        <Fragment key={row.title}>
          {index > 0 && <Divider />}
          <ListRow {...row} />
        </Fragment>
      ))}
      {mayNote && noting && <NoticeModal defect={defect} onDismiss={() => setNoting(false)} />}
    </Card>
  );
}
