// Whether the open work is shrinking: the week's verdict, over lodged against closed by week.

import { verdictOf } from "handover-rules/weeks";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, tones } from "../../services/styles/tokens";
import { Button, Card, Icon, Row, Text } from "../shared";
import { FLOW_COLORS, WEEK_COLUMNS } from "./chartScales";
import FigureTable from "./FigureTable";
import WeekBars from "./WeekBars";

const DIRECTIONS = {
  [-1]: { icon: "trending-down", tone: tones.success },
  0: { icon: "minus", tone: tones.neutral },
  1: { icon: "trending-up", tone: tones.warning },
};

function Verdict({ report, period }) {
  const { change, headline, detail } = verdictOf(report);
  const { icon, tone } = DIRECTIONS[Math.sign(change)];
  return (
    <Row top gap="md">
      <View style={[styles.direction, { backgroundColor: tone.soft }]}>
        <Icon name={icon} color={tone.text} />
      </View>
      <View style={styles.words}>
        <Text variant="heading">{headline}</Text>
        <Text variant="small" tone="muted">{`${period}: ${detail}`}</Text>
      </View>
    </Row>
  );
}

export default function TrendCard({ report, weeks, period, style, children }) {
  const [picked, setPicked] = useState(null);
  const [inFull, setInFull] = useState(false);
  const week = weeks.find(({ key }) => key === picked) ?? weeks.at(-1);
  return (
    <Card style={style}>
      <Verdict report={report} period={period} />
      <WeekBars weeks={weeks} chosen={week.key} onChoose={setPicked} />
      <Row wrap between>
        <Row wrap gap="md">
          {WEEK_COLUMNS.filter(({ key }) => FLOW_COLORS[key]).map(({ key, head }) => (
            <Row key={key} gap="xs">
              <View style={[styles.swatch, { backgroundColor: FLOW_COLORS[key] }]} />
              <Text variant="caption" tone="muted">
                {head}
              </Text>
            </Row>
          ))}
        </Row>
        <Button
          compact
          variant="text"
          title={inFull ? "Show one week" : `Show ${weeks.length} weeks`}
          onPress={() => setInFull(!inFull)}
        />
      </Row>
      <FigureTable columns={WEEK_COLUMNS} rows={inFull ? [...weeks].reverse() : [week]} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  direction: { padding: spacing.md, borderRadius: radius.md },
  words: { flex: 1 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
