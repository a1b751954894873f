// The way to a unit's list of people.

import { useNavigation } from "@react-navigation/native";
import { useUser } from "../../context/SessionContext";
import { ListRow } from "../shared";

/** `unitRef` tells apart the rows of an owner who has several units. */
export default function UnitPeopleRow({ unitId, unitRef }) {
  const navigation = useNavigation();
  const { role } = useUser();
  const place = unitRef ?? (role === "owner" ? "my unit" : "this unit");
  return (
    <ListRow
      icon="users"
      title={`People at ${place}`}
      detail="Other names and numbers to keep from contractors"
      onPress={() => navigation.navigate("UnitPeople", { unitId })}
    />
  );
}
