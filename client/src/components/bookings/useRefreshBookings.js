// Reads the bookings on screen again, for a pull.

import { useQueryClient } from "@tanstack/react-query";

export default function useRefreshBookings() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ["bookings"] }, { cancelRefetch: false });
}
