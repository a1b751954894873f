// The two answers to a repair.

import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import { Button, Row } from "../shared";

/** `about` tells one repair's buttons from the next in a list, for a screen reader. */
export default function JudgeButtons({ about, onReject, onConfirm, style }) {
  const named = (title) => ({ title, label: about ? `${title}: ${about}` : title });
  return (
    <Row wrap style={style}>
      <Button
        {...named(t("Reject"))}
        variant="grey"
        icon="x"
        onPress={onReject}
        style={styles.grow}
      />
      <Button {...named(t("Confirm fixed"))} icon="check" onPress={onConfirm} style={styles.grow} />
    </Row>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
