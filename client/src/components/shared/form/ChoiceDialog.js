// A dialog that lists choices and closes on one. A long list can be searched.

import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import { colors, spacing } from "../../../services/styles/tokens";
import { matching } from "../../../utils/matching";
import Dialog from "../feedback/Dialog";
import EmptyState from "../feedback/EmptyState";
import Icon from "../layout/Icon";
import ListRow from "../list/ListRow";
import SearchField from "./SearchField";

const SEARCH_FROM = 9;

const textOf = ({ label, detail }) => `${label} ${detail ?? ""}`;

function Choices({ options, value, onChoose }) {
  const [search, setSearch] = useState("");
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <SearchField label={t("Search")} value={search} onChangeText={setSearch} />
      )}
      <FlatList
        role="radiogroup"
        data={matching(options, search, textOf)}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={<EmptyState icon="search" title={t("Nothing to choose from")} />}
        renderItem={({ item }) => (
          <ListRow
            role="radio"
            aria-checked={item.value === value}
            title={item.label}
            detail={item.detail}
            chevron={false}
            right={item.value === value && <Icon name="check" color={colors.primary[700]} />}
            onPress={() => onChoose(item.value)}
          />
        )}
      />
    </>
  );
}

export default function ChoiceDialog({ visible, title, options, value, onChoose, onDismiss }) {
  function choose(choice) {
    onDismiss();
    onChoose(choice);
  }
  return (
    <Dialog visible={visible} title={title} onDismiss={onDismiss} scroll={false} dismissOutside>
      <Choices options={options} value={value} onChoose={choose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, marginHorizontal: -spacing.lg } });
