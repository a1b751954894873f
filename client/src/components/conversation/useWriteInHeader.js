// Keeps Write in the header of a case's screen, since its timeline can be a long way down.

import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import { Button } from "../shared";
import { likeliestSide } from "./useWriting";

export default function useWriteInHeader(defect) {
  const navigation = useNavigation();
  const { role } = useUser();
  const to = defect && !defect.unsent && likeliestSide(role, defect);
  useLayoutEffect(() => {
    const write = () => navigation.setParams({ writing: to });
    const button = () => (
      <Button compact variant="onDark" icon="message-circle" title={t("Write")} onPress={write} />
    );
    navigation.setOptions({ headerRight: to ? button : undefined });
  }, [navigation, to]);
}
