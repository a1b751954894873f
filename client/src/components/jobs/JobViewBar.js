// To do, Rework, Waiting for owner and Closed: all four in reach of a thumb, each with its count.

import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import { colors, radius, spacing } from "../../services/styles/tokens";
import { VIEWS } from "./jobOrder";
import { Icon, Row, Text, Touchable } from "../shared";

export default function JobViewBar({ view, onChange, countOf }) {
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={t("Jobs to show")} style={styles.bar}>
      {Object.entries(VIEWS).map(([name, { label: english }]) => {
        const label = t(english);
        const selected = name === view;
        const color = selected ? colors.white : colors.slate[700];
        const count = countOf(name)?.toLocaleString("en-SG");
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={selected}
            aria-label={count ? `${count} ${label}` : label}
            onPress={() => onChange(name)}
            style={[styles.view, selected && styles.selected]}
          >
            {name === "closed" ? (
              <Icon name="archive" size={18} color={color} />
            ) : (
              <Text variant="strong" style={{ color }}>
                {count ?? "–"}
              </Text>
            )}
            <Text variant="caption" center style={{ color }}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "stretch" },
  view: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "space-evenly",
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.slate[200],
  },
  selected: { backgroundColor: colors.primary[700] },
});
