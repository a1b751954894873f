// The dark header over every signed-in screen.

import { t } from "handover-rules/language";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ConnectionStrip from "../components/outbox/ConnectionStrip";
import { IconButton, Text } from "../components/shared";
import { useUser } from "../context/SessionContext";
import { useFontScale } from "../services/styles/textSize";
import { colors, LARGE_TEXT, spacing } from "../services/styles/tokens";
import MembershipSwitcher from "./MembershipSwitcher";

export default function AppHeader({ navigation, options, back, tab, switcher }) {
  const { top, left, right } = useSafeAreaInsets();
  const isStaff = useUser()?.role === "staff";
  const largeText = useFontScale() > LARGE_TEXT;
  return (
    <View>
      <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={[styles.bar, largeText && !back && styles.wrapped]}>
          {back && (
            <IconButton
              onDark
              icon="arrow-left"
              label={t("Back")}
              onPress={() => navigation.goBack()}
            />
          )}
          <Text
            variant="heading"
            tone="inverse"
            aria-level={1}
            style={[styles.title, !back && styles.firstTitle, largeText && styles.whole]}
          >
            {options.title}
          </Text>
          {switcher && <MembershipSwitcher />}
          {options.headerRight?.({})}
          {tab && isStaff && (
            <IconButton
              onDark
              icon="user"
              label={t("Account")}
              onPress={() => navigation.navigate("Account")}
            />
          )}
        </View>
      </View>
      <ConnectionStrip />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.header },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 60,
    paddingHorizontal: spacing.sm,
  },
  wrapped: { flexWrap: "wrap", paddingBottom: spacing.xs },
  whole: { maxWidth: "100%" },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  firstTitle: {
    flexShrink: 0,
    marginRight: "auto",
    maxWidth: "70%",
    paddingHorizontal: spacing.sm,
  },
});
