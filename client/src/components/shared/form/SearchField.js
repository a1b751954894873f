// A search box with a button that empties it.

import { t } from "handover-rules/language";
import Icon from "../layout/Icon";
import IconButton from "./IconButton";
import InputBox from "./InputBox";

export default function SearchField({ label, value, onChangeText, ...props }) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search" size={18} />}
      after={
        value ? <IconButton icon="x" label={t("Clear")} onPress={() => onChangeText("")} /> : null
      }
      {...props}
    />
  );
}
