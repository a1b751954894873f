// The dialog of one staff action, on one case or on many.

import { placeOf } from "handover-rules/unitRefs";
import { countOf } from "handover-rules/wording";
import useActionForm from "./useActionForm";
import { appliesTo, STAFF_ACTIONS } from "./staffActions";
import { titleLinesOf, titleOf } from "../caseParts/jobWords";
import { Button, Dialog, ErrorNotice, Loading, Notice, Text } from "../shared";
import ActionFields from "./ActionFields";

export default function ActionModal({ action, cases, site, send, onSent, onDismiss }) {
  const { defect, rows = [], count } = cases;
  const { heading } = STAFF_ACTIONS[action];
  const { ready, sending, failure, fields, submit } = useActionForm({
    action,
    cases,
    site,
    send,
    onSent,
  });
  const unfit = rows.filter((row) => !appliesTo(action, row)).length;
  const subject = defect ? `case ${defect.caseNumber}` : countOf(count, "case");
  const cancelsVisit = action === "setVisit" && fields.form.noVisit;

  return (
    <Dialog
      visible
      title={heading(subject)}
      onDismiss={sending ? () => {} : onDismiss}
      actions={
        <Button
          title={cancelsVisit ? "Cancel visit" : heading(subject)}
          disabled={!ready}
          loading={sending}
          onPress={submit}
        />
      }
    >
      {defect && (
        <Text variant="small" tone="muted" preview={titleLinesOf(defect)}>
          {`${placeOf(defect)} · ${titleOf(defect)}`}
        </Text>
      )}
      <ErrorNotice error={failure} />
      {unfit > 0 && (
        <Notice tone="warning">{`This does not apply to ${countOf(unfit, "selected case")}, which will not move.`}</Notice>
      )}
      {ready ? (
        <ActionFields action={action} site={site} defect={defect} {...fields} />
      ) : (
        <Loading />
      )}
    </Dialog>
  );
}
