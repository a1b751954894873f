// The tab bar and its badges. It wraps as text grows, where the stock bar would cut its labels.

import { t } from "handover-rules/language";
import { StyleSheet, View } from "react-native";
import { AppMark, Badge, Icon, Row, Text, Touchable } from "../components/shared";
import { useFontScale } from "../services/styles/textSize";
import { colors, LARGE_TEXT, radius, spacing, TOUCH } from "../services/styles/tokens";

/** Past this, a phone's text size would leave the bar more room than the screen. */
const LARGEST_LABEL = 1.6;

const useNoBadge = () => 0;

function TabItem({ tab, selected, rail, onPress }) {
  const { icon, useBadge = useNoBadge } = tab;
  const title = t(tab.title);
  const count = useBadge();
  const onRail = selected ? colors.white : colors.slate[300];
  const onBar = selected ? colors.primary[700] : colors.muted;
  const color = rail ? onRail : onBar;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t("{tab}, {count} new", { tab: title, count }) : title}
      onPress={onPress}
      style={rail ? [styles.railItem, selected && styles.railItemSelected] : styles.barItem}
    >
      <View style={!rail && [styles.barIcon, selected && styles.barIconSelected]}>
        <Icon name={icon} color={color} />
      </View>
      <Text
        variant={rail ? "label" : "caption"}
        maxFontSizeMultiplier={LARGEST_LABEL}
        style={[styles.label, { color }]}
      >
        {title}
      </Text>
      <Badge
        count={count}
        largest={LARGEST_LABEL}
        style={rail ? styles.railBadge : styles.barBadge}
      />
    </Touchable>
  );
}

export default function TabBar({ tabs, rail, selected, insets, onOpen }) {
  const largeText = useFontScale() > LARGE_TEXT;
  const items = tabs.map((tab) => (
    <TabItem
      key={tab.name}
      tab={tab}
      rail={rail}
      selected={tab.name === selected}
      onPress={() => onOpen(tab.name)}
    />
  ));

  if (!rail) {
    return (
      <View
        role="tablist"
        style={[styles.bar, largeText && styles.spaced, { paddingBottom: insets.bottom }]}
      >
        {items}
      </View>
    );
  }
  return (
    <View style={[styles.rail, { paddingTop: insets.top, paddingLeft: insets.left + spacing.md }]}>
      <Row style={styles.brand}>
        <AppMark size={28} />
        <Text variant="strong" tone="inverse">
          Handover
        </Text>
      </Row>
      <View role="tablist" style={styles.railItems}>
        {items}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  spaced: { columnGap: spacing.sm },
  barItem: { flexGrow: 1, alignItems: "center", gap: 2, paddingHorizontal: 2, paddingVertical: 6 },
  barIcon: { paddingHorizontal: 14, paddingVertical: spacing.xs, borderRadius: radius.pill },
  barIconSelected: { backgroundColor: colors.primary[100] },
  label: { flexShrink: 1 },
  barBadge: { position: "absolute", top: 2, left: "54%" },
  rail: { minWidth: 200, paddingHorizontal: spacing.md, backgroundColor: colors.slate[900] },
  brand: { minHeight: 60, paddingHorizontal: spacing.md },
  railItems: { gap: spacing.xs, paddingTop: spacing.sm },
  railItem: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: TOUCH,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  railItemSelected: { backgroundColor: colors.primary[700] },
  railBadge: { marginLeft: "auto" },
});
