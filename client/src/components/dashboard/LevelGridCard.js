// Every level of the development, each a switch for whether its common property is inspected.

import { formatInstant } from "handover-rules/dates";
import { LIMITS } from "handover-rules/limits";
import { levelLabel } from "handover-rules/unitRefs";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useMarkLevel } from "./useDashboard";
import { useFontScale } from "../../services/styles/textSize";
import { colors, radius, spacing, tones } from "../../services/styles/tokens";
import { Button, Card, Icon, Row, Text, Touchable, useConfirm, useToast } from "../shared";

const CELL_WIDTH = 93;

function LevelCell({ site, level, inspectedAt, confirm }) {
  const toast = useToast();
  const fontScale = useFontScale();
  const { mutate, isPending } = useMarkLevel(site.developmentId, level);
  const name = levelLabel(level);
  const inspectedOn = inspectedAt && formatInstant(inspectedAt, site.timezone, "D MMM YYYY");

  function onError({ offline, message }) {
    toast(`${name} was not changed. ${offline ? "Connection needed." : message}`, {
      tone: "danger",
    });
  }

  async function toggle() {
    const question = {
      title: `Mark ${name} as not inspected?`,
      message: `It was marked inspected on ${inspectedOn}. That date will be removed.`,
      confirmTitle: "Mark not inspected",
    };
    if (!inspectedAt || (await confirm(question))) mutate(!inspectedAt, { onError });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(inspectedAt)}
      disabled={isPending}
      onPress={toggle}
      style={[styles.cell, { width: CELL_WIDTH * fontScale }, inspectedAt && styles.inspected]}
    >
      <Row gap="xs">
        {inspectedAt && <Icon name="check" size={14} color={tones.success.text} />}
        <Text variant="label" tone={inspectedAt ? "success" : "plain"}>
          {name}
        </Text>
      </Row>
      <Text variant="caption" tone={inspectedAt ? "success" : "muted"} center>
        {isPending ? "Saving…" : (inspectedOn ?? "Not inspected")}
      </Text>
    </Touchable>
  );
}

/** The levels that the server knows, under which go any basements down to `lowest`. */
function withBasements(levels, lowest) {
  const known = Math.min(levels[0].level, 0);
  const added = Array.from({ length: Math.max(known - lowest, 0) }, (_, index) => ({
    level: lowest + index,
    inspectedAt: null,
  }));
  return [...added, ...levels];
}

export default function LevelGridCard({ site, levels: known }) {
  const [confirm, confirmDialog] = useConfirm();
  // Units say how high a development goes, but nothing says how deep until a basement is marked.
  const [lowest, setLowest] = useState(0);
  const levels = withBasements(known, lowest);
  const nextBasement = Math.min(levels[0].level, 0) - 1;
  const inspected = levels.filter(({ inspectedAt }) => inspectedAt).length;

  return (
    <Card
      title="Levels inspected"
      action={<Text variant="small" tone="muted">{`${inspected} of ${levels.length}`}</Text>}
    >
      <Text variant="small" tone="muted">
        Choose a level to mark its common property as inspected.
      </Text>
      <Row wrap style={styles.grid}>
        {levels.map((each) => (
          <LevelCell key={each.level} site={site} confirm={confirm} {...each} />
        ))}
      </Row>
      {nextBasement >= LIMITS.lowestLevel && (
        <Button
          compact
          variant="text"
          icon="plus"
          title={`Show basement ${levelLabel(nextBasement)}`}
          onPress={() => setLowest(nextBasement)}
          style={styles.basement}
        />
      )}
      {confirmDialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "stretch" },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.slate[300],
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  inspected: { borderColor: tones.success.solid, backgroundColor: tones.success.soft },
  basement: { alignSelf: "flex-start" },
});
