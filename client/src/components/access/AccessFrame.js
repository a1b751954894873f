// The frame of the screens before sign-in: the app's mark on dark slate, over one card.

import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "handover-rules/language";
import { colors, spacing, widths } from "../../services/styles/tokens";
import LanguageSwitch from "../language/LanguageSwitch";
import { AppMark, Card, Stack, Text } from "../shared";

export default function AccessFrame({ title, below, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={{ paddingBottom: bottom + spacing.xl }}
      >
        <Stack gap="xs" style={styles.band}>
          <AppMark size={56} />
          <Text variant="title" tone="inverse" aria-level={1}>
            Handover
          </Text>
          <Text variant="small" center style={styles.tagline}>
            {t("Keys, defects and sign-off for a new home")}
          </Text>
          <LanguageSwitch pill />
        </Stack>
        <Stack style={styles.column}>
          <Card title={title} style={styles.card}>
            {children}
          </Card>
          {below}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const OVERLAP = 40;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.header },
  scroller: { backgroundColor: colors.page },
  band: {
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xl + OVERLAP,
    backgroundColor: colors.header,
  },
  tagline: { marginBottom: spacing.sm, color: colors.slate[300] },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: widths.form,
    marginTop: -OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  card: { gap: spacing.lg },
});
