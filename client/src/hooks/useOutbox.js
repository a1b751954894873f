// The signed-in account's outbox, to queue with. It never causes a render: see useOutboxState.

import { useAccountData } from "../context/AccountDataContext";

export default function useOutbox() {
  return useAccountData().outbox;
}
