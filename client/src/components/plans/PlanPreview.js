// A whole plan that does not move, with one pin or none.

import { StyleSheet, View } from "react-native";
import { t } from "handover-rules/language";
import PlanFrame from "./PlanFrame";
import PlanSheet from "./PlanSheet";
import { partAt } from "../photos/photoParts";

export default function PlanPreview({ plan, pin, label = t("Floor plan"), share = 0.35 }) {
  return (
    <PlanFrame plan={plan} share={share}>
      {({ uri, layout }) => (
        <View
          accessible
          role="img"
          aria-label={pin ? t("Floor plan with a pin: {part}", { part: t(partAt(pin)) }) : label}
          style={[styles.middle, { height: layout.frame.height }]}
        >
          <PlanSheet uri={uri} size={layout.sheet} pins={pin ? [{ ...pin, id: "own" }] : []} />
        </View>
      )}
    </PlanFrame>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: "center", justifyContent: "center" } });
