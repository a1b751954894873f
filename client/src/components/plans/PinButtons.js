// Places a pin without pointing: by the name of a part of the plan, and then a step at a time.

import { PARTS, partAt } from "../photos/photoParts";
import { IconButton, Row, Select, Text } from "../shared";
import { onPlan } from "./planGeometry";

const STEP = 0.02;
const STEPS = [
  { icon: "arrow-left", label: "Move the pin left", x: -STEP, y: 0 },
  { icon: "arrow-up", label: "Move the pin up", x: 0, y: -STEP },
  { icon: "arrow-down", label: "Move the pin down", x: 0, y: STEP },
  { icon: "arrow-right", label: "Move the pin right", x: STEP, y: 0 },
];

export default function PinButtons({ pin, onPlace }) {
  const percent = (fraction) => Math.round(fraction * 100);
  return (
    <>
      <Select
        label="Part of the plan"
        value={pin && partAt(pin)}
        options={PARTS.map(({ name }) => ({ value: name, label: name }))}
        onChange={(name) => onPlace(onPlan(PARTS.find((part) => part.name === name).middle))}
      />
      {pin && (
        <Row wrap>
          {STEPS.map(({ x, y, ...button }) => (
            <IconButton
              key={button.icon}
              repeats
              {...button}
              onPress={() => onPlace(onPlan({ x: pin.x + x, y: pin.y + y }))}
            />
          ))}
          <Text variant="small" tone="muted" aria-live="polite">
            {`${percent(pin.x)}% from the left, ${percent(pin.y)}% from the top`}
          </Text>
        </Row>
      )}
    </>
  );
}
