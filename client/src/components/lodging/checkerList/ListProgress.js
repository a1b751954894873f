// How far the work on a list has come.

import { ProgressBar, Row, Spinner, Stack, Text } from "../../shared";

const WORDS = {
  sending: ({ share }) => `Sending the file: ${Math.round(share * 100)}%`,
  reading: () => "Reading the list and its pictures",
  preparing: ({ done, total }) => `Preparing photo ${done + 1} of ${total}`,
  uploading: ({ done, total }) => `Sending photo ${done + 1} of ${total}`,
  lodging: () => "Lodging the whole list",
};

export default function ListProgress({ progress }) {
  if (!progress) return null;
  const words = WORDS[progress.stage](progress);
  const share = progress.total ? progress.done / progress.total : progress.share;
  const text = (
    <Text variant="small" tone="muted">
      {words}
    </Text>
  );
  return share === undefined ? (
    <Row role="status">
      <Spinner aria-label="Working" size={18} />
      {text}
    </Row>
  ) : (
    <Stack gap="xs">
      {text}
      <ProgressBar value={share} label={words} />
    </Stack>
  );
}
