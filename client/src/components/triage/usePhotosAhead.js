// Fetches the photos of the cases to come, so that each shows at once, and with no signal too.

import { useEffect, useEffectEvent } from "react";
import useSoonAfter from "../../hooks/useSoonAfter";
import { photoUri, prefetchPhotos } from "../../services/offline/photoCache";

const READY_CASES = 4;
const FULL_CASES = 30;

const photosOf = (items) => items.flatMap(({ brief }) => brief.defect.photos);
const twinPhotosOf = (items) =>
  items.flatMap(({ brief }) => brief.twins.flatMap(({ photos }) => photos));

/** `coming` are the items still to decide on, nearest first. */
export default function usePhotosAhead(coming) {
  const nearest = coming.slice(0, READY_CASES);
  const key = nearest.map(({ defect }) => defect.id).join();

  const makeReady = useEffectEvent(() =>
    Promise.allSettled(photosOf(nearest).map((photo) => photoUri(photo, "full"))),
  );
  useEffect(() => {
    makeReady();
  }, [key]);

  useSoonAfter(key, async () => {
    await prefetchPhotos(photosOf(coming.slice(0, FULL_CASES)), { full: true });
    await prefetchPhotos([...photosOf(coming), ...twinPhotosOf(coming)]);
  });
}
