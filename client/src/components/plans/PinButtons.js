// Places a pin without pointing: by the name of a part of the plan, and then a step at a time.

import { msg, t } from "handover-rules/language";
import { PARTS, partAt } from "../photos/photoParts";
import { IconButton, Row, Select, Text } from "../shared";
import { onPlan } from "./planGeometry";

const STEP = 0.02;
const STEPS = [
  { icon: "arrow-left", label: msg("Move the pin left"), x: -STEP, y: 0 },
  { icon: "arrow-up", label: msg("Move the pin up"), x: 0, y: -STEP },
  { icon: "arrow-down", label: msg("Move the pin down"), x: 0, y: STEP },
  { icon: "arrow-right", label: msg("Move the pin right"), x: STEP, y: 0 },
];

export default function PinButtons({ pin, onPlace }) {
  const percent = (fraction) => Math.round(fraction * 100);
  return (
    <>
      <Select
        label={t("Part of the plan")}
        value={pin && partAt(pin)}
        options={PARTS.map(({ name }) => ({ value: name, label: t(name) }))}
        onChange={(name) => onPlace(onPlan(PARTS.find((part) => part.name === name).middle))}
      />
      {pin && (
        <Row wrap>
          {STEPS.map(({ x, y, icon, label }) => (
            <IconButton
              key={icon}
              repeats
              icon={icon}
              label={t(label)}
              onPress={() => onPlace(onPlan({ x: pin.x + x, y: pin.y + y }))}
            />
          ))}
          <Text variant="small" tone="muted" aria-live="polite">
            {t("{left}% from the left, {top}% from the top", {
              left: percent(pin.x),
              top: percent(pin.y),
            })}
          </Text>
        </Row>
      )}
    </>
  );
}
