// Adds photos to a form's list from the camera or the library, up to the limit.
// Those being prepared still reach the form's draft when its screen is closed or opened again.

import { NavigationRouteContext } from "@react-navigation/native";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { msg, t } from "handover-rules/language";
import { LIMITS } from "handover-rules/limits";
import { use, useEffect, useEffectEvent, useState } from "react";
import { useAccountData } from "../../context/AccountDataContext";
import {
  fromCamera,
  fromInterruptedPicker,
  fromLibrary,
  keepPicture,
} from "../../services/offline/pickedPhotos";
import { PREPARING_PHOTOS } from "./usePreparingPhotos";

const MOST = LIMITS.photosPerPhase;
const DID_NOT_OPEN = msg("That did not give a photo. Try again.");
const LOST = msg("Your phone closed the app before the photo came back. Take it again.");

export default function usePhotoPicking({ pickerId, photos, onChange }) {
  const { accountId } = useAccountData();
  const route = use(NavigationRouteContext);
  const [problem, setProblem] = useState(null);
  const [obstacle, setObstacle] = useState(null);
  const mutationKey = [...PREPARING_PHOTOS, pickerId];
  const preparing = useIsMutating({ mutationKey });
  const room = MOST - photos.length - preparing;

  const { mutateAsync: prepare } = useMutation({
    mutationKey,
    async mutationFn({ picture, after }) {
      await after;
      const photo = await keepPicture(picture);
      onChange((latest) => [...latest, photo].slice(0, MOST));
    },
  });

  // One at a time, which keeps their order and holds one picture in memory.
  function add(pictures) {
    if (pictures.length > room) {
      setProblem(
        t("There is room for {count} photos, so the rest were left out.", { count: MOST }),
      );
    }
    let after;
    for (const picture of pictures.slice(0, room)) {
      after = prepare({ picture, after }).catch((error) => setProblem(error.message));
    }
  }

  async function pick(source) {
    setProblem(null);
    try {
      const pictures = await source({ accountId, pickerId, route }, room);
      setObstacle(pictures === null ? "cameraDenied" : null);
      if (pictures?.length > 0) add(pictures);
    } catch ({ code }) {
      if (code === "pickerStuck") setObstacle(code);
      else setProblem(t(DID_NOT_OPEN));
    }
  }

  const addRecovered = useEffectEvent((pictures) =>
    pictures.length > 0 ? add(pictures) : setProblem(t(LOST)),
  );
  useEffect(() => {
    fromInterruptedPicker(accountId, pickerId).then(
      (pictures) => pictures && addRecovered(pictures),
    );
  }, [accountId, pickerId]);

  return {
    takePhoto: () => pick(fromCamera),
    choosePhotos: () => pick(fromLibrary),
    isFull: room <= 0,
    preparing,
    problem,
    obstacle,
  };
}
