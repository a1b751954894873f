// One outbox entry: what it is, and for a refused one why, with its words and photos.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { memo } from "react";
import useOutbox from "../../hooks/useOutbox";
import { joinDetails } from "../../utils/words";
import PhotoStrip from "../photos/PhotoStrip";
import { Button, Card, Notice, Row, Stack, Text, useConfirm } from "../shared";
import PendingBadge from "./PendingBadge";
import SavePhotosButton from "./SavePhotosButton";

const ACTION_LABELS = {
  lodge: "New defect",
  signInspection: "Signed joint inspection",
  assign: "Assign",
  passOn: "Pass on",
  giveTo: "Give to a worker",
  takeBack: "Take back",
  start: "Start work",
  markDone: "Mark done",
  cantDo: "Can’t do",
  comment: "Comment",
  dispute: "Dispute",
  uphold: "Uphold closure",
  confirm: "Confirm fixed",
  reject: "Reject",
  withdraw: "Withdraw",
  close: "Close",
  reopen: "Reopen",
  chase: "Chase",
  setTarget: "Set target",
  recordNotice: "Record an owner’s notice",
  removeNotice: "Take an owner’s notice off",
  setVisit: "Set visit",
  offerVisit: "Offer times",
  acceptVisit: "Take a time for a visit",
  askOtherTimes: "Ask for other times",
  correct: "Correction",
  addPhotos: "Add a photo",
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
      title: "Dismiss this change?",
      message:
        stored.length > 0
          ? `It will not be sent, and its ${countOf(stored.length, "photo")} will be deleted from this app.`
          : "It will not be sent.",
      confirmTitle: "Dismiss for good",
      danger: true,
    });
    if (agreed) await dismiss(entry);
  }

  return (
    <Row wrap>
      {entry.action === "lodge" && (
        <Button
          compact
          title="Correct"
          onPress={() => navigation.navigate("Correct", { id: entry.defectId })}
        />
      )}
      <SavePhotosButton photos={stored} />
      <Button compact variant="grey" title="Try again" onPress={() => resend(entry)} />
      <Button compact variant="text" title="Dismiss" onPress={confirmDismiss} />
      {confirmDialog}
    </Row>
  );
}

function UnsentCard({ entry }) {
  const { action, about, fields, photos = [], refusal } = entry;
  const words = fields.note || fields.locationNote;
  const uploaded = photos.filter((photo) => photo.storageKey).length;
  const where = [about.caseNumber && `Case ${about.caseNumber}`, about.place, about.room];
  return (
    <Card>
      <Row between wrap>
        <Text variant="strong">{ACTION_LABELS[action]}</Text>
        <PendingBadge row={{ pending: true, refused: refusal }} />
      </Row>
      <Stack gap="xs">
        {about.item ? <Text>{about.item}</Text> : null}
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
          {uploaded} of {countOf(photos.length, "photo")} uploaded
        </Text>
      )}
      {refusal && <Notice tone="danger">{refusal.message}</Notice>}
      {refusal && <RefusalActions entry={entry} />}
    </Card>
  );
}

export default memo(UnsentCard);
