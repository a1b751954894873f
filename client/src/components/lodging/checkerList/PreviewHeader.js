// Above a previewed list: what was read and what was not, and what can be added to it as a whole.

import { countOf } from "handover-rules/wording";
import { useState } from "react";
import { Button, Dialog, ErrorNotice, Notice, Row, Stack, Text, useConfirm } from "../../shared";
import PrivacyLine from "../PrivacyLine";
import ReceivedField from "../ReceivedField";
import { VIEWS } from "./listRows";
import usePhotoBatch from "./usePhotoBatch";

const START_AGAIN = {
  title: "Start again?",
  message: "This preview and your changes to it will be lost.",
  confirmTitle: "Discard it",
  danger: true,
};

/** A notice whose `lines` are a tap away. */
function ListedNotice({ title, lines, ...notice }) {
  const [open, setOpen] = useState(false);
  const action = lines.length > 0 && {
    title: "See which",
    label: title,
    onPress: () => setOpen(true),
  };
  return (
    <>
      <Notice {...notice} action={action} />
      <Dialog visible={open} title={title} dismissOutside onDismiss={() => setOpen(false)}>
        <Text variant="small">{lines.join("\n")}</Text>
      </Dialog>
    </>
  );
}

function BatchOutcome({ outcome: { added, unused } }) {
  return (
    <ListedNotice
      tone={unused.length > 0 ? "warning" : "success"}
      title="Photos that were not added"
      lines={unused.map(({ fileName, reason }) => `${fileName}: ${reason}`)}
    >
      {`${countOf(added, "photo")} of ${added + unused.length} matched a row.`}
    </ListedNotice>
  );
}

export default function PreviewHeader({ unit, list, rows }) {
  const [confirm, confirmDialog] = useConfirm();
  const batch = usePhotoBatch(list);
  const repeats = rows.filter((row) => row.skipped && row.twins.length > 0).length;
  const lacksPhotos = rows.some((row) => row.sticker && VIEWS.bare.has(row));

  return (
    <>
      <Row between top>
        <Stack gap="xs">
          <Text variant="small" tone="muted">
            {unit.unitRef}
          </Text>
          <Text variant="title">{`Check ${countOf(rows.length, "row")}`}</Text>
        </Stack>
        <Button
          compact
          variant="text"
          title="Start again"
          disabled={list.busy}
          onPress={async () => (await confirm(START_AGAIN)) && list.startAgain()}
        />
      </Row>
      {list.restored && (
        <Notice tone="warning" icon="edit-3">
          This is the list that you were checking earlier.
        </Notice>
      )}
      {repeats > 0 && (
        <Notice icon="copy">{`Rows that repeat an open case are left out (${repeats}). Tick one to lodge it anyway.`}</Notice>
      )}
      {list.leftOut.length > 0 && (
        <ListedNotice tone="neutral" title="Not read as defects" lines={list.leftOut}>
          {`Some columns or lines were not read as defects (${list.leftOut.length}).`}
        </ListedNotice>
      )}
      {lacksPhotos && (
        <Notice
          icon="image"
          action={{ title: "Add a batch of photos", disabled: list.busy, onPress: batch.choose }}
        >
          Photos that are named by sticker number, such as 12.jpg, go to their rows. You can also
          add them after lodging.
        </Notice>
      )}
      {batch.outcome && <BatchOutcome outcome={batch.outcome} />}
      <ErrorNotice error={batch.error} />
      <ReceivedField unit={unit} value={list.receivedOn} onChange={list.setReceivedOn} />
      <PrivacyLine />
      {confirmDialog}
    </>
  );
}
