// Above a previewed list: what was read and what was not, and what can be added to it as a whole.

import { useState } from "react";
import { StyleSheet } from "react-native";
import { plural, t } from "handover-rules/language";
import {
  Button,
  Card,
  Dialog,
  ErrorNotice,
  ListRow,
  Notice,
  Row,
  Stack,
  Text,
  useConfirm,
} from "../../shared";
import PrivacyLine from "../PrivacyLine";
import ReceivedField from "../ReceivedField";
import { VIEWS } from "./listRows";
import usePhotoBatch from "./usePhotoBatch";

const startAgainQuestion = () => ({
  title: t("Start again?"),
  message: t("This preview and your changes to it will be lost."),
  confirmTitle: t("Discard it"),
  danger: true,
});

/** A row that shows the first of its `lines`, and all of them on a tap. */
function LinesRow({ icon, title, lines }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        detail={lines[0]}
        onPress={lines.length > 1 ? () => setOpen(true) : undefined}
      />
      <Dialog visible={open} title={title} dismissOutside onDismiss={() => setOpen(false)}>
        <Text variant="small">{lines.join("\n")}</Text>
      </Dialog>
    </>
  );
}

export default function PreviewHeader({ unit, list, rows }) {
  const [confirm, confirmDialog] = useConfirm();
  const { choose, outcome, error } = usePhotoBatch(list);
  const repeats = rows.filter((row) => row.skipped && row.twins.length > 0).length;
  const lacksPhotos = rows.some((row) => row.sticker && VIEWS.bare.has(row));
  const { leftOut } = list;

  return (
    <>
      <Row between top wrap>
        <Stack gap="xs" style={styles.title}>
          <Text variant="small" tone="muted">
            {unit.unitRef}
          </Text>
          <Text variant="title">
            {plural(rows.length, "Check {count} row", "Check {count} rows")}
          </Text>
        </Stack>
        <Button
          compact
          variant="text"
          title={t("Start again")}
          disabled={list.busy}
          onPress={async () => (await confirm(startAgainQuestion())) && list.startAgain()}
        />
      </Row>
      {list.restored && (
        <Notice tone="warning" icon="edit-3">
          {t("This is the list that you were checking earlier.")}
        </Notice>
      )}
      {(lacksPhotos || outcome || leftOut.length > 0) && (
        <Card flush>
          {lacksPhotos && (
            <ListRow
              icon="image"
              title={t("Add a batch of photos")}
              detail={t("Named by sticker number, such as 12.jpg")}
              disabled={list.busy}
              onPress={() => choose()}
            />
          )}
          {outcome && (
            <LinesRow
              icon={outcome.unused.length > 0 ? "alert-triangle" : "check"}
              title={plural(
                outcome.added + outcome.unused.length,
                "{added} of {count} photo matched a row",
                "{added} of {count} photos matched a row",
                { added: outcome.added },
              )}
              lines={outcome.unused.map(({ fileName, reason }) => `${fileName}: ${reason}`)}
            />
          )}
          {leftOut.length > 0 && (
            <LinesRow
              icon="eye-off"
              title={t("Not read ({count})", { count: leftOut.length })}
              lines={leftOut}
            />
          )}
        </Card>
      )}
      <ErrorNotice error={error} />
      <ReceivedField unit={unit} value={list.receivedOn} onChange={list.setReceivedOn} />
      <PrivacyLine />
      {repeats > 0 && (
        <Text variant="small" tone="warning">
          {t("Rows that repeat an open case are left out ({count}). Tick one to lodge it anyway.", {
            count: repeats,
          })}
        </Text>
      )}
      {confirmDialog}
    </>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
