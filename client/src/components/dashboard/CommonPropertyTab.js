// Common property items by age, and which levels have been inspected.

import { useNavigation } from "@react-navigation/native";
import { AGE_LABELS } from "handover-rules/defectTerms";
import { formatCount } from "handover-rules/wording";
import { useCommonProperty } from "./useDashboard";
import useOpenTab from "../../hooks/useOpenTab";
import { ANY_STATUS } from "../queue/queueFilters";
import { Button, Card, QueryState, Row, Tile } from "../shared";
import FigureTable from "./FigureTable";
import LevelGridCard from "./LevelGridCard";

const GROUPS = [
  { key: "total", name: "Total", detail: "Open and closed", tone: "neutral", status: ANY_STATUS },
  { key: "outstanding", name: "Outstanding", detail: "Not closed", tone: "accent", status: "open" },
  {
    key: "pendingRectification",
    name: "Pending rectification",
    detail: "Assigned or in progress",
    tone: "primary",
    status: "underRepair",
  },
];

const AGES = Object.entries(AGE_LABELS).map(([key, head]) => ({ key, head }));

function rowOf(group, counts) {
  const filters = { isCommon: "true", status: group.status };
  const cells = AGES.map(({ key: age }) => [
    age,
    { count: counts[age], text: formatCount(counts[age]), filters: { ...filters, age } },
  ]);
  return { ...group, counts, filters, cells: Object.fromEntries(cells) };
}

function Figures({ site, figures }) {
  const openTab = useOpenTab();
  const rows = GROUPS.map((group) => rowOf(group, figures[group.key]));
  return (
    <>
      <Row wrap gap="md">
        {rows.map(({ key, name, detail, tone, counts, filters }) => (
          <Tile
            key={key}
            label={name}
            value={counts.all}
            detail={detail}
            tone={tone}
            onPress={() => openTab("Cases", filters)}
          />
        ))}
      </Row>
      <Card title="By days since lodging">
        <FigureTable columns={AGES} rows={rows} />
      </Card>
      <LevelGridCard site={site} levels={figures.levels} blocks={figures.blocks} />
    </>
  );
}

export default function CommonPropertyTab({ site }) {
  const navigation = useNavigation();
  const query = useCommonProperty(site.developmentId);
  return (
    <>
      <Row wrap>
        <Button
          compact
          icon="plus"
          title="Add feedback"
          onPress={() => navigation.navigate("CommonFeedback")}
        />
        <Button
          compact
          variant="grey"
          icon="file-text"
          title="Sign-off report"
          onPress={() => navigation.navigate("Report")}
        />
      </Row>
      <QueryState query={query}>
        {(figures) => <Figures site={site} figures={figures} />}
      </QueryState>
    </>
  );
}
