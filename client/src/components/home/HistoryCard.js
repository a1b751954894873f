// The owner's way to their unit's printed history.

import { useNavigation } from "@react-navigation/native";
import { t } from "handover-rules/language";
import { Card, ListRow } from "../shared";

export default function HistoryCard({ unitId }) {
  const navigation = useNavigation();
  return (
    <Card flush>
      <ListRow
        icon="printer"
        title={t("Unit history")}
        detail={t("A PDF of every case, with its dates and photos")}
        onPress={() => navigation.navigate("UnitHistory", { unitId })}
      />
    </Card>
  );
}
