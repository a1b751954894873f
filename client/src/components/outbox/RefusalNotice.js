// On a case or a job: why the server refused a change to it.

import { useNavigation } from "@react-navigation/native";
import { t } from "handover-rules/language";
import useOutboxState from "../../hooks/useOutboxState";
import { Notice } from "../shared";

export default function RefusalNotice({ id }) {
  const navigation = useNavigation();
  const refusal = useOutboxState(
    ({ queues }) => queues.get(id)?.find((entry) => entry.refusal)?.refusal,
  );
  if (!refusal) return null;
  return (
    <Notice
      tone="danger"
      title={t("Your change was not accepted")}
      action={{ title: t("See what is unsent"), onPress: () => navigation.navigate("Unsent") }}
    >
      {refusal.message}
    </Notice>
  );
}
