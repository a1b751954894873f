// Each firm's load and record, with the best on time first.

import { FIRM_COLUMNS, FIRMS_EXPLAINED } from "handover-rules/reportFigures";
import { Card, Text } from "../shared";
import FigureTable from "./FigureTable";

const COLUMNS = Object.entries(FIRM_COLUMNS).map(([key, head]) => ({
  key,
  head,
  tone: key === "overdue" ? "danger" : undefined,
}));

export default function FirmsCard({ firms, style }) {
  return (
    <Card title="Firms" style={style}>
      {firms.length > 0 ? (
        <>
          <FigureTable columns={COLUMNS} rows={firms} />
          <Text variant="caption" tone="muted">
            {FIRMS_EXPLAINED}
          </Text>
        </>
      ) : (
        <Text tone="muted">Invite contractors under Setup, and their figures will show here.</Text>
      )}
    </Card>
  );
}
