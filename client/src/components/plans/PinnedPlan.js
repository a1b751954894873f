// A unit's plan with a numbered pin for each of these defects or jobs, coloured by status.

import { STATUS_LABELS } from "handover-rules/defectTerms";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { t, term } from "handover-rules/language";
import { PIN_LOOKS } from "../../services/styles/pointers";
import { radius } from "../../services/styles/tokens";
import { isOnPlan } from "../../utils/pins";
import { joinDetails } from "../../utils/words";
import { caseNameOf } from "../caseParts/caseWords";
import { titleOf } from "../caseParts/jobWords";
import { Card, ChoiceDialog, FilterPills, fromPart, Row, Text } from "../shared";
import { pinOf } from "./Pin";

const PlanViewer = fromPart("gestures", "PlanViewer");

function Legend({ pins }) {
  return (
    <Row wrap gap="md">
      {Object.entries(PIN_LOOKS)
        .filter(([status]) => pins.some((pin) => pin.status === status))
        .map(([status, { fill, edge }]) => (
          <Row key={status} gap="xs">
            <View style={[styles.swatch, { backgroundColor: fill, borderColor: edge }]} />
            <Text variant="caption">{t(STATUS_LABELS[status])}</Text>
          </Row>
        ))}
    </Row>
  );
}

const optionOf = (row) => ({
  value: row.id,
  label: titleOf(row),
  detail: joinDetails(caseNameOf(row), term(row.room), t(STATUS_LABELS[row.status])),
});

/**
 * @param {object[]} props.plans the newest first. There are several once a plan has been replaced
 * @param {string} [props.at] the id of the row to open at
 */
export default function PinnedPlan({ plans, rows, at, share, onOpen }) {
  const picked = rows.find(({ id }) => id === at);
  const [chosenKey, setChosenKey] = useState(picked?.plan?.storageKey);
  const [crowd, setCrowd] = useState([]);
  const plan = plans.find(({ storageKey }) => storageKey === chosenKey) ?? plans[0];
  const pins = useMemo(
    () => rows.filter(isOnPlan(plan)).map((row) => ({ ...pinOf(row), picked: row.id === at })),
    [rows, plan, at],
  );

  function openOneOf(point, near) {
    if (near.length === 1) onOpen(near[0].id);
    else setCrowd(near.map(({ id }) => optionOf(rows.find((row) => row.id === id))));
  }

  return (
    <Card>
      {plans.length > 1 && (
        <FilterPills
          label={t("Plan")}
          value={plan.storageKey}
          options={plans.map((each, index) => ({
            value: each.storageKey,
            label: index === 0 ? t("Latest plan") : t("Earlier plan"),
            count: rows.filter(isOnPlan(each)).length,
          }))}
          onChange={setChosenKey}
        />
      )}
      <PlanViewer
        plan={plan}
        share={share}
        label={t("Floor plan. Each pin is also in the list.")}
        pins={pins}
        focus={pins.find((pin) => pin.picked)}
        onTap={openOneOf}
      >
        <Legend pins={pins} />
      </PlanViewer>
      <ChoiceDialog
        visible={crowd.length > 0}
        title={t("Which one?")}
        options={crowd}
        onChoose={onOpen}
        onDismiss={() => setCrowd([])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: radius.pill },
});
