// Adds photos to a form's list from the camera or the library, up to the limit.

import { NavigationRouteContext } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { LIMITS } from "handover-rules/limits";
import { use, useEffect, useEffectEvent, useRef, useState } from "react";
import { useAccountData } from "../../context/AccountDataContext";
import {
  fromCamera,
  fromInterruptedPicker,
  fromLibrary,
  keepPicture,
} from "../../services/offline/pickedPhotos";
import { PREPARING_PHOTOS } from "./usePreparingPhotos";

const MOST = LIMITS.photosPerPhase;
const DID_NOT_OPEN = "That did not give a photo. Try again.";

export default function usePhotoPicking(pickerId, photos, onChange) {
  const { accountId } = useAccountData();
  const route = use(NavigationRouteContext);
  const [preparing, setPreparing] = useState(0);
  const [problem, setProblem] = useState(null);
  const [cameraDenied, setCameraDenied] = useState(false);
  // Compressing takes a while, and the form may change meanwhile.
  const form = useRef({ photos, onChange });
  useEffect(() => {
    form.current = { photos, onChange };
  });

  async function keepAll(pictures) {
    const fitting = pictures.slice(0, MOST - form.current.photos.length);
    if (fitting.length < pictures.length) {
      setProblem(`There is room for ${MOST} photos, so the rest were left out.`);
    }
    setPreparing((count) => count + fitting.length);
    for (const picture of fitting) {
      try {
        const photo = await keepPicture(picture);
        form.current = { ...form.current, photos: [...form.current.photos, photo] };
        form.current.onChange(form.current.photos);
      } catch (error) {
        setProblem(error.message);
      }
      setPreparing((count) => count - 1);
    }
  }

  const { mutate: add } = useMutation({ mutationKey: PREPARING_PHOTOS, mutationFn: keepAll });

  async function pick(source) {
    setProblem(null);
    try {
      const pictures = await source({ accountId, pickerId, route }, MOST - photos.length);
      setCameraDenied(pictures === null);
      if (pictures?.length > 0) add(pictures);
    } catch {
      setProblem(DID_NOT_OPEN);
    }
  }

  const addRecovered = useEffectEvent((pictures) => pictures.length > 0 && add(pictures));
  useEffect(() => {
    fromInterruptedPicker(accountId, pickerId).then((pictures) => addRecovered(pictures));
  }, [accountId, pickerId]);

  return {
    takePhoto: () => pick(fromCamera),
    choosePhotos: () => pick(fromLibrary),
    isFull: photos.length + preparing >= MOST,
    preparing,
    problem,
    cameraDenied,
  };
}
