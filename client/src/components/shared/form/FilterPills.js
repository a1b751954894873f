// A row of pills of which one is selected. It scrolls sideways unless told to wrap.

import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Pill from "./Pill";
import Row from "../layout/Row";

/** How much of the row stays in view before the selected pill. */
const LEAD = 120;

const reveal = (scroller, x = 0) => scroller?.scrollTo({ x: Math.max(0, x - LEAD) });

export default function FilterPills({ label, options, value, onChange, wrap }) {
  const scroller = useRef(null);
  const lefts = useRef(new Map());
  useEffect(() => {
    reveal(scroller.current, lefts.current.get(value));
  }, [value]);

  function place(option, { x }) {
    lefts.current.set(option.value, x);
    if (option.value === value) reveal(scroller.current, x);
  }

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
          onLayout={({ nativeEvent }) => place(option, nativeEvent.layout)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (wrap) return pills;

  return (
    <ScrollView
      ref={scroller}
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
