// The frame of the screens before sign-in: the app's mark on dark slate, over one card.

import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, spacing, widths } from "../../services/styles/tokens";
import { Card, Icon, Stack, Text } from "../shared";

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
          <View style={styles.mark}>
            <Icon name="key" size={26} color={colors.white} />
          </View>
          <Text variant="title" tone="inverse" aria-level={1}>
            Handover
          </Text>
          <Text variant="small" center style={styles.tagline}>
            Keys, defects and sign-off for a new home
          </Text>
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
  mark: {
    padding: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.primary[600],
  },
  tagline: { color: colors.slate[300] },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: widths.form,
    marginTop: -OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  card: { gap: spacing.lg },
});
