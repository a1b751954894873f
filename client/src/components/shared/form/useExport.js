// Fetches an export (CSV, unless told) and hands it to the share sheet, or downloads it in a browser.

import { useMutation } from "@tanstack/react-query";
import { fetchExport } from "../../../services/api/exports";
import { shareText } from "../../../services/device/share";

export default function useExport({ path, params, filename, mimeType }) {
  return useMutation({
    networkMode: "always",
    mutationFn: async () =>
      shareText({ filename, mimeType, text: await fetchExport(path, params) }),
  });
}
