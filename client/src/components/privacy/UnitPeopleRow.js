// The way to a unit's list of people.

import { useNavigation } from "@react-navigation/native";
import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import { ListRow } from "../shared";

/** `unitRef` tells apart the rows of an owner who has several units. */
export default function UnitPeopleRow({ unitId, unitRef }) {
  const navigation = useNavigation();
  const { role } = useUser();
  const unnamed = role === "owner" ? t("People at my unit") : "People at this unit";
  return (
    <ListRow
      icon="users"
      title={unitRef ? t("People at {unit}", { unit: unitRef }) : unnamed}
      detail={t("Other names and numbers to keep from contractors")}
      onPress={() => navigation.navigate("UnitPeople", { unitId })}
    />
  );
}
