// One case of the queue on a narrow screen.

import { memo } from "react";
import { StyleSheet, View } from "react-native";
import useToday from "../../hooks/useToday";
import { colors, radius, shadows, spacing } from "../../services/styles/tokens";
import DefectCard from "../defects/DefectCard";
import CaseCheckbox from "./CaseCheckbox";
import { triageLineOf } from "./queueWords";

function CaseCard({ defect, selected, onToggle, onOpen }) {
  const today = useToday(defect.timezone);
  return (
    <View style={[styles.frame, selected && styles.selected]}>
      <CaseCheckbox
        defect={defect}
        selected={selected}
        onToggle={onToggle}
        style={styles.checkbox}
      />
      <DefectCard
        showPlace
        defect={defect}
        detail={triageLineOf(defect, today)}
        onOpen={onOpen}
        style={styles.card}
      />
    </View>
  );
}

export default memo(CaseCard);

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  selected: { backgroundColor: colors.primary[50], boxShadow: `0 0 0 2px ${colors.primary[600]}` },
  checkbox: { paddingTop: spacing.xs },
  card: { flex: 1, paddingLeft: 0, backgroundColor: "transparent", boxShadow: "none" },
});
