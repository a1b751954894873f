// Handover progress, repairs, what waits for staff, booking load and the contractors' record.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { StyleSheet } from "react-native";
import { useOverview } from "./useDashboard";
import useOpenTab from "../../hooks/useOpenTab";
import { Notice, QueryState, Row, Tile } from "../shared";
import BookingLoadCard from "./BookingLoadCard";
import ContractorsCard from "./ContractorsCard";
import StaffTasksCard from "./StaffTasksCard";

function Overview({ site, figures }) {
  const navigation = useNavigation();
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
      <Row wrap gap="lg" style={styles.cards}>
        <StaffTasksCard tasks={tasks} style={styles.tasks} />
        <BookingLoadCard
          developmentId={site.developmentId}
          days={bookingsPerDay}
          style={styles.bookings}
        />
      </Row>
      <ContractorsCard developmentId={site.developmentId} />
    </>
  );
}

export default function OverviewTab({ site }) {
  const query = useOverview(site.developmentId);
  return (
    <QueryState query={query}>{(figures) => <Overview site={site} figures={figures} />}</QueryState>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: "stretch" },
  tasks: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  bookings: { flexGrow: 3, flexShrink: 1, flexBasis: 660 },
});
