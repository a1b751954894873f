// A role's tabs. Staff with no development have nothing to see until they create one in Setup.

import { useMembership } from "../context/SessionContext";

export default function useTabsAtHand(tabs) {
  const { membership } = useMembership();
  const setup = tabs.find(({ name }) => name === "Setup");
  return setup && !membership ? [setup] : tabs;
}
