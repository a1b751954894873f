// Takes staff to a unit's page. Nobody else has that page, so they get nothing here.

import { useNavigation } from "@react-navigation/native";
import { useUser } from "../../context/SessionContext";
import { Button } from "../shared";

/** `onLeave` closes the dialog that holds the link. */
export default function UnitLink({ unitId, unitRef, onLeave }) {
  const navigation = useNavigation();
  const { role } = useUser();
  if (role !== "staff" || !unitId) return null;

  function open() {
    onLeave?.();
    navigation.navigate("UnitHandover", { unitId });
  }

  return (
    <Button
      compact
      variant="text"
      icon="home"
      title="Open unit"
      label={`Open unit ${unitRef}`}
      onPress={open}
    />
  );
}
