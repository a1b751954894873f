// A unit's defects on its page: figures that open their lists, and the most urgent cases.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { useMembership } from "../../context/SessionContext";
import useOpenTab from "../../hooks/useOpenTab";
import { spacing } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import { caseNameOf } from "../caseParts/caseWords";
import DefectChips from "../caseParts/DefectChips";
import DueLabel from "../caseParts/DueLabel";
import { titleLinesOf, titleOf } from "../caseParts/jobWords";
import { inView } from "../defects/defectViews";
import Photo from "../photos/Photo";
import {
  Button,
  Card,
  Divider,
  ListRow,
  QueryState,
  Row,
  Stack,
  Text,
  Tile,
  Touchable,
} from "../shared";

const MOST_SHOWN = 5;

const byTarget = (a, b) => (a.targetDate ?? "").localeCompare(b.targetDate ?? "");

function DefectRow({ defect, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Stack aria-hidden>
        <Photo photo={defect.photos[0]} size={56} />
      </Stack>
      <Stack gap="xs" style={styles.words}>
        <Row wrap between gap="xs">
          <Text variant="strong" preview={titleLinesOf(defect)} style={styles.shrink}>
            {titleOf(defect)}
          </Text>
          {!defect.unsent && <DueLabel defect={defect} />}
        </Row>
        <Text variant="small" tone="muted">
          {joinDetails(caseNameOf(defect), defect.room, defect.firmName)}
        </Text>
        <DefectChips defect={defect} />
      </Stack>
    </Touchable>
  );
}

export default function UnitDefectsCard({ unit, site, query, defects, counts, today }) {
  const navigation = useNavigation();
  const { select } = useMembership();
  const openTab = useOpenTab();
  const open = inView(defects, "open", today).sort(byTarget);
  const pastMonth = open.filter(({ rectifyBy }) => rectifyBy < today).length;

  function list(filters) {
    select(site.id);
    openTab("Cases", { unitId: unit.id, ...filters });
  }
  function lodge() {
    select(site.id);
    navigation.navigate("Lodge", { unitId: unit.id });
  }
  const lateTile = (label, value, filter) => (
    <Tile
      {...{ label, value }}
      tone={value > 0 ? "danger" : "neutral"}
      onPress={() => list({ [filter]: "true" })}
    />
  );

  return (
    <QueryState query={query}>
      {() => (
        <>
          {counts.all > 0 && (
            <Row wrap gap="md">
              <Tile label="Open" value={counts.open} onPress={() => list()} />
              {lateTile("Overdue", counts.overdue, "overdue")}
              {lateTile("Past one month", pastMonth, "pastMonth")}
              <Tile
                label="Closed"
                tone="success"
                value={counts.closed}
                onPress={() => list({ status: "closed" })}
              />
            </Row>
          )}
          <Card
            flush
            title="Open defects"
            action={<Button compact variant="text" icon="plus" title="Lodge" onPress={lodge} />}
          >
            {open.slice(0, MOST_SHOWN).map((defect) => (
              <Fragment key={defect.id}>
                <Divider />
                <DefectRow
                  defect={defect}
                  onPress={() => navigation.navigate("Case", { id: defect.id })}
                />
              </Fragment>
            ))}
            {open.length === 0 && (
              <Text tone="muted" style={styles.none}>
                {counts.all > 0 ? "Every defect is closed." : "No defects lodged yet."}
              </Text>
            )}
            {open.length > MOST_SHOWN && (
              <>
                <Divider />
                <ListRow
                  title={`See all ${countOf(open.length, "open defect")}`}
                  onPress={() => list()}
                />
              </>
            )}
          </Card>
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
  shrink: { flexShrink: 1 },
  none: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
