// The dialog of one staff action, on one case or on many.

import { dayOf, timeOf } from "handover-rules/dates";
import { placeOf } from "handover-rules/unitRefs";
import { countOf } from "handover-rules/wording";
import useForm from "../../hooks/useForm";
import useToday from "../../hooks/useToday";
import { titleLinesOf, titleOf } from "../caseParts/jobWords";
import { FormDialog, Loading, Notice, Text } from "../shared";
import actionDraft from "./actionDraft";
import ActionFields from "./ActionFields";
import { appliesTo, STAFF_ACTIONS, USUAL } from "./staffActions";
import { useFirmOptions, useUsualContractors } from "./useContractors";
import useJobsInUnit from "./useJobsInUnit";

function suggestions(defect, usual, timezone) {
  if (!defect) return { firmId: usual?.any ? USUAL : null };
  const { status, visitAt } = defect;
  const choice = status === "lodged" ? usual?.choiceFor(defect) : null;
  return {
    firmId: choice?.firmId,
    workerId: choice?.contractorId,
    ...(visitAt && { day: dayOf(visitAt, timezone), time: timeOf(visitAt, timezone) }),
    wholeUnit: true,
  };
}

/** The worker to name, who in a firm with only one is that one, and the names to show meanwhile. */
function chosenHolder(firms, { firmId, workerId }) {
  const firm = firms?.find(({ value }) => value === firmId);
  if (!firm) return {};
  const named = firm.workers.find(({ value }) => firm.workers.length === 1 || value === workerId);
  return {
    worker: { contractorId: named?.value ?? null },
    names: { contractorName: firm.label, workerName: named?.label },
  };
}

/**
 * @param {object} props.cases `{ defect }`, or `{ ids }` with their `rows` if those are loaded
 * @param {function} props.send takes the cases, the request's fields and what to show meanwhile
 */
export default function ActionModal({ action, cases, site, send, onSent, onDismiss }) {
  const { developmentId, timezone } = site;
  const { defect, ids, rows = [] } = cases;
  const { heading, problems, request, shown } = STAFF_ACTIONS[action];
  const clock = { timezone, today: useToday(timezone) };
  const firms = useFirmOptions(developmentId).data;
  const usual = useUsualContractors(developmentId).data;
  const { idsInUnit, counting } = useJobsInUnit(action, defect);
  const jobsInUnit = idsInUnit.length;

  const form = useForm({
    draft: actionDraft(action, cases, developmentId),
    initial: { note: "", ...suggestions(defect, usual, timezone) },
    check: (values) => problems(values, clock),
    save(values) {
      const { worker, names } = action === "assign" ? chosenHolder(firms, values) : {};
      const fields = { ...request(values, clock), ...worker };
      const wholeUnit = jobsInUnit > 1 && values.wholeUnit;
      const subject = wholeUnit ? { ids: idsInUnit } : cases;
      return send(subject, fields, names ?? (shown?.(values) || undefined));
    },
    onSaved: onSent,
  });

  const unfit = rows.filter((row) => !appliesTo(action, row)).length;
  const title = heading(defect ? `case ${defect.caseNumber}` : countOf(ids.length, "case"));
  const cancelsVisit = action === "setVisit" && form.values.noVisit;

  return (
    <FormDialog
      form={form}
      title={title}
      action={cancelsVisit ? "Cancel visit" : title}
      busy={counting}
      onDismiss={form.saving ? () => {} : onDismiss}
    >
      {defect && (
        <Text variant="small" tone="muted" preview={titleLinesOf(defect)}>
          {`${placeOf(defect)} · ${titleOf(defect)}`}
        </Text>
      )}
      {unfit > 0 && (
        <Notice tone="warning">{`This does not apply to ${countOf(unfit, "selected case")}, which will not move.`}</Notice>
      )}
      {counting ? <Loading /> : <ActionFields {...{ action, form, site, defect, jobsInUnit }} />}
    </FormDialog>
  );
}
