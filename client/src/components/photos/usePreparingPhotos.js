// Whether a picked photo is still being compressed. A form that submitted now would go without it.

import { useIsMutating } from "@tanstack/react-query";

export const PREPARING_PHOTOS = ["preparing-photos"];

export default function usePreparingPhotos() {
  return useIsMutating({ mutationKey: PREPARING_PHOTOS }) > 0;
}
