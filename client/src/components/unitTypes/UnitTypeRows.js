// On a unit's page: its type, which can be changed, and its floor plan. A development with no
// types has neither.

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import useForm from "../../hooks/useForm";
import useUnitTypes from "../../hooks/useUnitTypes";
import { joinDetails } from "../../utils/words";
import { useChangeUnit } from "../setup/useSetup";
import { Checkbox, Divider, FormDialog, ListRow, Select } from "../shared";

function TypeDialog({ unit, types, onDismiss }) {
  const form = useForm({
    initial: { unitTypeId: unit.unitTypeId, mirrored: unit.mirrored },
    save: useChangeUnit(unit.id).mutateAsync,
    onSaved: onDismiss,
  });
  return (
    <FormDialog form={form} title={unit.ref} onDismiss={onDismiss}>
      <Select
        label="Unit type"
        clearLabel="No type"
        options={types.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.choice("unitTypeId")}
      />
      {form.values.unitTypeId ? <Checkbox label="Mirrored" {...form.tick("mirrored")} /> : null}
    </FormDialog>
  );
}

export default function UnitTypeRows({ unit }) {
  const { navigate } = useNavigation();
  const [changing, setChanging] = useState(false);
  const types = useUnitTypes(unit.developmentId).data ?? [];
  const type = types.find(({ id }) => id === unit.unitTypeId);
  if (types.length === 0) return null;

  return (
    <>
      {type?.plan && (
        <>
          <ListRow
            icon="map"
            title="Floor plan"
            detail="With its pinned defects"
            onPress={() => navigate("UnitPlan", { unitId: unit.id })}
          />
          <Divider />
        </>
      )}
      <ListRow
        icon="layout"
        title="Unit type"
        detail={joinDetails(type?.name ?? "None", unit.mirrored && "Mirrored")}
        onPress={() => setChanging(true)}
      />
      <Divider />
      {changing && <TypeDialog unit={unit} types={types} onDismiss={() => setChanging(false)} />}
    </>
  );
}
