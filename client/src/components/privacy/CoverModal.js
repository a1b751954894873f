// Covers parts of one photo by drag, tap or name. Staff can take covers off as well.

import { boxAround, cornersOf } from "handover-rules/covers";
import { t } from "handover-rules/language";
import { LIMITS } from "handover-rules/limits";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import useOutbox from "../../hooks/useOutbox";
import { PARTS, partHolding } from "../photos/photoParts";
import {
  Button,
  Dialog,
  ErrorNotice,
  fromPart,
  Notice,
  Pill,
  Row,
  Text,
  useConfirm,
} from "../shared";
import CoverShape from "./CoverShape";
import useCoverChanges from "./useCoverChanges";

const PhotoSurface = fromPart("gestures", "PhotoSurface");

function PartsByName({ changes, mayUncover }) {
  const { covers, boxes, coverIds } = changes;
  return (
    <Row wrap>
      {PARTS.map(({ name, box }) => (
        <Pill
          key={name}
          label={t("Cover {part}", { part: t(name) })}
          selected={boxes.includes(box)}
          onPress={() => (boxes.includes(box) ? changes.takeBack(box) : changes.add(box))}
        />
      ))}
      {mayUncover &&
        covers.map((cover, index) => (
          <Pill
            key={cover.id}
            icon="eye"
            label={`Uncover ${index + 1}, ${partHolding(cover.corners)}`}
            selected={coverIds.includes(cover.id)}
            onPress={() => changes.toggle(cover)}
          />
        ))}
    </Row>
  );
}

function Shapes({ changes: { covers, coverIds, boxes }, size, drag }) {
  const stateOf = ({ id }) => (coverIds.includes(id) ? "removed" : "saved");
  return [
    ...covers.map((cover) => ({ corners: cover.corners, state: stateOf(cover) })),
    ...[...boxes, ...(drag ? [boxAround(drag)] : [])].map((box) => ({
      corners: cornersOf(box),
      state: "added",
    })),
  ].map((shape, index) => <CoverShape key={index} size={size} {...shape} />);
}

export default function CoverModal({ defect, photo, name, mayUncover, onClose }) {
  const { move } = useOutbox();
  const [confirm, confirmDialog] = useConfirm();
  const [byName, setByName] = useState(false);
  const changes = useCoverChanges(photo, { mayUncover });

  const save = useMutation({
    networkMode: "always",
    async mutationFn({ boxes, coverIds }) {
      const { storageKey } = photo;
      const steps = [
        boxes.length > 0 && ["coverPhoto", { storageKey, boxes }],
        coverIds.length > 0 && ["uncoverPhoto", { storageKey, coverIds }],
      ].filter(Boolean);
      // New covers go first, so that nothing shows in between, unless the old ones must make room.
      if (changes.covers.length + boxes.length > LIMITS.coversPerPhoto) steps.reverse();
      for (const [action, request] of steps) await move(defect, action, request);
    },
    onSuccess: onClose,
  });

  async function dismiss() {
    const question = {
      title: t("Discard these changes?"),
      message: t("The photo's covers stay as they were."),
      confirmTitle: t("Discard"),
      cancelTitle: t("Keep editing"),
      danger: true,
    };
    if (!changes.isChanged || (await confirm(question))) onClose();
  }

  return (
    <Dialog
      visible
      title={name}
      onDismiss={dismiss}
      actions={
        <Button
          title={t("Save covers")}
          disabled={!changes.isChanged}
          loading={save.isPending}
          onPress={() => save.mutate(changes)}
        />
      }
    >
      <Text variant="small" tone="muted">
        {t("Drag over what the contractor should not see.")}{" "}
        {mayUncover
          ? "Tap a cover to take it off."
          : t("Tap a new cover to take it back. Once it is saved, only staff can.")}
      </Text>
      <PhotoSurface photo={photo} label={name} onTap={changes.tap} onDrag={changes.drag}>
        {(size, drag) => <Shapes changes={changes} size={size} drag={drag} />}
      </PhotoSurface>
      {changes.isFull && (
        <Notice tone="warning">
          {t("A photo can have {count} covers. To hide more, withhold it.", {
            count: LIMITS.coversPerPhoto,
          })}
        </Notice>
      )}
      {save.error && <ErrorNotice error={save.error} />}
      {byName ? (
        <PartsByName changes={changes} mayUncover={mayUncover} />
      ) : (
        <Button
          compact
          variant="text"
          title={t("Choose from a list")}
          onPress={() => setByName(true)}
        />
      )}
      {confirmDialog}
    </Dialog>
  );
}
