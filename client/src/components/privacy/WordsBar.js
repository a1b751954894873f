// Sends the words that were tapped, or lets them go.

import { plural, t } from "handover-rules/language";
import { countOf } from "handover-rules/wording";
import { StyleSheet } from "react-native";
import { Button, Row, useToast } from "../shared";

export default function WordsBar({ choices }) {
  const toast = useToast();
  const title = choices.hiding
    ? plural(choices.count, "Hide {count} word", "Hide {count} words")
    : `Uncover ${countOf(choices.count, "part")}`;
  return (
    <Row wrap>
      <Button variant="grey" title={t("Cancel")} onPress={choices.clear} />
      <Button
        icon={choices.hiding ? "eye-off" : "eye"}
        title={title}
        style={styles.main}
        onPress={() => choices.send().catch((error) => toast(error.message, { tone: "danger" }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } });
