// One cover drawn over a photo. It is solid once saved, and see-through while it is being changed.

import { COVER_COLOUR } from "handover-rules/covers";
import { StyleSheet, View } from "react-native";
import { colors, tones } from "../../services/styles/tokens";
import { styleOver } from "../photos/photoPoints";

/** @param {"saved"|"added"|"removed"} props.state */
export default function CoverShape({ corners, size, state }) {
  return <View style={[styleOver(corners, size), styles[state]]} />;
}

const styles = StyleSheet.create({
  saved: { backgroundColor: COVER_COLOUR },
  added: { backgroundColor: colors.scrim, borderWidth: 2, borderColor: colors.white },
  removed: { borderWidth: 2, borderStyle: "dashed", borderColor: tones.danger.solid },
});
