// A table of figures, each of which opens its cases. On a phone a row's name sits over its figures,
// and with large text each figure takes a line of its own.

import { StyleSheet, View } from "react-native";
import useWide from "../../hooks/useWide";
import { useFontScale } from "../../services/styles/textSize";
import { colors, LARGE_TEXT, radius, spacing, TOUCH } from "../../services/styles/tokens";
import { Text, Touchable } from "../shared";
import useOpenFigure from "./useOpenFigure";

function Figure({ row, column, ownLine }) {
  const openFigure = useOpenFigure();
  const { count, text, detail, filters } = row.cells[column.key];
  const isNumeral = /^\d/.test(text);
  return (
    <Touchable
      aria-label={[`${row.name}, ${column.head}: ${text}`, detail].filter(Boolean).join(", ")}
      onPress={() => openFigure(filters)}
      style={[styles.figure, ownLine ? styles.ownLine : styles.cell]}
    >
      {ownLine && (
        <Text variant="small" style={styles.name}>
          {column.head}
        </Text>
      )}
      <Text
        center
        variant={isNumeral ? "strong" : "caption"}
        tone={count === 0 ? "muted" : (column.tone ?? "primary")}
      >
        {text}
      </Text>
      {detail ? (
        <Text center variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

/**
 * @param {object[]} props.columns `{ key, head, tone? }`
 * @param {object[]} props.rows `{ key, name, cells }`, with `{ count, text, detail?, filters }` for
 *   each column's key
 */
export default function FigureTable({ columns, rows }) {
  const wide = useWide();
  const stacked = useFontScale() > LARGE_TEXT && !wide;
  const cells = [styles.cells, wide && { flex: columns.length * 0.7 }];
  return (
    <View>
      {!stacked && (
        <View aria-hidden style={[styles.line, wide && styles.wideLine, styles.heads]}>
          {wide && <View style={styles.name} />}
          <View style={[cells, styles.headCells]}>
            {columns.map(({ key, head }) => (
              <Text key={key} variant="caption" tone="muted" center style={styles.cell}>
                {head}
              </Text>
            ))}
          </View>
        </View>
      )}
      {rows.map((row) => (
        <View key={row.key} style={[styles.line, wide && styles.wideLine]}>
          <Text variant="label" style={wide && styles.name}>
            {row.name}
          </Text>
          <View style={stacked ? styles.stack : cells}>
            {columns.map((column) => (
              <Figure key={column.key} row={row} column={column} ownLine={stacked} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  wideLine: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.xs },
  heads: { paddingTop: 0, borderTopWidth: 0 },
  name: { flex: 1 },
  cells: { flexDirection: "row", gap: spacing.xs },
  headCells: { alignItems: "flex-end" },
  stack: { gap: spacing.xs },
  ownLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    alignContent: "center",
    paddingHorizontal: spacing.sm,
  },
  cell: { flex: 1 },
  figure: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.slate[50],
  },
});
