// Where on common property a defect is, and what is wrong. There is no severity.

import { LIMITS } from "handover-rules/limits";
import { StyleSheet } from "react-native";
import { Field, FilterPills, Stack, TextField } from "../shared";

const AREAS = [
  "Lift lobby",
  "Corridor",
  "Staircase",
  "Car park",
  "Pool",
  "Garden",
  "Bin centre",
].map((area) => ({ value: area, label: area }));

const HEIGHTS = [
  { value: false, label: "Above ground" },
  { value: true, label: "Basement" },
];

export default function CommonFields({ form, errors, onChange }) {
  const setArea = (commonArea) => onChange({ commonArea });
  return (
    <>
      <Stack gap="sm">
        <TextField
          label="Area"
          placeholder="Blk 12 lift lobby"
          maxLength={LIMITS.labelLength}
          value={form.commonArea}
          error={errors.commonArea}
          onChangeText={setArea}
        />
        <FilterPills
          label="Usual areas"
          options={AREAS}
          value={form.commonArea}
          onChange={setArea}
        />
      </Stack>
      <Field label="Floor">
        <FilterPills
          wrap
          label="Floor"
          options={HEIGHTS}
          value={form.basement}
          onChange={(basement) => onChange({ basement })}
        />
      </Field>
      <TextField
        label="Level"
        hint={form.basement ? "1 is B1, 2 is B2" : undefined}
        inputMode="numeric"
        maxLength={2}
        value={form.levelNumber}
        error={errors.level}
        onChangeText={(levelNumber) => onChange({ levelNumber })}
        style={styles.level}
      />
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

const styles = StyleSheet.create({ level: { maxWidth: 240 } });
