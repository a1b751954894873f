// Goes to one of the role's tabs from any screen, replacing that tab's params.

import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

export default function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) => navigation.navigate("Tabs", { screen, params }, { pop: true }),
    [navigation],
  );
}
