// A short set-up form in a dialog. `extra` is a second button, such as Archive.

import { Button, Dialog, ErrorNotice } from "../shared";
import ResumedNotice from "./ResumedNotice";

export default function FormModal({ form, title, action = "Save", extra, onDismiss, children }) {
  return (
    <Dialog
      visible={form.ready}
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          {extra}
          <Button title={action} loading={form.saving} onPress={form.submit} />
        </>
      }
    >
      {children}
      <ResumedNotice form={form} />
      <ErrorNotice error={form.error} />
    </Dialog>
  );
}
