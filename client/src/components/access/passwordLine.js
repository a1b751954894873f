// When a crowd signs in, the server tells those at the back to ask again. The app does so for them,
// and says why they wait.

import { View } from "react-native";
import { t } from "handover-rules/language";
import { Notice } from "../shared";

/** About ten minutes, since the server holds each try for five seconds. */
const MOST_TRIES = 90;

const isToldToWait = (error) => error?.code === "busy";

/** Options for a mutation that sends a password. A "busy" reply means that nothing was done. */
export const IN_PASSWORD_LINE = {
  retry: (tries, error) => isToldToWait(error) && tries < MOST_TRIES,
  retryDelay: () => 1000 * (1 + Math.random()),
};

export function WaitingNotice({ mutation }) {
  if (!mutation.isPending || !isToldToWait(mutation.failureReason)) return null;
  return (
    <View role="status">
      <Notice icon="clock" title={t("Many people are signing in")}>
        {t("You are in line. Keep this screen open, and it will go on by itself.")}
      </Notice>
    </View>
  );
}
