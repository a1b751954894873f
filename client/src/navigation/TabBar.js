// The tab bar and its badges. It grows with the text size, which the stock bar does not.

import { StyleSheet, View } from "react-native";
import { Badge } from "react-native-paper";
import { AppMark, Icon, Row, Text, Touchable } from "../components/shared";
import { colors, radius, spacing, TOUCH } from "../services/styles/tokens";

const useNoBadge = () => 0;

function TabItem({ tab, selected, rail, onPress }) {
  const { title, icon, useBadge = useNoBadge } = tab;
  const count = useBadge();
  const onRail = selected ? colors.white : colors.slate[300];
  const onBar = selected ? colors.primary[700] : colors.muted;
  const color = rail ? onRail : onBar;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? `${title}, ${count} new` : title}
      onPress={onPress}
      style={rail ? [styles.railItem, selected && styles.railItemSelected] : styles.barItem}
    >
      <View style={!rail && [styles.barIcon, selected && styles.barIconSelected]}>
        <Icon name={icon} color={color} />
      </View>
      <Text
        variant={rail ? "label" : "caption"}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[{ color }, !rail && styles.barLabel]}
      >
        {title}
      </Text>
      {count > 0 && (
        <Badge size={18} style={rail ? styles.railBadge : styles.barBadge}>
          {count > 99 ? "99+" : count}
        </Badge>
      )}
    </Touchable>
  );
}

export default function TabBar({ tabs, rail, state, navigation, insets }) {
  const items = tabs.map((tab, index) => (
    <TabItem
      key={tab.name}
      tab={tab}
      rail={rail}
      selected={index === state.index}
      onPress={() => navigation.navigate(tab.name, state.routes[index].params)}
    />
  ));

  if (!rail) {
    return (
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {items}
      </View>
    );
  }
  return (
    <View style={[styles.rail, { paddingTop: insets.top }]}>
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
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  barItem: { flexGrow: 1, flexShrink: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
  barIcon: { paddingHorizontal: 14, paddingVertical: spacing.xs, borderRadius: radius.pill },
  barIconSelected: { backgroundColor: colors.primary[100] },
  barLabel: { maxWidth: "100%" },
  barBadge: { position: "absolute", top: 2, left: "54%" },
  rail: { width: 200, paddingHorizontal: spacing.md, backgroundColor: colors.slate[900] },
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
  railBadge: { alignSelf: "center", marginLeft: "auto" },
});
