// Selects one row of the queue. With Shift held, it takes in the rows since the last one.

import { useRef } from "react";
import { View } from "react-native";
import { caseNameOf } from "../caseParts/caseWords";
import { Checkbox } from "../shared";

export default function CaseCheckbox({ defect, selected, onToggle }) {
  const shifted = useRef(false);

  function toggle() {
    onToggle(defect.id, shifted.current);
    shifted.current = false;
  }

  return (
    <View onPointerDown={({ nativeEvent }) => (shifted.current = nativeEvent.shiftKey)}>
      <Checkbox
        hideLabel
        label={`Select ${caseNameOf(defect).toLowerCase()}`}
        checked={selected && !defect.unsent}
        disabled={defect.unsent}
        onChange={toggle}
      />
    </View>
  );
}
