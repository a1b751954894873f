// Chooses a type's units a stack at a time, and which stacks are its mirror image.

import { countOf } from "handover-rules/wording";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "../../utils/words";
import { Checkbox, Field, Pill, Row, Text } from "../shared";
import { shareOf, stacksOf, withUnits } from "./stacks";

/** `others` are the development's other types, which a ticked stack leaves. */
export default function StacksField({ units, others, values, onChange }) {
  const { unitIds, mirroredUnitIds } = values;
  const stacks = useMemo(() => stacksOf(units), [units]);
  const [own, mirrored] = [new Set(unitIds), new Set(mirroredUnitIds)];

  function stackRow({ name, units: inStack }) {
    const chosen = inStack.filter(({ id }) => own.has(id));
    const isMirrored = shareOf(chosen, mirrored);
    const taken = others.filter(({ id }) =>
      inStack.some((unit) => unit.unitTypeId === id && !own.has(unit.id)),
    );
    const tick = (isIn) =>
      onChange({
        unitIds: withUnits(unitIds, inStack, isIn),
        mirroredUnitIds: withUnits(mirroredUnitIds, inStack, isIn && isMirrored === true),
      });
    return (
      <Row key={name} between wrap>
        <View style={styles.name}>
          <Checkbox label={name} checked={shareOf(inStack, own)} onChange={tick} />
        </View>
        {chosen.length > 0 ? (
          <Pill
            label={isMirrored === "mixed" ? "Some mirrored" : "Mirrored"}
            aria-label={`${name} is mirrored`}
            selected={isMirrored === true}
            onPress={() =>
              onChange({ mirroredUnitIds: withUnits(mirroredUnitIds, chosen, isMirrored !== true) })
            }
          />
        ) : (
          <Text variant="small" tone="muted" style={styles.name}>
            {joinDetails(...taken.map((type) => type.name)) || "No type"}
          </Text>
        )}
      </Row>
    );
  }

  return (
    <Field
      label="Stacks"
      hint={
        units.length > 0
          ? `${countOf(unitIds.length, "unit")} of this type. Change a single unit on its own page.`
          : "Add the development’s units first."
      }
    >
      {stacks.map(stackRow)}
    </Field>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
