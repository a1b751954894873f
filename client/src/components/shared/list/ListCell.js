// The frame of a list's row. A browser reports a row's size late, and FlashList 2.0 throws if a
// search has removed the row by then. So the report goes to the row as it is now, if it still is.

import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

export default function ListCell({ onLayout, ...props }) {
  const current = useRef(null);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => {
      current.current = null;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => current.current?.(event)} />;
}
