// A room's likeliest items, each of which answers category and item in one tap.

import { term } from "handover-rules/language";
import { Pill, Row, Stack, Text } from "../shared";
import commonestChoices from "./commonestChoices";

export default function CommonestItems({ title, catalogue, room, defects, onChoose }) {
  const choices = commonestChoices(catalogue, room, defects);
  if (choices.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text variant="label" tone="muted">
        {title}
      </Text>
      <Row wrap>
        {choices.map((choice) => (
          <Pill
            key={choice.catalogueItemId}
            role="button"
            aria-checked={undefined}
            label={`${term(choice.category)} › ${term(choice.item)}`}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Row>
    </Stack>
  );
}
