// Lodged beside closed for as many of the latest weeks as a thumb can tell apart. A tap picks one.

import { formatDay } from "handover-rules/dates";
import { formatCount } from "handover-rules/wording";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import useWide from "../../hooks/useWide";
import { colors, radius, spacing, TOUCH } from "../../services/styles/tokens";
import { Text, Touchable } from "../shared";
import { FLOW_COLORS, tallestOf } from "./chartScales";

const HEIGHT = 136;
const AXIS_WIDTH = 46;
const HEADROOM = spacing.md;
const CAPTION = { variant: "caption", maxFontSizeMultiplier: 1.2 };

function Week({ week: { key, name, cells }, top, chosen, onChoose }) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={`${name}: ${cells.lodged.text} lodged, ${cells.closed.text} closed`}
      onPress={() => onChoose(key)}
      style={[styles.week, chosen && styles.chosen]}
    >
      <View style={styles.pair}>
        {Object.entries(FLOW_COLORS).map(([flow, backgroundColor]) => {
          const { count } = cells[flow];
          const height = count && Math.max(2, (HEIGHT * count) / top);
          return <View key={flow} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </View>
      <Text {...CAPTION} center tone={chosen ? "plain" : "muted"}>
        {formatDay(key, "D[\n]MMM")}
      </Text>
    </Touchable>
  );
}

export default function WeekBars({ weeks, chosen, onChoose }) {
  const [room, setRoom] = useState(useWide() ? weeks.length : 6);
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setRoom(Math.max(1, Math.floor(layout.width / TOUCH)));
  const shown = weeks.slice(-room);
  const top = tallestOf(shown);
  return (
    <View>
      {[0, 0.5, 1].map((share) => (
        <View
          aria-hidden
          key={share}
          style={[styles.rule, { top: HEADROOM + HEIGHT * share - 10 }]}
        >
          <Text {...CAPTION} tone="muted" style={styles.mark}>
            {formatCount(top * (1 - share))}
          </Text>
          <View style={styles.line} />
        </View>
      ))}
      <View role="radiogroup" aria-label="Weeks" onLayout={measure} style={styles.weeks}>
        {shown.map((week) => (
          <Week key={week.key} {...{ week, top, onChoose }} chosen={week.key === chosen} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 20,
    flexDirection: "row",
    alignItems: "center",
  },
  mark: { minWidth: AXIS_WIDTH, paddingRight: spacing.xs },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  weeks: { flexDirection: "row", marginLeft: AXIS_WIDTH },
  week: {
    flex: 1,
    gap: spacing.xs,
    paddingTop: HEADROOM,
    paddingBottom: spacing.xs,
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: `${colors.slate[400]}26` },
  pair: {
    height: HEIGHT,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: 2,
  },
  bar: { width: "30%", maxWidth: 22, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
