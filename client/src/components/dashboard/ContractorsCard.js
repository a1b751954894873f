// Each contractor's load and record.

import { useContractorFigures } from "./useDashboard";
import { ANY_STATUS, CONTRACTOR_FLAGS } from "../queue/queueFilters";
import { Card, QueryState, Text } from "../shared";
import FigureTable from "./FigureTable";

const COLUMNS = [
  { key: "open", head: "Open", filters: {} },
  { key: "overdue", head: "Overdue", filters: { overdue: "true" }, tone: "danger" },
  ...Object.entries(CONTRACTOR_FLAGS).map(([key, head]) => ({
    key,
    head,
    filters: { status: ANY_STATUS, [key]: "true" },
  })),
];

const rowOf = ({ contractorId, contractorName, ...counts }) => ({
  key: contractorId,
  name: contractorName,
  filters: { contractorId },
  counts,
});

export default function ContractorsCard({ developmentId }) {
  const query = useContractorFigures(developmentId);
  return (
    <Card title="Contractors">
      <QueryState query={query}>
        {(figures) =>
          figures.length > 0 ? (
            <FigureTable columns={COLUMNS} rows={figures.map(rowOf)} />
          ) : (
            <Text tone="muted">
              Invite contractors under Setup, and their figures will show here.
            </Text>
          )
        }
      </QueryState>
    </Card>
  );
}
