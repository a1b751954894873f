// One unit's type, for a development that has any.

import useUnitTypes from "../../hooks/useUnitTypes";
import { Checkbox, Select } from "../shared";

export default function UnitTypeFields({ developmentId, form }) {
  const types = useUnitTypes(developmentId).data ?? [];
  if (types.length === 0) return null;
  return (
    <>
      <Select
        label="Unit type"
        clearLabel="No type"
        options={types.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.choice("unitTypeId")}
      />
      {form.values.unitTypeId ? <Checkbox label="Mirrored" {...form.tick("mirrored")} /> : null}
    </>
  );
}
