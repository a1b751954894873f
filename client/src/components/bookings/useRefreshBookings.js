// Tabs stay mounted, so this refreshes their bookings on each return. It also serves a pull.

import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

export default function useRefreshBookings() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const refresh = useCallback(
    () => queryClient.invalidateQueries({ queryKey: ["bookings"] }, { cancelRefetch: false }),
    [queryClient],
  );
  useEffect(() => navigation.addListener("focus", refresh), [navigation, refresh]);
  return refresh;
}
