// A form's pin: a tap on the unit's plan. It shows nothing for a unit that has no plan.

import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import useUnitDefects from "../../hooks/useUnitDefects";
import { useUnitType } from "../../hooks/useUnitTypes";
import { pinnedInRoom } from "../../utils/pins";
import { Button, Card, fromPart, Text } from "../shared";
import { pinOf } from "./Pin";
import PinButtons from "./PinButtons";

const PlanViewer = fromPart("gestures", "PlanViewer");

/** The fields below still show on a small phone. */
const SHARE_OF_WINDOW = 0.34;

function PinOnPlan({ unitId, plan, form: { id, room, pin }, onChange }) {
  const { defects } = useUnitDefects(unitId);
  const [byButtons, setByButtons] = useState(false);
  const others = useMemo(
    () => pinnedInRoom(defects, plan, room).filter((defect) => defect.id !== id),
    [defects, plan, room, id],
  );
  // The view stays still under a tap, and follows the buttons.
  const [focus, setFocus] = useState(pin);
  const pins = [
    ...others.map((defect) => ({ ...pinOf(defect), faint: true })),
    ...(pin ? [{ ...pin, id: "own" }] : []),
  ];

  function placeAndShow(point) {
    onChange({ pin: point, plan });
    setFocus(point);
  }

  return (
    <Card>
      <Text variant="label" aria-live="polite">
        {pin ? t("Pinned. Tap again to move it.") : t("Tap the spot on the plan (optional)")}
      </Text>
      <PlanViewer
        plan={plan}
        label={t("Floor plan")}
        share={SHARE_OF_WINDOW}
        pins={pins}
        focus={focus ?? others[0]?.pin}
        onTap={(point) => onChange({ pin: point, plan })}
      >
        {pin && (
          <Button
            compact
            variant="text"
            title={t("Remove pin")}
            onPress={() => onChange({ pin: null, plan: null })}
            style={styles.start}
          />
        )}
      </PlanViewer>
      {byButtons ? (
        <PinButtons pin={pin} onPlace={placeAndShow} />
      ) : (
        <Button
          compact
          variant="text"
          title={t("Place it with buttons")}
          onPress={() => setByButtons(true)}
        />
      )}
    </Card>
  );
}

/** `form` has the `room`, and any `pin` with the `plan` that it is on. `onChange` gets those two. */
export default function PinField({ unit: { developmentId, unitId }, form, onChange }) {
  const current = useUnitType(developmentId, unitId).plan;
  const plan = form.plan ?? current;
  return plan && <PinOnPlan unitId={unitId} plan={plan} form={form} onChange={onChange} />;
}

const styles = StyleSheet.create({ start: { alignSelf: "flex-start" } });
