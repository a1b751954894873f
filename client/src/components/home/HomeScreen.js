// The owner's home: their unit, what needs them now, and what comes next.

import { useQueryClient } from "@tanstack/react-query";
import { t } from "handover-rules/language";
import { useSession } from "../../context/SessionContext";
import useOpenTab from "../../hooks/useOpenTab";
import useUnitOverview from "../defects/useUnitOverview";
import HandoverChecklistCard from "../bookings/HandoverChecklistCard";
import NextAppointmentCard from "../bookings/NextAppointmentCard";
import withOwnUnit from "../defects/withOwnUnit";
import { QueryState, Row, Screen, Tile } from "../shared";
import UnitAccessCard from "../visits/UnitAccessCard";
import VisitOffers from "../visits/VisitOffers";
import HistoryCard from "./HistoryCard";
import LiabilityNotice from "./LiabilityNotice";
import NeedsYouCard from "./NeedsYouCard";
import NextVisitCard from "./NextVisitCard";
import OtherUnitsCard from "./OtherUnitsCard";
import UnitCard from "./UnitCard";

function DefectTiles({ counts }) {
  const openTab = useOpenTab();
  const tileOf = (view) => ({ value: counts[view], onPress: () => openTab("Defects", { view }) });
  return (
    <Row wrap gap="md">
      <Tile label={t("Open defects")} {...tileOf("open")} />
      <Tile label={t("Closed")} tone="success" {...tileOf("closed")} />
    </Row>
  );
}

function HomeScreen({ membership }) {
  const queryClient = useQueryClient();
  const { reloadUser } = useSession();
  const { query, defects, today, counts } = useUnitOverview(membership);
  const refresh = () => Promise.all([reloadUser(), queryClient.invalidateQueries()]);

  return (
    <Screen onRefresh={refresh}>
      <UnitCard membership={membership} counts={counts} />
      <VisitOffers defects={defects} />
      <NeedsYouCard defects={defects} counts={counts} />
      <NextAppointmentCard membership={membership} />
      <NextVisitCard unitId={membership.unitId} defects={defects} today={today} />
      <QueryState query={query}>{() => <DefectTiles counts={counts} />}</QueryState>
      {counts.open > 0 && <UnitAccessCard unitId={membership.unitId} />}
      <LiabilityNotice endsOn={membership.liabilityEndsOn} today={today} />
      <HandoverChecklistCard membership={membership} />
      {counts.all > 0 && <HistoryCard unitId={membership.unitId} />}
      <OtherUnitsCard />
    </Screen>
  );
}

export default withOwnUnit(HomeScreen);
