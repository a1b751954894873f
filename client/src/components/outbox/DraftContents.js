// The item, words and photos that a draft holds.

import { term } from "handover-rules/language";
import { photosIn, wordsIn } from "../../services/offline/drafts";
import { joinDetails } from "../../utils/words";
import PhotoStrip from "../photos/PhotoStrip";
import { Stack, Text } from "../shared";

export default function DraftContents({ value, detail }) {
  const [choice, words] = [joinDetails(term(value.room), term(value.item)), wordsIn(value)];
  const photos = photosIn(value);
  return (
    <>
      {choice || detail || words ? (
        <Stack gap="xs">
          {choice ? <Text>{choice}</Text> : null}
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
          {words ? (
            <Text selectable variant="small">
              {words}
            </Text>
          ) : null}
        </Stack>
      ) : null}
      {photos.length > 0 && <PhotoStrip photos={photos} size={64} />}
    </>
  );
}
