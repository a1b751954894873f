// Marks the fault on one of a form's photos: a tap rings it, and a drag draws an arrow.

import { t } from "handover-rules/language";
import { LIMITS } from "handover-rules/limits";
import { useState } from "react";
import { Button, Dialog, fromPart, Notice, Pill, Row, Text } from "../shared";
import MarkShapes from "./MarkShapes";
import { PARTS } from "./photoParts";

const PhotoSurface = fromPart("gestures", "PhotoSurface");

const rounded = (fraction) => Math.round(fraction * 1000) / 1000;
const pointOf = ([x, y]) => ({ x: rounded(x), y: rounded(y) });
const ringAt = (point) => ({ kind: "ring", ...pointOf(point) });
const arrowTo = (from, to) => ({ kind: "arrow", from: pointOf(from), ...pointOf(to) });

/** Each change goes straight to the form: `onChange` takes a function of the latest marks. */
export default function MarksModal({ photo: { marks = [], ...photo }, name, onChange, onClose }) {
  const [byName, setByName] = useState(false);
  const add = (mark) => onChange((latest) => [...latest, mark].slice(0, LIMITS.marksPerPhoto));
  const isUnderWay = (drag) => drag && String(drag[0]) !== String(drag[1]);

  return (
    <Dialog
      visible
      title={name}
      onDismiss={onClose}
      actions={
        <>
          <Button
            variant="grey"
            icon="corner-up-left"
            title={t("Undo")}
            disabled={marks.length === 0}
            onPress={() => onChange((latest) => latest.slice(0, -1))}
          />
          <Button title={t("Done::button")} onPress={onClose} />
        </>
      }
    >
      <Text variant="small" tone="muted">
        {t("Tap the fault to ring it, or drag towards it to draw an arrow.")}
      </Text>
      <PhotoSurface
        photo={photo}
        label={name}
        onTap={(point) => add(ringAt(point))}
        onDrag={(from, to) => add(arrowTo(from, to))}
      >
        {(size, drag) => (
          <MarkShapes size={size} marks={isUnderWay(drag) ? [...marks, arrowTo(...drag)] : marks} />
        )}
      </PhotoSurface>
      {marks.length >= LIMITS.marksPerPhoto && (
        <Notice tone="warning">
          {t("A photo can have {count} marks.", { count: LIMITS.marksPerPhoto })}
        </Notice>
      )}
      {byName ? (
        <Row wrap>
          {PARTS.map(({ name: part, middle }) => {
            const ring = ringAt([middle.x, middle.y]);
            const isIt = ({ kind, x, y }) => kind === ring.kind && x === ring.x && y === ring.y;
            const remove = () => onChange((latest) => latest.filter((mark) => !isIt(mark)));
            return (
              <Pill
                key={part}
                label={t("Ring {part}", { part: t(part) })}
                selected={marks.some(isIt)}
                onPress={marks.some(isIt) ? remove : () => add(ring)}
              />
            );
          })}
        </Row>
      ) : (
        <Button
          compact
          variant="text"
          title={t("Choose from a list")}
          onPress={() => setByName(true)}
        />
      )}
    </Dialog>
  );
}
