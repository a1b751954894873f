// Reminds whoever lodges a defect who will read it.

import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import { Icon, Row, Text } from "../shared";

export default function PrivacyLine() {
  return (
    <Row top>
      <Icon name="eye" size={18} />
      <Text variant="small" tone="muted" style={styles.words}>
        {t("Contractors see the note and photos, so keep names and faces out of them.")}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
