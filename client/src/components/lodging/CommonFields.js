// Where on common property a defect is, and what is wrong. There is no severity.

import { LIMITS } from "handover-rules/limits";
import { FilterPills, Select, Stack, TextField } from "../shared";
import useBlocks from "./useBlocks";

const AREAS = ["Lift lobby", "Corridor", "Staircase", "Car park", "Pool", "Garden"].map((area) => ({
  value: area,
  label: area,
}));

const HEIGHTS = [
  { value: false, label: "Above ground" },
  { value: true, label: "Basement" },
];

export default function CommonFields({ form, errors, onChange }) {
  const setArea = (commonArea) => onChange({ commonArea });
  const blocks = useBlocks(form.developmentId) ?? [];
  return (
    <>
      {blocks.length > 0 && (
        <Select
          label="Block (optional)"
          clearLabel="No block: a shared area"
          options={blocks.map(({ block }) => ({ value: block, label: `Blk ${block}` }))}
          value={form.block}
          error={errors.block}
          onChange={(block) => onChange({ block })}
        />
      )}
      <Stack gap="sm">
        <TextField
          label="Area"
          placeholder="Bin centre"
          maxLength={LIMITS.labelLength}
          value={form.commonArea}
          error={errors.commonArea}
          onChangeText={setArea}
        />
        <FilterPills
          wrap
          label="Usual areas"
          options={AREAS}
          value={form.commonArea}
          onChange={setArea}
        />
      </Stack>
      <Stack gap="sm">
        <TextField
          label="Level"
          placeholder={form.basement ? "1 for B1, 2 for B2" : undefined}
          inputMode="numeric"
          maxLength={2}
          value={form.levelNumber}
          error={errors.level}
          onChangeText={(levelNumber) => onChange({ levelNumber })}
        />
        <FilterPills
          wrap
          label="Above or below ground"
          options={HEIGHTS}
          value={form.basement}
          onChange={(basement) => onChange({ basement })}
        />
      </Stack>
      <TextField
        multiline
        label="Description"
        placeholder="Ceiling light out, beside the letterboxes"
        value={form.locationNote}
        error={errors.locationNote}
        onChangeText={(locationNote) => onChange({ locationNote })}
      />
    </>
  );
}
