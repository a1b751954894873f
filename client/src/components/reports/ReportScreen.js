// Makes the sign-off report for a unit or, for staff, for common property.

import { t } from "handover-rules/language";
import { useMembership, useUser } from "../../context/SessionContext";
import useUnits from "../../hooks/useUnits";
import { gatherReport } from "../../services/reports/gatherReport";
import { reportHtml } from "../../services/reports/reportHtml";
import inDevelopment from "../setup/inDevelopment";
import { Screen, Select } from "../shared";
import OfUnit from "./OfUnit";
import PrintCard from "./PrintCard";

const COMMON = "Common property";

function ReportCard({ site, unitId, subject }) {
  async function make(page, options) {
    const report = await gatherReport({ developmentId: site.developmentId, unitId }, options);
    return (report.defects.length > 0 || report.inspection) && reportHtml({ ...report, ...page });
  }
  return (
    <PrintCard
      {...{ site, subject, make }}
      name="sign-off"
      ifEmpty={t("A defect is listed once it is assigned or closed.")}
    >
      {unitId
        ? t(
            "Every defect that has moved past lodged, grouped by room, with its before and after photos and columns for sign-off and date.",
          )
        : "Every defect that has moved past lodged, grouped by area, with its before and after photos and columns for sign-off and date."}
    </PrintCard>
  );
}

const UnitReport = ({ unitId }) => (
  <OfUnit unitId={unitId}>{(about) => <ReportCard {...about} />}</OfUnit>
);

function StaffReport({ site, route, navigation }) {
  const unitId = route.params?.unitId;
  const { data: units = [] } = useUnits(site.developmentId);
  return (
    <Screen>
      <Select
        label="Report on"
        clearLabel={COMMON}
        options={units.map(({ id, ref }) => ({ value: id, label: ref }))}
        value={unitId}
        onChange={(id) => navigation.setParams({ unitId: id ?? undefined })}
      />
      {unitId ? (
        <UnitReport key={unitId} unitId={unitId} />
      ) : (
        <ReportCard site={site} subject={COMMON} />
      )}
    </Screen>
  );
}

const StaffReportInDevelopment = inDevelopment(StaffReport);

export default function ReportScreen(props) {
  const { role } = useUser();
  const { membership } = useMembership();
  if (role === "staff") return <StaffReportInDevelopment {...props} />;
  return (
    <Screen>
      <UnitReport unitId={props.route.params?.unitId ?? membership?.unitId} />
    </Screen>
  );
}
