// Whether the server seems to be within reach.

import { useSyncExternalStore } from "react";
import { isOnline, onConnectionChange } from "../services/offline/connection";

export default function useIsOnline() {
  return useSyncExternalStore(onConnectionChange, isOnline);
}
