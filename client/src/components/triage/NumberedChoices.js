// A dialog's choices, the first nine of which a digit key takes.

import { StyleSheet, View } from "react-native";
import useKeys, { HAS_KEYS } from "../../services/device/useKeys";
import useWide from "../../hooks/useWide";
import { spacing } from "../../services/styles/tokens";
import { ListRow, Row } from "../shared";
import KeyCap from "./KeyCap";

const DIGITS = [..."123456789"];

/** A choice is `{ title, detail?, right?, after?, onPress }`. `after` stands outside its button. */
export default function NumberedChoices({ choices, enabled }) {
  const showsKeys = useWide() && HAS_KEYS;
  useKeys(Object.fromEntries(DIGITS.map((digit, index) => [digit, choices[index]?.onPress])), {
    enabled,
    inDialog: true,
  });
  return (
    <View style={styles.choices}>
      {choices.map(({ after, onPress, ...row }, index) => (
        <Row key={index} gap="xs">
          <ListRow
            {...row}
            chevron={false}
            left={showsKeys && DIGITS[index] ? <KeyCap name={DIGITS[index]} /> : null}
            onPress={() => onPress()}
            style={styles.row}
          />
          {after}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -spacing.sm },
  row: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
});
