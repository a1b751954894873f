// Query options that read afresh whenever the screen comes into view, and rest while it is not.
// A figure and the list that it opens then agree.

import { useIsFocused } from "@react-navigation/native";

export default function useWhileInView() {
  const inView = useIsFocused();
  return {
    // A first read goes on out of view, or its spinner would turn there for ever.
    enabled: (query) => inView || query.state.status === "pending",
    staleTime: 0,
  };
}
