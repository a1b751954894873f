// The wizard's first three steps: room, category and item. A choice moves on, and a search
// goes straight to an item.

import { SOMETHING_ELSE } from "handover-rules/defectTerms";
import { useState } from "react";
import { StyleSheet } from "react-native";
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
import { Card, Chip, ListRow, SearchField, Text } from "../shared";
import CommonestItems from "./CommonestItems";

const MOST_MATCHES = 25;

const NO_ITEM = { catalogueItemId: null, item: null };

/** Each row has a `title`, and the `changes` that choosing it makes to the draft. */
function rowsFor({ step, room, category }, catalogue, search, defects) {
  const scope = step === "room" ? undefined : room;
  const choices = choicesIn(catalogue, scope);
  const itemRow = (choice) => ({
    title: choice.item,
    detail: search && joinDetails(!scope && choice.room, choice.category),
    alreadyOpen: openDefectsLike(defects, choice).length,
    changes: { ...choice, step: "note" },
  });

  if (search) return searchChoices(choices, search).map(itemRow);
  if (step === "item") return choices.filter((each) => each.category === category).map(itemRow);
  if (step === "category") {
    return categoriesOf(choices).map((title) => ({
      title,
      changes: { ...NO_ITEM, category: title, step: "item" },
    }));
  }
  return roomsOf(catalogue).map((title) => ({
    title,
    changes: { ...NO_ITEM, room: title, category: null, step: "category" },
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
        label={inRoom ? "Search this room’s items" : "Search all items"}
        value={search}
        onChangeText={setSearch}
      />
      {draft.step === "category" && !search && (
        <CommonestItems
          title="Likely in this room"
          room={draft.room}
          {...{ catalogue, defects }}
          onChoose={(choice) => onChoose({ ...choice, step: "note" })}
        />
      )}
      {rows.length === 0 && (
        <Text tone="muted">
          Nothing matches. Try another word, or choose {inRoom ? "" : "the room and then "}“
          {SOMETHING_ELSE}”.
        </Text>
      )}
      <Card flush>
        {shown.map(({ title, detail, alreadyOpen, changes }, index) => (
          <ListRow
            key={changes.catalogueItemId ?? title}
            title={title}
            detail={detail}
            right={
              alreadyOpen > 0 && (
                <Chip tone="warning" label={`${alreadyOpen} open`} style={styles.chip} />
              )
            }
            onPress={() => onChoose(changes)}
            style={index > 0 && styles.ruled}
          />
        ))}
        {inRoom && (
          <ListRow
            title={SOMETHING_ELSE}
            detail="Describe it in your own words"
            onPress={() => onChoose({ ...somethingElseIn(draft.room), step: "note" })}
            style={shown.length > 0 && styles.ruled}
          />
        )}
      </Card>
      {shown.length < rows.length && (
        <Text variant="small" tone="muted">
          Showing {shown.length} of {rows.length}. Add a word to narrow it down.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  chip: { alignSelf: "center" },
});
