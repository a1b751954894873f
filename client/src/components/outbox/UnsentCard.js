// One outbox entry: what it is, and for a refused one why, with its words and photos.

import { useNavigation } from "@react-navigation/native";
import { msg, plural, t, term } from "handover-rules/language";
import { memo } from "react";
import useOutbox from "../../hooks/useOutbox";
import { joinDetails } from "../../utils/words";
import PhotoStrip from "../photos/PhotoStrip";
import { Button, Card, Notice, Row, Stack, Text, useConfirm } from "../shared";
import PendingBadge from "./PendingBadge";
import SavePhotosButton from "./SavePhotosButton";

// Those that only staff can take are not translated.
const ACTION_LABELS = {
  lodge: msg("New defect"),
  signInspection: msg("Signed joint inspection"),
  assign: "Assign",
  passOn: msg("Pass on"),
  giveTo: msg("Give to a worker"),
  takeBack: "Take back",
  start: msg("Start work"),
  markDone: msg("Mark done"),
  cantDo: msg("Can’t do"),
  comment: msg("Comment"),
  dispute: msg("Dispute"),
  uphold: "Uphold closure",
  confirm: msg("Confirm fixed"),
  reject: msg("Reject"),
  withdraw: msg("Withdraw"),
  close: "Close",
  reopen: "Reopen",
  chase: "Chase",
  setTarget: "Set target",
  recordNotice: "Record an owner’s notice",
  removeNotice: "Take an owner’s notice off",
  setVisit: "Set visit",
  offerVisit: msg("Offer times"),
  acceptVisit: msg("Take a time for a visit"),
  askOtherTimes: msg("Ask for other times"),
  correct: msg("Correction"),
  addPhotos: msg("Add a photo"),
  reword: "Reword the note",
  rewordText: "Reword for the contractor",
  hideWords: "Hide words",
  uncoverWords: "Uncover words",
  coverPhoto: "Cover part of a photo",
  uncoverPhoto: "Uncover part of a photo",
  withholdPhoto: "Change a photo’s visibility",
};

function RefusalActions({ entry }) {
  const navigation = useNavigation();
  const { dismiss, resend } = useOutbox();
  const [confirm, confirmDialog] = useConfirm();
  const stored = entry.photos?.filter((photo) => photo.localName) ?? [];

  async function confirmDismiss() {
    const agreed = await confirm({
      title: t("Dismiss this change?"),
      message:
        stored.length > 0
          ? plural(
              stored.length,
              "It will not be sent, and its {count} photo will be deleted from this app.",
              "It will not be sent, and its {count} photos will be deleted from this app.",
            )
          : t("It will not be sent."),
      confirmTitle: t("Dismiss for good"),
      danger: true,
    });
    if (agreed) await dismiss(entry);
  }

  return (
    <Row wrap>
      {entry.action === "lodge" && (
        <Button
          compact
          title={t("Correct")}
          onPress={() => navigation.navigate("Correct", { id: entry.defectId })}
        />
      )}
      <SavePhotosButton photos={stored} />
      <Button compact variant="grey" title={t("Try again")} onPress={() => resend(entry)} />
      <Button compact variant="text" title={t("Dismiss::change")} onPress={confirmDismiss} />
      {confirmDialog}
    </Row>
  );
}

function UnsentCard({ entry }) {
  const { action, about, fields, photos = [], refusal } = entry;
  const words = fields.note || fields.locationNote;
  const uploaded = photos.filter((photo) => photo.storageKey).length;
  const number = about.caseNumber;
  const where = [number && t("Case {number}", { number }), about.place, term(about.room)];
  return (
    <Card>
      <Row between wrap>
        <Text variant="strong">{t(ACTION_LABELS[action])}</Text>
        <PendingBadge row={{ pending: true, refused: refusal }} />
      </Row>
      <Stack gap="xs">
        {about.item ? <Text>{term(about.item)}</Text> : null}
        <Text variant="small" tone="muted">
          {joinDetails(...where)}
        </Text>
        {words ? (
          <Text selectable variant="small">
            {words}
          </Text>
        ) : null}
      </Stack>
      {photos.length > 0 && <PhotoStrip photos={photos} size={64} />}
      {!refusal && uploaded > 0 && (
        <Text variant="small" tone="muted">
          {plural(
            photos.length,
            "{uploaded} of {count} photo uploaded",
            "{uploaded} of {count} photos uploaded",
            { uploaded },
          )}
        </Text>
      )}
      {refusal && <Notice tone="danger">{refusal.message}</Notice>}
      {refusal && <RefusalActions entry={entry} />}
    </Card>
  );
}

export default memo(UnsentCard);
