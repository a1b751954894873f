// A list down the left of the screen and the open case beside it. A narrow screen has only the case.

import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useFontScale } from "../../services/styles/textSize";
import { colors, widths } from "../../services/styles/tokens";

const LIST_WIDTH = 288;

/** Whether there is room for the list, and whether the case then has room for two columns. */
export function useRoom() {
  const width = useWindowDimensions().width / useFontScale();
  return { forList: width >= widths.desk, forColumns: width >= widths.wide };
}

export default function Beside({ list, children }) {
  const { forList } = useRoom();
  const width = LIST_WIDTH * useFontScale();
  return (
    <View style={styles.panes}>
      {forList && list ? <View style={[styles.list, { width }]}>{list}</View> : null}
      <View style={styles.open}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  list: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  open: { flex: 1 },
});
