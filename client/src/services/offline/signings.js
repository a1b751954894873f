// A signed joint inspection as an outbox entry. Its queue is its unit's, and its one photo is the
// signature.

import { signInspection } from "../api/inspections";
import { newEntry } from "./entries";

const SIGN = "signInspection";

export const isSigning = ({ action }) => action === SIGN;

/** It goes `after` whatever was queued for its defects, since their marks show them with that done. */
export const signingEntry = (unit, { id, signature, ...fields }) => ({
  ...newEntry(
    id,
    { id: unit.id, unitRef: unit.ref },
    SIGN,
    { unitId: unit.id, ...fields, photos: [signature] },
    { unitRef: unit.ref, timezone: unit.timezone },
  ),
  after: fields.marks.map((mark) => mark.defectId),
});

/** While the screen `isAwaited`, the owner is there to sign again if the list has changed. */
export async function postSigning(entry, isAwaited) {
  const { id, fields, photos } = entry;
  const signatureKey = photos[0].storageKey;
  try {
    return await signInspection({ ...fields, id, signatureKey, ifUnchanged: isAwaited() });
  } catch (error) {
    if (error.code === "listChanged" && !isAwaited()) return postSigning(entry, isAwaited);
    if (error.code !== "signedInFuture") throw error;
    // This device's clock is fast, which must not strand a signed record.
    return postSigning({ ...entry, fields: { ...fields, signedAt: error.data.now } }, isAwaited);
  }
}
