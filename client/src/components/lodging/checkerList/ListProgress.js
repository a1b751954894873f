// How far the work on a list has come.

import { t } from "handover-rules/language";
import { ProgressBar, Row, Spinner, Stack, Text } from "../../shared";

const WORDS = {
  sending: ({ share }) => t("Sending the file: {percent}%", { percent: Math.round(share * 100) }),
  reading: () => t("Reading the list and its pictures"),
  preparing: ({ done, total }) => t("Preparing photo {done} of {total}", { done: done + 1, total }),
  uploading: ({ done, total }) => t("Sending photo {done} of {total}", { done: done + 1, total }),
  lodging: () => t("Lodging the whole list"),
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
      <Spinner aria-label={t("Working")} size={18} />
      {text}
    </Row>
  ) : (
    <Stack gap="xs">
      {text}
      <ProgressBar value={share} label={words} />
    </Stack>
  );
}
