// The wizard's first three steps: room, category and item. A choice moves on, and a search
// goes straight to an item.

import { SOMETHING_ELSE } from "handover-rules/defectTerms";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { t, term } from "handover-rules/language";
import { colors } from "../../services/styles/tokens";
import {
  categoriesOf,
  choicesIn,
  openDefectsLike,
  roomsOf,
  searchChoices,
  somethingElseIn,
} from "../../utils/catalogueChoices";
import { joinDetails } from "../../utils/words";
import { Card, Chip, InEnglish, ListRow, SearchField, Text } from "../shared";
import CommonestItems from "./CommonestItems";

const MOST_MATCHES = 25;

const NO_ITEM = { catalogueItemId: null, item: null };

/** Each row has a `title`, and the `changes` that choosing it makes to the draft. */
function rowsFor({ step, room, category }, catalogue, search, defects) {
  const scope = step === "room" ? undefined : room;
  const choices = choicesIn(catalogue, scope);
  const itemRow = (choice) => ({
    name: choice.item,
    detail: search && joinDetails(!scope && term(choice.room), term(choice.category)),
    alreadyOpen: openDefectsLike(defects, choice).length,
    changes: { ...choice, step: "note" },
  });

  if (search) return searchChoices(choices, search).map(itemRow);
  if (step === "item") return choices.filter((each) => each.category === category).map(itemRow);
  if (step === "category") {
    return categoriesOf(choices).map((name) => ({
      name,
      changes: { ...NO_ITEM, category: name, step: "item" },
    }));
  }
  return roomsOf(catalogue).map((name) => ({
    name,
    changes: { ...NO_ITEM, room: name, category: null, step: "category" },
  }));
}

export default function ChoiceStep({ draft, catalogue, defects, onChoose }) {
  const [search, setSearch] = useState("");
  const rows = rowsFor(draft, catalogue, search.trim(), defects);
  const shown = search.trim() ? rows.slice(0, MOST_MATCHES) : rows;
  const inRoom = draft.step !== "room";

  return (
    <>
      <SearchField
        label={inRoom ? t("Search this room’s items") : t("Search all items")}
        value={search}
        onChangeText={setSearch}
      />
      {draft.step === "category" && !search && (
        <CommonestItems
          title={t("Likely in this room")}
          room={draft.room}
          {...{ catalogue, defects }}
          onChoose={(choice) => onChoose({ ...choice, step: "note" })}
        />
      )}
      {rows.length === 0 && (
        <Text tone="muted">
          {t(
            inRoom
              ? "Nothing matches. Try another word, or choose “{choice}”."
              : "Nothing matches. Try another word, or choose the room and then “{choice}”.",
            { choice: term(SOMETHING_ELSE) },
          )}
        </Text>
      )}
      <Card flush>
        {shown.map(({ name, detail, alreadyOpen, changes }, index) => (
          <ListRow
            key={changes.catalogueItemId ?? name}
            title={term(name)}
            underTitle={<InEnglish terms={[name]} />}
            detail={detail}
            right={
              alreadyOpen > 0 && (
                <Chip
                  tone="warning"
                  label={t("{count} open", { count: alreadyOpen })}
                  style={styles.chip}
                />
              )
            }
            onPress={() => onChoose(changes)}
            style={index > 0 && styles.ruled}
          />
        ))}
        {inRoom && (
          <ListRow
            title={term(SOMETHING_ELSE)}
            detail={t("Describe it in your own words")}
            onPress={() => onChoose({ ...somethingElseIn(draft.room), step: "note" })}
            style={shown.length > 0 && styles.ruled}
          />
        )}
      </Card>
      {shown.length < rows.length && (
        <Text variant="small" tone="muted">
          {t("Showing {shown} of {total}. Add a word to narrow it down.", {
            shown: shown.length,
            total: rows.length,
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  chip: { alignSelf: "center" },
});
