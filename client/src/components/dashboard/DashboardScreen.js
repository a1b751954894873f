// A development at a glance. Every figure opens the list that it counts.

import { useRefreshDashboard } from "./useDashboard";
import useWide from "../../hooks/useWide";
import { optionsOf } from "../../utils/options";
import inDevelopment from "../setup/inDevelopment";
import { FilterPills, Row, Screen } from "../shared";
import CommonPropertyTab from "./CommonPropertyTab";
import OverviewTab from "./OverviewTab";
import WeeklyReportButton from "./WeeklyReportButton";

const TABS = optionsOf({ overview: "Overview", common: "Common property" });

function DashboardScreen({ site, route, navigation }) {
  const refresh = useRefreshDashboard();
  const wide = useWide();
  const tab = route.params?.tab === "common" ? "common" : "overview";
  return (
    <Screen wide onRefresh={refresh}>
      <Row wrap between>
        <FilterPills
          wrap
          label="Figures for"
          options={TABS}
          value={tab}
          onChange={(next) => navigation.setParams({ tab: next })}
        />
        {wide && <WeeklyReportButton />}
      </Row>
      {tab === "common" ? <CommonPropertyTab site={site} /> : <OverviewTab site={site} />}
    </Screen>
  );
}

export default inDevelopment(DashboardScreen);
