// Lets an owner or staff say how contractors get into a unit.

import { msg, t } from "handover-rules/language";
import { ACCESS_LABELS } from "handover-rules/unitAccess";
import { useUser } from "../../context/SessionContext";
import { optionsOf } from "../../utils/options";
import { Card, ErrorNotice, FilterPills, QueryState, Spinner, Text } from "../shared";
import useUnitAccess from "./useUnitAccess";

const MEANINGS = {
  owner: {
    appointment: msg("Contractors offer times, and you choose when to let them in."),
    keyAtOffice: msg(
      "Leave a key at the handover office. Contractors come without you being home.",
    ),
  },
  staff: {
    appointment: "Contractors agree a time with the owner, who is told of any change here.",
    keyAtOffice: "Contractors collect the key from you. The owner is told of any change here.",
  },
};

export default function UnitAccessCard({ unitId }) {
  const { role } = useUser();
  const { query, change } = useUnitAccess(unitId);
  return (
    <Card
      title={t("Access for contractors")}
      action={change.isPending && <Spinner aria-label={t("Saving")} size={18} />}
    >
      <QueryState query={query}>
        {({ access }) => (
          <>
            <FilterPills
              wrap
              label={t("Access for contractors")}
              options={optionsOf(ACCESS_LABELS)}
              value={access}
              onChange={(chosen) => change.mutate(chosen)}
            />
            <Text variant="small" tone="muted">
              {t(MEANINGS[role][access])}
            </Text>
          </>
        )}
      </QueryState>
      <ErrorNotice error={change.error} />
    </Card>
  );
}
