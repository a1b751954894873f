// Tells someone that they have been removed from a unit or a development.

import { useEndedAccess } from "../../context/SessionContext";
import { acknowledgeEndedAccess } from "../../services/session/sessionStore";
import { Button, Dialog, Text } from "../shared";

const placeOf = ({ unitRef, developmentName }) =>
  unitRef ? `${unitRef} at ${developmentName}` : developmentName;

export default function AccessEndedDialog() {
  const ended = useEndedAccess();
  if (!ended) return null;
  return (
    <Dialog
      visible
      title="Your access has ended"
      onDismiss={acknowledgeEndedAccess}
      actions={<Button title="OK" onPress={acknowledgeEndedAccess} />}
    >
      {ended.map((membership) => (
        <Text key={membership.id} variant="strong">
          {`You no longer have access to ${placeOf(membership)}.`}
        </Text>
      ))}
      <Text>
        Its records have been removed from this device. If this is a mistake, ask the managing agent
        for a new invite.
      </Text>
    </Dialog>
  );
}
