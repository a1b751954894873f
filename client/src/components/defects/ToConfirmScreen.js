// The repairs that wait for the owner, room by room, to confirm or reject singly or together.

import { useCallback, useMemo, useState } from "react";
import { plural, t } from "handover-rules/language";
import useJudging from "./useJudging";
import useUnitDefects from "../../hooks/useUnitDefects";
import { spacing } from "../../services/styles/tokens";
import { isToConfirm } from "./defectViews";
import { groupByArea } from "../../utils/groupByArea";
import { Button, Checkbox, EmptyState, PagedList, Row, Screen, Text, useConfirm } from "../shared";
import RejectModal from "./RejectModal";
import RepairCard from "./RepairCard";
import withOwnUnit from "./withOwnUnit";

/** A judged repair stays until the screen is left, or a double tap would land on the next one. */
function useRepairs(defects) {
  const [seen, setSeen] = useState(() => new Set());
  const arrived = defects.filter((defect) => isToConfirm(defect) && !seen.has(defect.id));
  if (arrived.length > 0) setSeen(new Set([...seen, ...arrived.map(({ id }) => id)]));
  return useMemo(
    () => groupByArea(defects.filter(({ id }) => seen.has(id))).flatMap((room) => room.defects),
    [defects, seen],
  );
}

function ToConfirmScreen({ membership, navigation }) {
  const { defects, ...query } = useUnitDefects(membership.unitId);
  const { confirmAll, confirming, rejectingId, setRejecting } = useJudging();
  const [ask, question] = useConfirm();
  const [selection, setSelection] = useState({});

  const repairs = useRepairs(defects);
  const waiting = repairs.filter(isToConfirm);
  const selected = waiting.filter(({ id }) => selection[id]);
  const rejecting = waiting.find(({ id }) => id === rejectingId);

  const open = useCallback((id) => navigation.navigate("Case", { id }), [navigation]);
  const select = useCallback((id, on) => setSelection((now) => ({ ...now, [id]: on })), []);
  const selectAll = (on) => setSelection(Object.fromEntries(waiting.map(({ id }) => [id, on])));

  async function confirmSelected() {
    const agreed = await ask({
      title: plural(selected.length, "Confirm {count} repair?", "Confirm {count} repairs?"),
      message: t("A confirmed case is closed. Only your managing agent can reopen it."),
      confirmTitle: t("Yes, confirm"),
    });
    if (agreed) confirmAll(selected);
  }

  function footer() {
    if (selected.length > 0) {
      const title = t("Confirm {count} selected", { count: selected.length });
      return <Button icon="check" title={title} loading={confirming} onPress={confirmSelected} />;
    }
    const finished = repairs.length > 0 && waiting.length === 0;
    return finished && <Button title={t("All checked. Go back")} onPress={navigation.goBack} />;
  }

  const header = repairs.length > 0 && (
    <Row wrap between>
      <Text variant="strong" aria-live="polite">
        {plural(waiting.length, "{count} repair to confirm", "{count} repairs to confirm")}
      </Text>
      <Checkbox
        label={t("Select all")}
        disabled={waiting.length === 0}
        checked={selected.length > 0 && (selected.length === waiting.length || "mixed")}
        onChange={selectAll}
      />
    </Row>
  );

  return (
    <Screen scroll={false} footer={footer()}>
      <PagedList
        query={query}
        items={repairs}
        gap={spacing.md}
        header={header}
        renderItem={({ item }) => (
          <RepairCard
            defect={item}
            selected={Boolean(selection[item.id])}
            onSelect={select}
            onOpen={open}
            onReject={setRejecting}
            onConfirm={confirmAll}
          />
        )}
        empty={
          <EmptyState
            icon="check-circle"
            title={t("Nothing to confirm")}
            hint={t("When a contractor marks a repair done, it comes here for you to check.")}
          />
        }
      />
      {rejecting && <RejectModal defect={rejecting} onClose={() => setRejecting(undefined)} />}
      {question}
    </Screen>
  );
}

export default withOwnUnit(ToConfirmScreen);
