// A dialog over the screen. A tap outside it does nothing unless `dismissOutside` is set,
// so that typed text is not lost by accident.

import { createContext, use, useEffect, useState } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "handover-rules/language";
import { colors, radius, shadows, spacing, widths } from "../../../services/styles/tokens";
import IconButton from "../form/IconButton";
import TapShield from "../form/TapShield";
import Row from "../layout/Row";
import Text from "../layout/Text";

/** Without these, a modal turns an iPhone that is on its side upright. */
export const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];

// A browser draws a dialog beside the one that opened it, which screen readers must then skip.
const CoverLower = createContext(null);

function useCovered(visible) {
  const [covered, setCovered] = useState(false);
  const coverLower = use(CoverLower);
  useEffect(() => {
    if (!visible || !coverLower || Platform.OS !== "web") return;
    coverLower(true);
    return () => coverLower(false);
  }, [visible, coverLower]);
  return [covered, setCovered];
}

export default function Dialog({
  visible,
  title,
  onDismiss,
  actions,
  scroll = true,
  dismissOutside,
  children,
}) {
  const { top, bottom } = useSafeAreaInsets();
  const [covered, setCovered] = useCovered(visible);
  if (!visible) return null;

  const body = <CoverLower value={setCovered}>{children}</CoverLower>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <View style={styles.dialog}>
            <Row style={styles.header}>
              <Text variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="x" label={t("Dismiss")} onPress={onDismiss} />
            </Row>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {body}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.fixedBody]}>{body}</View>
            )}
            {actions ? (
              <Row wrap style={styles.actions}>
                {actions}
              </Row>
            ) : null}
          </View>
          {dismissOutside && (
            <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.outside} />
          )}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flex: 1, alignItems: "center", justifyContent: "center", padding: spacing.sm },
  outside: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  dialog: {
    zIndex: 1,
    width: "100%",
    maxWidth: widths.form,
    maxHeight: "94%",
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  header: { padding: spacing.sm, paddingLeft: spacing.lg, paddingBottom: spacing.xs },
  title: { flex: 1 },
  body: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  fixedBody: { flexShrink: 1, gap: spacing.sm },
  actions: { justifyContent: "flex-end", padding: spacing.lg, paddingTop: spacing.xs },
});
