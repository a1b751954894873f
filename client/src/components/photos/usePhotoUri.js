// The address on this device of a photo: `uri` is undefined while it is fetched, and null when it
// cannot be. While the server is `checking` it for writing, it is asked for again.

import { useEffect, useEffectEvent, useState } from "react";
import { cachedThumbnailUri, photoUri } from "../../services/offline/photoCache";
import { photoId } from "./photoId";
import useIsOnline from "../../hooks/useIsOnline";

const ASK_AGAIN_MS = 2000;

export default function usePhotoUri(photo, size) {
  const id = photo && photoId(photo);
  const online = useIsOnline();
  const [found, setFound] = useState(null);
  // Every refetch signs the URLs anew, which is no reason to look again.
  const find = useEffectEvent((isWanted) =>
    photoUri(photo, size, isWanted).then(
      (uri) => ({ uri }),
      ({ checking }) => (checking ? { checking } : { uri: null }),
    ),
  );
  const findStandIn = useEffectEvent(() => cachedThumbnailUri(photo).catch(() => null));

  useEffect(() => {
    if (!id) return undefined;
    let wanted = true;
    let timer;
    const standIn = (uri) => setFound((now) => (now?.id === id && now.uri ? now : { id, uri }));
    if (size === "full") findStandIn().then((uri) => wanted && uri && standIn(uri));
    async function look() {
      const result = await find(() => wanted);
      if (!wanted) return;
      setFound({ id, ...result });
      if (result.checking) timer = setTimeout(look, ASK_AGAIN_MS);
    }
    look();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [id, size, online]);

  if (!id) return { uri: null };
  return found?.id === id ? found : {};
}
