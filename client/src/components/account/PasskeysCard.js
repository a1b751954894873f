// The user's passkeys, with a way to add one on this device or remove any.

import { formatAge, formatInstant, SINGAPORE } from "handover-rules/dates";
import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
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

const removal = () => ({
  title: t("Remove this passkey?"),
  message: t("It will no longer sign you in."),
  confirmTitle: t("Remove"),
  danger: true,
});

function PasskeyRow({ passkey: { createdAt, lastUsedAt }, onRemove }) {
  const added = formatInstant(createdAt, SINGAPORE, "D MMM YYYY");
  return (
    <ListRow
      icon="key"
      title={t("Added {date}", { date: added })}
      detail={lastUsedAt ? t("Last used {age}", { age: formatAge(lastUsedAt) }) : t("Not used yet")}
      right={
        <IconButton
          icon="trash-2"
          label={t("Remove the passkey added {date}", { date: added })}
          onPress={onRemove}
        />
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
    if (await confirm(removal())) remove.mutate(id);
  }

  function addHere() {
    remove.reset();
    add.mutate();
  }

  return (
    <Card title={t("Passkeys")}>
      <Text variant="small" tone="muted">
        {t("Sign in with your face, fingerprint or screen lock in place of a password.")}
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
        title={t("Add a passkey")}
        loading={add.isPending}
        disabledReason={passkeysAvailable() ? null : t("Passkeys cannot be made on this device.")}
        onPress={addHere}
      />
      {confirmDialog}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: 0 } });
