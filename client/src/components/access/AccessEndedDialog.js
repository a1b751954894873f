// Tells someone that they have been removed from a unit or a development.

import { t } from "handover-rules/language";
import { useEndedAccess } from "../../context/SessionContext";
import { acknowledgeEndedAccess } from "../../services/session/sessionStore";
import { Button, Dialog, Text } from "../shared";

const lossOf = ({ unitRef, developmentName }) =>
  t(
    unitRef
      ? "You no longer have access to {unit} at {development}."
      : "You no longer have access to {development}.",
    { unit: unitRef, development: developmentName },
  );

export default function AccessEndedDialog() {
  const ended = useEndedAccess();
  if (!ended) return null;
  return (
    <Dialog
      visible
      title={t("Your access has ended")}
      onDismiss={acknowledgeEndedAccess}
      actions={<Button title={t("OK")} onPress={acknowledgeEndedAccess} />}
    >
      {ended.map((membership) => (
        <Text key={membership.id} variant="strong">
          {lossOf(membership)}
        </Text>
      ))}
      <Text>
        {t(
          "Its records have been removed from this device. If this is a mistake, ask the managing agent for a new invite.",
        )}
      </Text>
    </Dialog>
  );
}
