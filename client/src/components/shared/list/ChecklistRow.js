// A step of a checklist, ticked once it is done.

import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import { colors } from "../../../services/styles/tokens";
import Icon from "../layout/Icon";
import Row from "../layout/Row";
import Text from "../layout/Text";

export default function ChecklistRow({ title, done, role }) {
  return (
    <Row
      gap="md"
      accessible
      role={role}
      aria-label={t(done ? "{title}: done" : "{title}: to do", { title })}
    >
      <Icon
        name={done ? "check-circle" : "circle"}
        color={done ? colors.success[700] : colors.slate[500]}
      />
      <Text tone={done ? "muted" : undefined} style={styles.title}>
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, minWidth: 0 } });
