// Where the open work is: a row for each block and a column for each level, darker where it is thicker.

import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useFontScale } from "../../services/styles/textSize";
import { colors, spacing, TOUCH } from "../../services/styles/tokens";
import { Button, Card, Row, Text, Touchable } from "../shared";
import { busiestOf, HEAT, levelHead, mapScale } from "./chartScales";
import useOpenFigure from "./useOpenFigure";

const BLOCKS_AT_FIRST = 10;
const GAP = 2;

function Place({ figure: { label, text, filters }, style, children }) {
  const openFigure = useOpenFigure();
  return (
    <Touchable
      aria-label={`${label}: ${text} open`}
      onPress={() => openFigure(filters)}
      style={style}
    >
      {children}
    </Touchable>
  );
}

function Cell({ figure, heatOf, size }) {
  if (!figure?.count) return <View style={[styles.cell, size, figure && styles.clear]} />;
  const { fill, ink } = heatOf(figure.count);
  return (
    <Place figure={figure} style={[styles.cell, size, { backgroundColor: fill }]}>
      <Text variant="caption" style={{ color: ink }}>
        {figure.text}
      </Text>
    </Place>
  );
}

function Grid({ blocks, levels, heatOf }) {
  const side = TOUCH * Math.max(1, useFontScale());
  const [room, setRoom] = useState(Infinity);
  return (
    <>
      <View style={styles.grid}>
        <View style={styles.names}>
          {blocks.map((block) => (
            <Place key={block.label} figure={block} style={[styles.name, { height: side }]}>
              <Text variant="label" preview={1}>
                {block.label}
              </Text>
              <Text variant="caption" tone="muted">{`${block.text} open`}</Text>
            </Place>
          ))}
        </View>
        <ScrollView
          horizontal
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
          contentContainerStyle={styles.levels}
        >
          {levels.map((level) => (
            <View key={level} style={[styles.level, { minWidth: side }]}>
              <Text aria-hidden center variant="caption" tone="muted">
                {levelHead(level)}
              </Text>
              {blocks.map((block) => (
                <Cell
                  key={block.label}
                  figure={block.levels.find((each) => each.level === level)}
                  heatOf={heatOf}
                  size={{ height: side }}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
      {levels.length * (side + GAP) - GAP > room && (
        <Text
          variant="caption"
          tone="muted"
        >{`Scroll sideways for the levels up to ${levels.at(-1)}.`}</Text>
      )}
    </>
  );
}

export default function WorkMapCard({ blocks, outsideBlocks }) {
  const openFigure = useOpenFigure();
  const [inFull, setInFull] = useState(false);
  const { fullest, ...scale } = mapScale(blocks);
  const shown = inFull ? blocks : busiestOf(blocks, BLOCKS_AT_FIRST);
  const legend = (
    <Row aria-hidden gap="xs">
      <Text variant="caption" tone="muted">
        Fewer
      </Text>
      {HEAT.map(({ fill }) => (
        <View key={fill} style={[styles.swatch, { backgroundColor: fill }]} />
      ))}
      <Text variant="caption" tone="muted">
        More
      </Text>
    </Row>
  );
  return (
    <Card title="Where the open work is" action={fullest?.count > 0 && legend}>
      <Text variant="small" tone="muted">
        {fullest?.count > 0
          ? `The most is at ${fullest.label}, with ${fullest.text} open.`
          : "Nothing is open in any block."}
      </Text>
      {fullest?.count > 0 && <Grid blocks={shown} {...scale} />}
      <Row wrap between style={styles.links}>
        {outsideBlocks.count > 0 && (
          <Button
            compact
            variant="text"
            title={`${outsideBlocks.label}: ${outsideBlocks.text} open`}
            onPress={() => openFigure(outsideBlocks.filters)}
          />
        )}
        {fullest?.count > 0 && blocks.length > BLOCKS_AT_FIRST && (
          <Button
            compact
            variant="text"
            title={
              inFull ? `Show the ${BLOCKS_AT_FIRST} busiest` : `Show all ${blocks.length} blocks`
            }
            onPress={() => setInFull(!inFull)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", gap: spacing.sm },
  names: { justifyContent: "flex-end", gap: GAP, maxWidth: "45%" },
  name: { justifyContent: "center", minWidth: TOUCH },
  levels: { flexGrow: 1, gap: GAP },
  level: { flexGrow: 1, flexBasis: 0, maxWidth: 120, gap: GAP },
  cell: { alignItems: "center", justifyContent: "center", borderRadius: spacing.xs },
  clear: { backgroundColor: colors.slate[50] },
  links: { rowGap: 0, marginHorizontal: -spacing.md },
  swatch: { width: 12, height: 12, borderRadius: 2 },
});
