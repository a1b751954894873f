// The dialog of a move that comes with a note. `form` is that move's `useNoteForm`.

import usePreparingPhotos from "../photos/usePreparingPhotos";
import { Button, Dialog, ErrorNotice, Text, TextField } from "../shared";

export default function NoteModal({ form, title, intro, field, submit, onDismiss, children }) {
  const preparing = usePreparingPhotos();
  return (
    <Dialog
      visible={form.ready}
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" title="Cancel" onPress={onDismiss} />
          <Button {...submit} loading={preparing || form.saving.isPending} onPress={form.submit} />
        </>
      }
    >
      <Text tone="muted">{intro}</Text>
      <TextField
        multiline
        {...field}
        value={form.note}
        error={form.problem}
        onChangeText={(note) => form.change({ note })}
      />
      {children}
      <ErrorNotice error={form.saving.error} />
    </Dialog>
  );
}
