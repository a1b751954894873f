// Adds a development's units, from a list or by hand.

import { parseUnitList } from "handover-rules/unitList";
import { countOf } from "handover-rules/wording";
import { useCallback } from "react";
import { useImportUnits } from "./useSetup";
import useUnits from "../../hooks/useUnits";
import { joinDetails } from "../../utils/words";
import { FilterPills, Text, useToast } from "../shared";
import inDevelopment from "./inDevelopment";
import OneUnitForm from "./OneUnitForm";
import PastedListForm from "./PastedListForm";

const WAYS = [
  { value: "list", label: "Paste a list" },
  { value: "one", label: "Add by hand" },
];

const FIELD = {
  label: "Unit list",
  hint: "Copy the block, level and unit columns from a spreadsheet, or write one unit on each line. Type and Mirrored columns are read too.",
  placeholder: "Block, Level, Unit\n12, 5, 34\n12A, 11, 01",
};

function AddUnitsScreen({ site: { developmentId, developmentName }, navigation, route }) {
  const toast = useToast();
  const units = useUnits(developmentId).data;
  const parse = useCallback((text) => parseUnitList(text, units), [units]);
  const importing = useImportUnits(developmentId);
  const way = route.params?.way ?? "list";

  const intro = (
    <>
      <Text tone="muted">{`Adding to ${developmentName}`}</Text>
      <FilterPills
        wrap
        label="How to add"
        options={WAYS}
        value={way}
        onChange={(next) => navigation.setParams({ way: next })}
      />
    </>
  );

  if (way === "one") return <OneUnitForm developmentId={developmentId} intro={intro} />;
  return (
    <PastedListForm
      draftName={`unitList:${developmentId}`}
      intro={intro}
      field={FIELD}
      verb="Add"
      noun="unit"
      parse={parse}
      rowOf={({ ref, type, mirrored }) => ({
        title: ref,
        detail: joinDetails(type, mirrored && "Mirrored"),
      })}
      skipReasonOf={({ exists }) => exists && "Type only"}
      actionIfNoneNew="Set their types"
      save={importing.mutateAsync}
      onSaved={(reply) => {
        const known = new Set(units?.map(({ id }) => id));
        const verb = reply.units.some(({ id }) => known.has(id)) ? "saved" : "added";
        toast(`${countOf(reply.units.length, "unit")} ${verb}`);
        navigation.goBack();
      }}
    />
  );
}

export default inDevelopment(AddUnitsScreen);
