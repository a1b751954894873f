// A signed inspection, exactly as it was signed, whether or not it has left this device.

import { markLabel } from "handover-rules/inspections";
import { t, term } from "handover-rules/language";
import { useInspection } from "../../hooks/bookingQueries";
import { Card, Chip, EmptyState, Fact, PagedList, Screen, Text, hasShowableData } from "../shared";
import { areaRows, rowType } from "./areaRows";
import DefectSummary from "./DefectSummary";
import SigningCard from "./SigningCard";
import useUnsentSignings from "./useUnsentSignings";

function SignedItem({ item }) {
  return (
    <Card>
      <DefectSummary
        defect={item}
        chip={<Chip label={markLabel(item)} tone={item.accepted ? "success" : "warning"} />}
      />
      {item.note ? <Fact label={t("Still to do")}>{item.note}</Fact> : null}
    </Card>
  );
}

function Record({ inspection, query }) {
  const items = inspection ? inspection.items.map((item) => ({ ...item, id: item.defectId })) : [];
  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        items={areaRows(items)}
        getItemType={rowType}
        header={inspection && <SigningCard inspection={inspection} />}
        empty={<EmptyState icon="check-circle" title={t("No defects had been lodged")} />}
        renderItem={({ item }) =>
          item.heading ? (
            <Text variant="heading">{term(item.heading)}</Text>
          ) : (
            <SignedItem item={item} />
          )
        }
      />
    </Screen>
  );
}

function SentRecord({ id }) {
  const query = useInspection(id);
  return <Record query={query} inspection={hasShowableData(query) && query.data} />;
}

export default function SignOffScreen({ route }) {
  const unsent = useUnsentSignings().find(({ id }) => id === route.params.id);
  return unsent ? <Record inspection={unsent} /> : <SentRecord id={route.params.id} />;
}
