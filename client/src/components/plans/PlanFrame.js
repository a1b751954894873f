// The room that a plan is drawn in, as wide as its parent. It says so when the plan cannot be had.

import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { t } from "handover-rules/language";
import { spacing, widths } from "../../services/styles/tokens";
import { Notice, Spinner } from "../shared";
import { layoutFor } from "./planGeometry";
import { usePlanUri } from "./PlanSheet";

const LEAST_HEIGHT = 180;

/**
 * @param {number} props.share the most that it takes of the window's height
 * @param {({ uri, layout }) => React.ReactNode} props.children drawn once the picture is at hand
 */
export default function PlanFrame({ plan, share, children }) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, widths.readable) - 4 * spacing.lg);
  const uri = usePlanUri(plan);
  const mostHeight = Math.max(window.height * share, LEAST_HEIGHT);
  const layout = useMemo(() => layoutFor(plan, width, mostHeight), [plan, width, mostHeight]);

  return (
    // A browser gives a covered screen no width.
    <View
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
    >
      {uri ? children({ uri, layout }) : null}
      {uri === undefined && (
        <View style={[styles.waiting, { height: layout.frame.height }]}>
          <Spinner aria-label={t("Loading the floor plan")} />
        </View>
      )}
      {uri === null && (
        <Notice icon="cloud-off">{t("The floor plan loads when you are online.")}</Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { justifyContent: "center" } });
