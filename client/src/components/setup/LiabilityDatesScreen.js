// Sets the day on which each unit's liability period ends, from a list.

import { formatDay } from "handover-rules/dates";
import { parseLiabilityList } from "handover-rules/liabilityList";
import { countOf } from "handover-rules/wording";
import { useCallback, useState } from "react";
import useUnits from "../../hooks/useUnits";
import { optionsOf } from "../../utils/options";
import { Field, FilterPills, QueryState, Screen, Text, hasShowableData, useToast } from "../shared";
import inDevelopment from "./inDevelopment";
import PastedListForm from "./PastedListForm";
import { useSetLiabilityDates } from "./useSetup";

const ORDER = "A date like 01/02/2028 means";
const ORDERS = optionsOf({ dayFirst: "1 February", monthFirst: "2 January" });

const FIELD = {
  label: "Units and dates",
  hint: "Copy the unit and date columns from a spreadsheet. Units that you leave out keep their dates.",
  placeholder: "Unit, Liability ends\nBlk 12 #05-34, 31 Jan 2028",
};

function LiabilityDatesScreen({ site: { developmentId, developmentName }, navigation }) {
  const toast = useToast();
  const query = useUnits(developmentId);
  const units = query.data;
  const [order, setOrder] = useState("dayFirst");
  const parse = useCallback((text) => parseLiabilityList(text, units, order), [units, order]);
  const setting = useSetLiabilityDates(developmentId, order);

  if (!hasShowableData(query)) {
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <PastedListForm
      draftName={`liabilityList:${developmentId}`}
      intro={
        <>
          <Text tone="muted">
            {`The last day of each unit’s defects liability period at ${developmentName}. Its owners are reminded 60 and 30 days before.`}
          </Text>
          <Field label={ORDER}>
            <FilterPills wrap label={ORDER} options={ORDERS} value={order} onChange={setOrder} />
          </Field>
        </>
      }
      field={FIELD}
      verb="Set"
      noun="date"
      parse={parse}
      rowOf={({ ref, liabilityEndsOn }) => ({
        title: ref,
        detail: `Liability ends ${formatDay(liabilityEndsOn, "D MMMM YYYY")}`,
      })}
      save={setting.mutateAsync}
      onSaved={(reply) => {
        toast(`${countOf(reply.units.length, "date")} set`);
        navigation.goBack();
      }}
    />
  );
}

export default inDevelopment(LiabilityDatesScreen);
