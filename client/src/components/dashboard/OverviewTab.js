// Handover progress, repairs, what waits for staff and booking load, among the week's charts.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { useOverview } from "./useDashboard";
import useOpenTab from "../../hooks/useOpenTab";
import useToday from "../../hooks/useToday";
import useWide from "../../hooks/useWide";
import { Card, hasShowableData, Notice, QueryState, Row, Tile } from "../shared";
import BookingLoadCard from "./BookingLoadCard";
import { Breakdown, CardRow, cardSizes, Lateness, useFigures } from "./ReportCharts";
import StaffTasksCard from "./StaffTasksCard";
import TrendCard from "./TrendCard";
import { useWeeklyReport } from "./useWeeklyReport";
import WeeklyReportButton from "./WeeklyReportButton";

function Overview({ site, figures, charts }) {
  const report = hasShowableData(charts) ? charts.data : null;
  const charted = useFigures(report, useToday(site.timezone));
  const navigation = useNavigation();
  const wide = useWide();
  const openTab = useOpenTab();
  const { unitsHandedOver, unitsTotal, openDefects, overdue, bookingsPerDay, tasks } = figures;
  return (
    <>
      {unitsTotal === 0 && (
        <Notice
          title="This development has no units yet"
          action={{ title: "Set it up", onPress: () => openTab("Setup") }}
        >
          Add its units and invite its owners, and the figures here will follow.
        </Notice>
      )}
      <Row wrap gap="md">
        <Tile
          label="Units handed over"
          value={unitsHandedOver}
          detail={`of ${countOf(unitsTotal, "unit")}`}
          tone="success"
          onPress={() => navigation.navigate("Units", { handedOver: "true" })}
        />
        <Tile label="Open defects" value={openDefects} onPress={() => openTab("Cases", {})} />
        <Tile
          label="Overdue"
          value={overdue}
          tone={overdue > 0 ? "danger" : "neutral"}
          onPress={() => openTab("Cases", { overdue: "true" })}
        />
        <Tile
          label="Waiting for staff"
          value={tasks.all}
          tone="accent"
          onPress={() => openTab("Cases", { waitingOn: "staff" })}
        />
      </Row>
      <CardRow>
        {report ? (
          <TrendCard
            report={report}
            weeks={charted.weeks}
            period="In the last 7 days"
            style={cardSizes.twoThirds}
          >
            {!wide && <WeeklyReportButton />}
          </TrendCard>
        ) : (
          <Card style={cardSizes.twoThirds}>
            <QueryState query={charts} />
          </Card>
        )}
        <StaffTasksCard tasks={tasks} style={cardSizes.third} />
      </CardRow>
      {report && <Lateness figures={charted} />}
      <BookingLoadCard developmentId={site.developmentId} days={bookingsPerDay} />
      {report && <Breakdown figures={charted} />}
    </>
  );
}

export default function OverviewTab({ site }) {
  const query = useOverview(site.developmentId);
  const charts = useWeeklyReport(site.developmentId);
  return (
    <QueryState query={query}>
      {(figures) => <Overview site={site} figures={figures} charts={charts} />}
    </QueryState>
  );
}
