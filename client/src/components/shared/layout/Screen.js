// A screen's frame: a centred column that scrolls, over a footer that stays above the keyboard.

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useRef, useState } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import usePullToRefresh from "./usePullToRefresh";
import { colors, spacing, widths } from "../../../services/styles/tokens";

export const columnStyle = (wide) => [styles.column, wide && styles.wide];

export default function Screen({
  wide,
  scroll = true,
  footer,
  onRefresh,
  scrollRef,
  scrollEnabled,
  children,
}) {
  const pull = usePullToRefresh(onRefresh);
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const aboveTabBar = tabBarHeight > 0;
  const besideRail = tabBarHeight === 0;
  const sides = { paddingLeft: besideRail ? 0 : insets.left, paddingRight: insets.right };

  // KeyboardAvoidingView measures from its parent, so it must be told how tall the header is.
  const frame = useRef(null);
  const [top, setTop] = useState(0);
  const measureTop = () => frame.current?.measureInWindow((x, y) => setTop(y));

  return (
    <View
      ref={frame}
      onLayout={measureTop}
      style={[
        styles.page,
        footer && styles.pageWithFooter,
        { paddingBottom: aboveTabBar ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={[styles.page, sides]}
      >
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            scrollEnabled={scrollEnabled}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={pull ? <RefreshControl {...pull} /> : undefined}
            contentContainerStyle={[columnStyle(wide), styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={[columnStyle(wide), styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  pageWithFooter: { backgroundColor: colors.card },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: widths.readable,
    paddingHorizontal: spacing.lg,
  },
  wide: { maxWidth: widths.wide },
  content: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
});
