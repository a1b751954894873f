// The charts of one week's report. The dashboard shows today's, and the weekly report any week's.

import { figuresOf } from "handover-rules/reportFigures";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../shared";
import BarsCard from "./BarsCard";
import { BAR_CHARTS } from "./chartScales";
import FirmsCard from "./FirmsCard";
import WorkMapCard from "./WorkMapCard";

export const useFigures = (report, today) =>
  useMemo(() => report && figuresOf(report, today), [report, today]);

/** Cards side by side at a desk, and one under another on a phone. */
export const CardRow = (props) => <Row wrap gap="lg" style={cardSizes.row} {...props} />;

/** What is late, old or against the clock. */
export function Lateness({ figures }) {
  return (
    <CardRow>
      {["holders", "ages", "clocks"].map((name) => (
        <BarsCard
          key={name}
          {...BAR_CHARTS[name]}
          figures={figures[name]}
          style={cardSizes.third}
        />
      ))}
    </CardRow>
  );
}

/** Where the work is, what it is, and who does it. */
export function Breakdown({ figures }) {
  const { items, firms, blocks, outsideBlocks } = figures;
  return (
    <>
      <WorkMapCard blocks={blocks} outsideBlocks={outsideBlocks} />
      <CardRow>
        <FirmsCard firms={firms} style={cardSizes.twoThirds} />
        <BarsCard
          {...BAR_CHARTS.items}
          figures={items}
          note={items.length > 0 ? "Of all that was lodged in units." : "Nothing was lodged yet."}
          style={cardSizes.third}
        />
      </CardRow>
    </>
  );
}

const THIRD = 280;

export const cardSizes = StyleSheet.create({
  row: { alignItems: "stretch" },
  third: { flexGrow: 1, flexShrink: 1, flexBasis: THIRD },
  // With the gap that it spans, so that its edge meets those of the thirds above and below.
  twoThirds: { flexGrow: 2, flexShrink: 1, flexBasis: THIRD * 2 + 16 },
});
