// Says that a form holds what was typed earlier, and not what is saved.

import { Notice } from "../shared";

export default function ResumedNotice({ form }) {
  if (!form.resumed) return null;
  return (
    <Notice tone="warning" action={{ title: "Discard changes", onPress: form.discard }}>
      This is what you entered earlier. It is not saved yet.
    </Notice>
  );
}
