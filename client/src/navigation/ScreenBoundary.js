// Keeps a crash to the screen that had it, and first tries that screen without its saved reads.

import { ErrorBoundary } from "../components/shared";
import { useAccountData } from "../context/AccountDataContext";

export default function ScreenBoundary({ children }) {
  return <ErrorBoundary recover={useAccountData().setAsideRestoredReads}>{children}</ErrorBoundary>;
}
