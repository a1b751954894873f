// A button that saves or shares one of the server's exports.

import { t } from "handover-rules/language";
import useExport from "./useExport";
import Button from "./Button";
import { useToast } from "../feedback/Toast";

export default function ExportButton({ path, params, filename, mimeType, ...button }) {
  const toast = useToast();
  const { mutate, isPending } = useExport({ path, params, filename, mimeType });
  const onError = (error) =>
    toast(t("Not exported. {reason}", { reason: error.message }), { tone: "danger" });
  return (
    <Button
      variant="grey"
      icon="download"
      loading={isPending}
      onPress={() => mutate(undefined, { onError })}
      {...button}
    />
  );
}
