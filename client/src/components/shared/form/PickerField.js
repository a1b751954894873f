// A field whose value is chosen in a dialog.

import { StyleSheet } from "react-native";
import { spacing } from "../../../services/styles/tokens";
import Field, { boxStyle } from "./Field";
import Icon from "../layout/Icon";
import Text from "../layout/Text";
import Touchable from "./Touchable";

export default function PickerField({ label, text, placeholder, icon, onPress, ...field }) {
  return (
    <Field label={label} {...field}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={onPress}
        style={boxStyle({ error: field.error })}
      >
        <Text tone={text ? "plain" : "muted"} style={styles.value}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
