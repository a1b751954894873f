// A table of counts, each of which opens its cases. On a phone a row's name sits over its figures,
// and with large text each figure takes a line of its own.

import { StyleSheet, View } from "react-native";
import useOpenTab from "../../hooks/useOpenTab";
import useWide from "../../hooks/useWide";
import { useFontScale } from "../../services/styles/textSize";
import { colors, LARGE_TEXT, radius, spacing, TOUCH } from "../../services/styles/tokens";
import { Text, Touchable } from "../shared";

function Figure({ row, column, ownLine }) {
  const openTab = useOpenTab();
  const count = row.counts[column.key];
  const figure = count.toLocaleString("en-SG");
  return (
    <Touchable
      aria-label={`${row.name}, ${column.head}: ${figure}`}
      onPress={() => openTab("Cases", { ...row.filters, ...column.filters })}
      style={[styles.figure, ownLine ? styles.ownLine : styles.cell]}
    >
      {ownLine && (
        <Text variant="small" style={styles.name}>
          {column.head}
        </Text>
      )}
      <Text variant="strong" tone={count === 0 ? "muted" : (column.tone ?? "primary")}>
        {figure}
      </Text>
    </Touchable>
  );
}

/**
 * @param {object[]} props.columns `{ key, head, filters, tone? }`
 * @param {object[]} props.rows `{ key, name, filters, counts }`, with a count for each column's key
 */
export default function FigureTable({ columns, rows }) {
  const wide = useWide();
  const stacked = useFontScale() > LARGE_TEXT && !wide;
  return (
    <View>
      {!stacked && (
        <View aria-hidden style={[styles.line, wide && styles.wideLine, styles.heads]}>
          {wide && <View style={styles.name} />}
          <View style={[styles.cells, wide && styles.wideCells]}>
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
          <View style={stacked ? styles.stack : [styles.cells, wide && styles.wideCells]}>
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
  cells: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
  wideCells: { flex: 2 },
  stack: { gap: spacing.xs },
  ownLine: { flexDirection: "row", paddingHorizontal: spacing.sm },
  cell: { flex: 1 },
  figure: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH,
    borderRadius: radius.sm,
    backgroundColor: colors.slate[50],
  },
});
