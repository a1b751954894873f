// A main contractor's firms, most overdue first. Each figure opens the jobs behind it.

import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import useFirms from "../../hooks/useFirms";
import useOpenTab from "../../hooks/useOpenTab";
import { colors, radius, spacing } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import { Card, QueryState, Row, Screen, Stack, Text, Touchable } from "../shared";
import useWorkload from "./useWorkload";

function Figure({ count, label, about, tone, onPress }) {
  const figure = count.toLocaleString("en-SG");
  return (
    <Touchable aria-label={`${about}: ${figure} ${label}`} onPress={onPress} style={styles.figure}>
      <Text variant="heading" tone={count > 0 ? tone : "muted"}>
        {figure}
      </Text>
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </Touchable>
  );
}

function FirmCard({ firm, siteName }) {
  const openTab = useOpenTab();
  const show = (more) => openTab("Jobs", { firmId: firm.id, ...more, opened: String(Date.now()) });
  const about = joinDetails(firm.own && t("Your own firm"), siteName);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{firm.name}</Text>
        {about ? (
          <Text variant="small" tone="muted">
            {about}
          </Text>
        ) : null}
      </Stack>
      <Row wrap>
        <Figure count={firm.open} label={t("To do")} about={firm.name} onPress={() => show()} />
        <Figure
          count={firm.overdue}
          label={t("Overdue")}
          about={firm.name}
          tone="danger"
          onPress={() => show({ overdue: "true" })}
        />
      </Row>
    </Card>
  );
}

/** The contractor's own firm leads, since its jobs are those that wait to be passed on. */
const withFigures = (firms, workload) =>
  firms
    .map((firm) => ({
      ...firm,
      open: 0,
      overdue: 0,
      ...workload.find(({ firmId }) => firmId === firm.id),
    }))
    .sort((a, b) => b.own - a.own || b.overdue - a.overdue);

export default function WorkloadScreen() {
  const { memberships } = useUser();
  const firms = useFirms();
  const workload = useWorkload();
  const siteOf = ({ developmentId }) =>
    memberships.length > 1 &&
    memberships.find((each) => each.developmentId === developmentId)?.developmentName;

  return (
    <Screen onRefresh={workload.refetch}>
      <QueryState query={firms.data ? workload : firms}>
        {() =>
          withFigures(firms.data, workload.data).map((firm) => (
            <FirmCard key={firm.id} firm={firm} siteName={siteOf(firm)} />
          ))
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    flexBasis: 100,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.slate[100],
  },
});
