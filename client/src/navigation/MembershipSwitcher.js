// Names the development or unit in view, and switches to another when the user has several.

import { t } from "handover-rules/language";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { ChoiceDialog, Icon, Text, Touchable } from "../components/shared";
import { useMembership } from "../context/SessionContext";
import { colors, radius, spacing, TOUCH } from "../services/styles/tokens";

const nameOf = ({ unitRef, developmentName }) => unitRef ?? developmentName;

export default function MembershipSwitcher() {
  const { membership, memberships, select } = useMembership();
  const [choosing, setChoosing] = useState(false);
  if (!membership) return null;

  if (memberships.length === 1) {
    return (
      <Text variant="label" preview={2} style={styles.only}>
        {membership.developmentName}
      </Text>
    );
  }

  const title = t(membership.unitId ? "Switch unit" : "Switch development");
  return (
    <>
      <Touchable
        aria-label={`${title}: ${nameOf(membership)}`}
        onPress={() => setChoosing(true)}
        style={styles.switcher}
      >
        <Text variant="label" tone="inverse" preview={2} style={styles.name}>
          {nameOf(membership)}
        </Text>
        <Icon name="chevron-down" size={16} color={colors.white} />
      </Touchable>
      <ChoiceDialog
        visible={choosing}
        title={title}
        value={membership.id}
        options={memberships.map((each) => ({
          value: each.id,
          label: nameOf(each),
          detail: each.unitId ? each.developmentName : undefined,
        }))}
        onChoose={select}
        onDismiss={() => setChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  only: { flexShrink: 1, color: colors.slate[300], paddingHorizontal: spacing.sm },
  switcher: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: TOUCH,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.slate[700],
  },
  name: { flexShrink: 1 },
});
