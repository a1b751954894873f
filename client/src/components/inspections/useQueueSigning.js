// Puts a signed inspection in the outbox, with the time of signing.

import useOutbox from "../../hooks/useOutbox";
import { compressPicture } from "../../services/device/camera";
import { signingEntry } from "../../services/offline/signings";
import { storePhoto } from "../../services/offline/storedPhotos";

/** `picture` is the signature as a data URL. `options` are those of the outbox's `queue`. */
export default function useQueueSigning(unit) {
  const { queue } = useOutbox();
  return async function queueSigning({ picture, ...signing }, options) {
    const signedAt = new Date().toISOString();
    const signature = await storePhoto(await compressPicture({ uri: picture }));
    await queue(signingEntry(unit, { ...signing, signedAt, signature }), options);
  };
}
