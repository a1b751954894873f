// The first step of a joint inspection: a mark for each of the unit's defects.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { useRef } from "react";
import { plansOf } from "../../utils/pins";
import PinnedPlan from "../plans/PinnedPlan";
import { Button, DraftNotice, EmptyState, Notice, PagedList, Row, Screen, Text } from "../shared";
import { areaRows, rowType } from "./areaRows";
import MarkCard from "./MarkCard";

export default function MarkStep({ unit, run, query }) {
  const navigation = useNavigation();
  const list = useRef(null);
  const { defects, unmarked, listChanged, changed } = run;
  // The owner has objected to a disputed closure, so it needs a mark of its own.
  const closed = unmarked.filter(({ status, disputedAt }) => status === "closed" && !disputedAt);

  const rows = areaRows(changed.length > 0 ? changed : defects);
  const plans = plansOf(defects);
  const showFirst = (isWanted) =>
    list.current.scrollToIndex({ index: rows.findIndex(isWanted), animated: true });

  const header = listChanged ? (
    <Notice tone="warning" title="The list has changed">
      Check what is shown here, and then ask the owner to sign again. Your other marks are kept.
    </Notice>
  ) : (
    <>
      <Row between wrap>
        <Text variant="title">{unit.ref}</Text>
        <Button
          compact
          variant="grey"
          icon="plus"
          title="Lodge a defect"
          onPress={() => navigation.navigate("Lodge", { unitId: unit.id })}
        />
      </Row>
      <DraftNotice form={run} />
      {plans.length > 0 && changed.length === 0 && (
        <PinnedPlan
          plans={plans}
          rows={defects}
          share={0.35}
          onOpen={(id) => showFirst((row) => row.id === id)}
        />
      )}
      {closed.length > 0 && (
        <Button
          variant="grey"
          icon="check"
          title={`Accept the ${closed.length} already closed`}
          onPress={() => run.mark(closed, { accepted: true })}
        />
      )}
    </>
  );

  const footer = (
    <>
      <Row between wrap>
        <Text variant="label" aria-live="polite">
          {`${defects.length - unmarked.length} of ${countOf(defects.length, "defect")} marked`}
        </Text>
        <Button
          compact
          variant="text"
          title="Next unmarked"
          disabled={unmarked.length === 0}
          onPress={() => showFirst((row) => unmarked.includes(row))}
        />
      </Row>
      <Button
        title="Continue to signature"
        disabled={unmarked.length > 0}
        onPress={run.startSigning}
      />
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <PagedList
        query={query}
        items={rows}
        ref={list}
        getItemType={rowType}
        extraData={run}
        header={header}
        empty={
          <EmptyState
            icon="check-circle"
            title="No defects lodged"
            hint="The owner can sign off the unit as it is."
          />
        }
        renderItem={({ item }) =>
          item.heading ? (
            <Text variant="heading">{item.heading}</Text>
          ) : (
            <MarkCard
              defect={item}
              {...run.markOf(item)}
              onMark={(fields) => run.mark([item], fields)}
            />
          )
        }
      />
    </Screen>
  );
}
