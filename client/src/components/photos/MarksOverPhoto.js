// Lays marks over a photo that is shown whole, in the middle of its frame.

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import MarkShapes from "./MarkShapes";
import { fitted } from "./photoPoints";

export default function MarksOverPhoto({ marks, proportions }) {
  const [frame, setFrame] = useState(null);
  return (
    <View
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.middle]}
    >
      {frame && proportions && <MarkShapes marks={marks} size={fitted(proportions, frame)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
