// Opens the comment form of the case or job on this screen.

import { t } from "handover-rules/language";
import { Button } from "../shared";
import useWriting from "./useWriting";

export default function WriteButton({ defect, to, ...button }) {
  const { begin } = useWriting(defect);
  return (
    <Button
      compact
      variant="grey"
      icon="message-circle"
      title={t("Write a comment")}
      onPress={() => begin(to)}
      {...button}
    />
  );
}
