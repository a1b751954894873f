// The address on this device of a photo: undefined while it is fetched, null when it cannot be.

import { useEffect, useEffectEvent, useState } from "react";
import { cachedThumbnailUri, photoUri } from "../../services/offline/photoCache";
import { photoId } from "./photoId";
import useIsOnline from "../../hooks/useIsOnline";

export default function usePhotoUri(photo, size) {
  const id = photo && photoId(photo);
  const online = useIsOnline();
  const [found, setFound] = useState(null);
  // Every refetch signs the URLs anew, which is no reason to look again.
  const find = useEffectEvent((isWanted) => photoUri(photo, size, isWanted).catch(() => null));
  const findStandIn = useEffectEvent(() => cachedThumbnailUri(photo).catch(() => null));

  useEffect(() => {
    if (!id) return undefined;
    let wanted = true;
    const standIn = (uri) => setFound((now) => (now?.id === id && now.uri ? now : { id, uri }));
    if (size === "full") findStandIn().then((uri) => wanted && uri && standIn(uri));
    find(() => wanted).then((uri) => wanted && setFound({ id, uri }));
    return () => {
      wanted = false;
    };
  }, [id, size, online]);

  if (!id) return null;
  return found?.id === id ? found.uri : undefined;
}
