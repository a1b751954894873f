// Prints a unit's history, for its owner or for staff.

import { msg, t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import { gatherHistory } from "../../services/reports/gatherHistory";
import { Screen } from "../shared";
import { historyHtml } from "./historyHtml";
import OfUnit from "./OfUnit";
import PrintCard from "./PrintCard";

const CONTENTS = {
  owner: msg(
    "Every case at your unit, with its dates, targets, rounds, comments and photos. Anything that this device has yet to send is left out.",
  ),
  staff:
    "Every case at this unit, with its dates, targets, rounds, comments and photos. It holds only what an owner may read, so notes among staff and contractors are left out.",
};

export default function UnitHistoryScreen({ route }) {
  const { role } = useUser();
  const { unitId } = route.params;

  async function make(page, options) {
    const history = await gatherHistory(unitId, options);
    return history.defects.length > 0 && historyHtml({ ...history, ...page, role });
  }

  return (
    <Screen>
      <OfUnit key={unitId} unitId={unitId}>
        {(about) => (
          <PrintCard
            {...about}
            name="history"
            make={make}
            ifEmpty={t("No defect has been lodged.")}
          >
            {t(CONTENTS[role])}
          </PrintCard>
        )}
      </OfUnit>
    </Screen>
  );
}
