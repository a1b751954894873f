// The user's passkeys, with a way to add one on this device or remove any.

import { formatAge, formatInstant, SINGAPORE } from "handover-rules/dates";
import { StyleSheet } from "react-native";
import { usePasskeys } from "./useAccount";
import { passkeysAvailable } from "../../services/device/passkeys";
import {
  Button,
  Card,
  ErrorNotice,
  IconButton,
  ListRow,
  QueryState,
  Text,
  useConfirm,
} from "../shared";

const REMOVAL = {
  title: "Remove this passkey?",
  message: "It will no longer sign you in.",
  confirmTitle: "Remove",
  danger: true,
};

function PasskeyRow({ passkey: { createdAt, lastUsedAt }, onRemove }) {
  const added = formatInstant(createdAt, SINGAPORE, "D MMM YYYY");
  return (
    <ListRow
      icon="key"
      title={`Added ${added}`}
      detail={lastUsedAt ? `Last used ${formatAge(lastUsedAt)}` : "Not used yet"}
      right={
        <IconButton icon="trash-2" label={`Remove the passkey added ${added}`} onPress={onRemove} />
      }
      style={styles.row}
    />
  );
}

export default function PasskeysCard() {
  const { query, add, remove } = usePasskeys();
  const [confirm, confirmDialog] = useConfirm();

  async function removeIfSure(id) {
    add.reset();
    if (await confirm(REMOVAL)) remove.mutate(id);
  }

  function addHere() {
    remove.reset();
    add.mutate();
  }

  return (
    <Card title="Passkeys">
      <Text variant="small" tone="muted">
        Sign in with your face, fingerprint or screen lock in place of a password.
      </Text>
      <QueryState query={query}>
        {(passkeys) =>
          passkeys.map((passkey) => (
            <PasskeyRow
              key={passkey.id}
              passkey={passkey}
              onRemove={() => removeIfSure(passkey.id)}
            />
          ))
        }
      </QueryState>
      <ErrorNotice error={add.error ?? remove.error} />
      <Button
        variant="grey"
        icon="plus"
        title="Add a passkey"
        loading={add.isPending}
        disabledReason={passkeysAvailable() ? null : "Passkeys cannot be made on this device."}
        onPress={addHere}
      />
      {confirmDialog}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: 0 } });
