// How far through the wizard the user is: numbered dots joined by a line.

import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "handover-rules/language";
import { colors, radius } from "../../services/styles/tokens";
import { Icon, Text } from "../shared";

export default function StepDots({ count, index }) {
  return (
    <View
      accessible
      role="img"
      aria-label={t("Step {step} of {total}", { step: index + 1, total: count })}
      style={styles.row}
    >
      {Array.from({ length: count }, (unused, position) => (
        <Fragment key={position}>
          {position > 0 && <View style={[styles.line, position <= index && styles.reached]} />}
          <View style={[styles.dot, position <= index && styles.reached]}>
            {position < index ? (
              <Icon name="check" size={14} color={colors.white} />
            ) : (
              <Text variant="caption" tone={position === index ? "inverse" : "muted"}>
                {position + 1}
              </Text>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  line: { flex: 1, height: 2, backgroundColor: colors.slate[300] },
  dot: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.slate[300],
  },
  reached: { backgroundColor: colors.primary[700] },
});
