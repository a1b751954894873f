// A row of pills of which one is selected. It scrolls sideways unless told to wrap.

import { ScrollView, StyleSheet } from "react-native";
import Pill from "./Pill";
import Row from "./Row";

export default function FilterPills({ label, options, value, onChange, wrap }) {
  const pills = (
    <Row role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={
            option.count == null
              ? option.label
              : `${option.label} (${option.count.toLocaleString("en-SG")})`
          }
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (wrap) return pills;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 } });
