// A `useForm` form in a dialog. `action` is the title of its button, and `extra` a second button.
// A refusal of either shows by the buttons, where a long form cannot scroll it out of sight.

import { StyleSheet, View } from "react-native";
import { t } from "handover-rules/language";
import Dialog from "../feedback/Dialog";
import ErrorNotice from "../feedback/ErrorNotice";
import Button from "./Button";
import DraftNotice from "./DraftNotice";

/** While `busy`, the form is waiting for something that it needs, such as a photo. */
export default function FormDialog({
  form,
  title,
  action = t("Save"),
  danger,
  busy = false,
  extra,
  extraError,
  onDismiss,
  children,
}) {
  const error = form.error ?? extraError;
  const actions = (
    <>
      {error ? (
        <View style={styles.refusal}>
          <ErrorNotice error={error} />
        </View>
      ) : null}
      {extra}
      <Button
        variant={danger ? "danger" : "primary"}
        title={action}
        loading={busy || form.saving}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Dialog visible title={title} onDismiss={onDismiss} actions={actions}>
      <DraftNotice form={form} disabled={busy} />
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({ refusal: { width: "100%" } });
