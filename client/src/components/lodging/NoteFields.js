// A unit defect's note, how serious it is, and its sticker.

import { SEVERITY_LABELS } from "handover-rules/defectTerms";
import { t } from "handover-rules/language";
import { SEVERITY_NAMES } from "../defects/severityNames";
import { Field, Pill, Row, TextField } from "../shared";
import StickerField from "./StickerField";

export default function NoteFields({ form, error, stickerError, onChange }) {
  const listed = Boolean(form.catalogueItemId);
  return (
    <>
      <TextField
        multiline
        label={listed ? t("Location note (optional)") : t("What is wrong, and where")}
        placeholder={
          listed ? t("Left of the window, at knee height") : t("Gap under the worktop, by the sink")
        }
        value={form.locationNote}
        error={error}
        onChangeText={(locationNote) => onChange({ locationNote })}
      />
      <Field label={t("Severity (optional)")}>
        <Row wrap>
          {Object.entries(SEVERITY_LABELS).map(([severity, label]) => (
            <Pill
              key={severity}
              label={t(label)}
              aria-label={t(SEVERITY_NAMES[severity])}
              selected={form.severity === severity}
              onPress={() => onChange({ severity: form.severity === severity ? null : severity })}
            />
          ))}
        </Row>
      </Field>
      <StickerField value={form.sticker} error={stickerError} onChange={onChange} />
    </>
  );
}
