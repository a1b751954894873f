// One pin on a plan: a dot on the very spot, under its label.

import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "handover-rules/language";
import { PIN_LOOKS } from "../../services/styles/pointers";
import { colors, radius } from "../../services/styles/tokens";
import { Icon, Text } from "../shared";

const DOT = 8;
const LABEL = { width: 72, height: 20 };
const HEAD = 36;

/** How far above its spot the middle of a label is. */
export const LABEL_RISE = (LABEL.height + DOT) / 2;

export const pinOf = ({ id, pin, caseNumber, status }) => ({
  ...pin,
  id,
  status,
  label: caseNumber ? String(caseNumber) : t("New"),
});

/** A pin with no `label` is the one being placed. */
function Pin({ x, y, label, status = "rejected", picked, faint }) {
  const { fill, ink, edge } = PIN_LOOKS[status];
  const look = { backgroundColor: fill, borderColor: picked ? colors.text : edge };
  const place = { left: `${x * 100}%`, top: `${y * 100}%` };
  return (
    <View
      style={[
        styles.spot,
        place,
        status !== "closed" && styles.open,
        picked && styles.picked,
        faint && styles.faint,
      ]}
    >
      {label ? (
        <View style={styles.above}>
          <View style={[styles.label, look, picked && styles.pickedLabel]}>
            <Text variant="caption" maxFontSizeMultiplier={1} style={{ color: ink }}>
              {label}
            </Text>
          </View>
        </View>
      ) : (
        <View style={styles.head}>
          <Icon name="map-pin" size={HEAD} color={fill} />
        </View>
      )}
      <View testID={label ? `pin-${label}` : "pin"} style={[styles.dot, look]} />
    </View>
  );
}

export default memo(Pin);

const styles = StyleSheet.create({
  spot: { position: "absolute", width: 0, height: 0 },
  open: { zIndex: 1 },
  picked: { zIndex: 2 },
  faint: { opacity: 0.55 },
  dot: {
    position: "absolute",
    left: -DOT / 2,
    top: -DOT / 2,
    width: DOT,
    height: DOT,
    borderWidth: 1,
    borderRadius: DOT,
  },
  above: {
    position: "absolute",
    left: -LABEL.width / 2,
    top: -LABEL_RISE - LABEL.height / 2,
    alignItems: "center",
    ...LABEL,
  },
  label: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: LABEL.height,
    height: LABEL.height,
    paddingHorizontal: 5,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  pickedLabel: { borderWidth: 2, transform: [{ scale: 1.25 }] },
  head: { position: "absolute", left: -HEAD / 2, top: -HEAD, width: HEAD, height: HEAD },
});
