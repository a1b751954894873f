// One block's levels, each a switch for whether its common property is inspected.

import { useMutation } from "@tanstack/react-query";
import { formatInstant } from "handover-rules/dates";
import { LIMITS } from "handover-rules/limits";
import { levelLabel } from "handover-rules/unitRefs";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { markLevel } from "../../services/api/dashboard";
import { useFontScale } from "../../services/styles/textSize";
import { colors, radius, TOUCH, tones } from "../../services/styles/tokens";
import { Icon, Row, Stack, Text, Touchable, useToast } from "../shared";
import { useRefreshDashboard } from "./useDashboard";

const CELL_SIZE = TOUCH + 2;

const shortLabel = (level) => (level < 0 ? levelLabel(level) : String(level));

function Cell({ style, ...props }) {
  const size = CELL_SIZE * useFontScale();
  return <Touchable {...props} style={[styles.cell, { width: size, minHeight: size }, style]} />;
}

function LevelCell({
  site: { developmentId, timezone },
  block,
  where,
  level,
  inspectedAt,
  confirm,
}) {
  const toast = useToast();
  const name = `${where}, ${levelLabel(level)}`;
  const inspectedOn = (format) => formatInstant(inspectedAt, timezone, format);
  const { mutate, isPending } = useMutation({
    mutationFn: (inspected) => markLevel({ developmentId, block, level, inspected }),
    onSuccess: useRefreshDashboard(),
    onError: ({ offline, message }) =>
      toast(`${name} was not changed. ${offline ? "Connection needed." : message}`, {
        tone: "danger",
      }),
  });

  async function unmark() {
    const agreed = await confirm({
      title: `Mark ${name} as not inspected?`,
      message: `It was marked inspected on ${inspectedOn("D MMM YYYY")}. That date will be removed.`,
      confirmTitle: "Mark not inspected",
    });
    if (agreed) mutate(false);
  }

  const tone = inspectedAt ? "success" : "plain";
  return (
    <Cell
      role="checkbox"
      aria-label={name}
      aria-checked={Boolean(inspectedAt)}
      disabled={isPending}
      onPress={inspectedAt ? unmark : () => mutate(true)}
      style={[inspectedAt && styles.inspected, isPending && styles.saving]}
    >
      <Row gap="xs">
        {inspectedAt && <Icon name="check" size={12} color={tones.success.text} />}
        <Text variant="label" tone={tone}>
          {shortLabel(level)}
        </Text>
      </Row>
      {inspectedAt && (
        <Text variant="caption" tone={tone}>
          {inspectedOn("D MMM")}
        </Text>
      )}
    </Cell>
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

export default function LevelRow({ levels: known, ...row }) {
  // Units say how high a block goes, but nothing says how deep until a basement is marked.
  const [lowest, setLowest] = useState(0);
  const levels = withBasements(known, lowest);
  const nextBasement = Math.min(levels[0].level, 0) - 1;
  const inspected = levels.filter(({ inspectedAt }) => inspectedAt).length;
  const where = row.block ? `Blk ${row.block}` : "Shared areas";

  return (
    <Stack gap="xs" role="group" aria-label={where}>
      <Row between>
        <Text variant="strong">{where}</Text>
        <Text variant="small" tone="muted">{`${inspected} of ${levels.length}`}</Text>
      </Row>
      <Row wrap gap="xs" style={styles.cells}>
        {nextBasement >= LIMITS.lowestLevel && (
          <Cell
            aria-label={`${where}: show basement ${levelLabel(nextBasement)}`}
            onPress={() => setLowest(nextBasement)}
            style={styles.basement}
          >
            <Text variant="label" tone="primary">{`+${levelLabel(nextBasement)}`}</Text>
          </Cell>
        )}
        {levels.map((each) => (
          <LevelCell key={each.level} where={where} {...row} {...each} />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cells: { alignItems: "stretch" },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.slate[300],
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  inspected: { borderColor: tones.success.solid, backgroundColor: tones.success.soft },
  saving: { opacity: 0.5 },
  basement: { borderStyle: "dashed" },
});
