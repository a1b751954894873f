// The strip under the header: amber while waiting, teal while sending, rose after a failure,
// and hidden when there is nothing to say.

import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { plural, t } from "handover-rules/language";
import { StyleSheet, View } from "react-native";
import useDebounced from "../../hooks/useDebounced";
import useIsOnline from "../../hooks/useIsOnline";
import useLastUpdated from "./useLastUpdated";
import useOutbox from "../../hooks/useOutbox";
import useUnsent from "./useUnsent";
import { spacing, tones, TOUCH } from "../../services/styles/tokens";
import { Button, Icon, ProgressBar, Row, Text, Touchable } from "../shared";

// Most sends are over sooner, and a strip that came and went would shift the screen under a thumb.
const QUIET_MS = 1500;

function stateOf({ waiting, refused, progress, failure }, online, isSlow) {
  if (online && progress && isSlow) {
    const total = progress.done + waiting.length;
    const title = t("Sending {number} of {total}", { number: progress.done + 1, total });
    return { tone: "primary", icon: "upload-cloud", title, share: progress.done / total };
  }
  if (refused.length > 0) {
    return {
      tone: "danger",
      icon: "alert-circle",
      title: plural(refused.length, "{count} change not accepted", "{count} changes not accepted"),
    };
  }
  if (!online) {
    const title =
      waiting.length > 0
        ? plural(
            waiting.length,
            "Offline. {count} change waiting",
            "Offline. {count} changes waiting",
          )
        : t("Offline");
    return { tone: "warning", icon: "wifi-off", title };
  }
  if (failure && waiting.length > 0) {
    const title = plural(
      waiting.length,
      "{count} change not sent yet",
      "{count} changes not sent yet",
    );
    return { tone: "danger", icon: "alert-circle", title, retry: true };
  }
  return null;
}

function LastUpdated({ tone }) {
  const age = useLastUpdated();
  return (
    age && (
      <Text variant="caption" tone={tone}>
        {t("Last updated {age}", { age })}
      </Text>
    )
  );
}

function Strip() {
  const navigation = useNavigation();
  const route = useRoute();
  const { sendNow } = useOutbox();
  const unsent = useUnsent();
  const online = useIsOnline();
  const hasWaiting = unsent.waiting.length > 0;
  // What is kept back for Undo is not slow, and in triage something always is.
  const isDue = Boolean(unsent.progress) || unsent.waiting.some(({ undoable }) => !undoable);
  const isSlow = useDebounced(isDue, QUIET_MS) && isDue;
  const state = stateOf(unsent, online, isSlow);
  if (!state) return null;

  const { tone, icon, title, share, retry } = state;
  const opens = route.name !== "Unsent" && (hasWaiting || unsent.refused.length > 0);
  const Frame = opens ? Touchable : View;
  return (
    <View role="status" style={{ backgroundColor: tones[tone].soft }}>
      <Row>
        <Frame
          {...(opens && { onPress: () => navigation.navigate("Unsent") })}
          style={styles.words}
        >
          <Icon name={icon} size={18} color={tones[tone].text} />
          <View style={styles.lines}>
            <Text variant="label" tone={tone}>
              {title}
            </Text>
            {!online && <LastUpdated tone={tone} />}
          </View>
          {opens && !retry && <Icon name="chevron-right" size={18} color={tones[tone].text} />}
        </Frame>
        {retry && (
          <Button
            compact
            variant="text"
            title={t("Retry")}
            label={t("Retry sending")}
            onPress={sendNow}
          />
        )}
      </Row>
      {share !== undefined && <ProgressBar value={share} label={t("Sending")} style={styles.bar} />}
    </View>
  );
}

/** Every mounted screen has a header, and only the one in view need follow the outbox. */
export default function ConnectionStrip() {
  return useIsFocused() ? <Strip /> : null;
}

const styles = StyleSheet.create({
  words: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: TOUCH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  lines: { flex: 1 },
  bar: { height: 3, borderRadius: 0 },
});
