// The fields of each staff action. Every part takes `{ form, site, defect }`,
// where `defect` is absent when the action is on many cases.

import { addDays, formatDay } from "handover-rules/dates";
import { CLOSE_REASON_LABELS, SEVERITY_LABELS } from "handover-rules/defectTerms";
import { countOf } from "handover-rules/wording";
import useCatalogue from "../../hooks/useCatalogue";
import useToday from "../../hooks/useToday";
import { optionsOf } from "../../utils/options";
import { NO_SEVERITY, readersOfNote } from "./staffActions";
import DateField from "../calendar/DateField";
import { Checkbox, Field, FilterPills, Select, Stack, Text, TextField, TimeField } from "../shared";
import ContractorField from "./ContractorField";
import DuplicateField from "./DuplicateField";

const QUICK_TARGET_DAYS = [7, 14, 30];
const SEVERITIES = optionsOf({ ...SEVERITY_LABELS, [NO_SEVERITY]: "No severity" });

function DayField({ site: { developmentId, timezone }, ...field }) {
  const today = useToday(timezone);
  return <DateField developmentId={developmentId} timezone={timezone} minDay={today} {...field} />;
}

function NoteField({ label = "Note (optional)", action, form, defect }) {
  return (
    <TextField
      multiline
      label={label}
      hint={readersOfNote(action, defect)}
      {...form.text("note")}
    />
  );
}

// Targets count calendar days, so one may fall on a holiday.
function OptionalTarget(props) {
  const { site, defect } = props;
  return (
    <DayField
      site={site}
      label="New target (optional)"
      placeholder={defect ? `Keep ${formatDay(defect.targetDate)}` : "Keep each case's target"}
      allowHolidays
      clearable
      {...props.form.choice("targetDate")}
    />
  );
}

const AssignFields = (props) => (
  <>
    <ContractorField site={props.site} defect={props.defect} form={props.form} />
    <OptionalTarget {...props} />
    {props.form.values.targetDate ? (
      <NoteField {...props} label="Reason for the new target" />
    ) : null}
  </>
);

function TargetFields(props) {
  const { site, defect } = props;
  const today = useToday(site.timezone);
  const target = props.form.choice("targetDate");
  const quick = QUICK_TARGET_DAYS.map((days) => ({
    value: addDays(today, days),
    label: `In ${days} days`,
  }));
  return (
    <>
      <Stack gap="sm">
        <DayField
          site={site}
          label="New target"
          hint={defect && `The current target is ${formatDay(defect.targetDate)}.`}
          allowHolidays
          {...target}
        />
        <FilterPills
          wrap
          label="Quick targets"
          options={quick}
          value={target.value}
          onChange={target.onChange}
        />
      </Stack>
      <NoteField {...props} label="Reason" />
    </>
  );
}

function VisitFields(props) {
  const { form, site, defect, jobsInUnit } = props;
  return (
    <>
      {!form.values.noVisit && (
        <>
          <DayField site={site} label="Day" {...props.form.choice("day")} />
          <TimeField label="Time" {...props.form.choice("time")} />
        </>
      )}
      <Stack gap="xs">
        {jobsInUnit > 1 && (
          <Checkbox
            label={`For all ${countOf(jobsInUnit, "job")} that ${defect.contractorName} has in ${defect.unitRef}`}
            {...form.tick("wholeUnit")}
          />
        )}
        {!defect || defect.visitAt || form.values.noVisit ? (
          <Checkbox label="Cancel the visit instead" {...form.tick("noVisit")} />
        ) : null}
      </Stack>
      <Text variant="small" tone="muted">
        {defect?.isCommon
          ? "The contractor is told."
          : "The owner and the contractor are both told."}
      </Text>
    </>
  );
}

function chaseEffect(defect) {
  if (!defect)
    return "Each contractor gets a message. Where the work is done, the owner is reminded to confirm it instead.";
  return defect.status === "done"
    ? "The work is done, so the owner is reminded to confirm it."
    : `${defect.contractorName} gets a message about this job.`;
}

const ChaseFields = (props) => (
  <>
    <Text>{chaseEffect(props.defect)}</Text>
    <NoteField {...props} />
  </>
);

function CorrectFields(props) {
  const { data: catalogue = [] } = useCatalogue(props.site.developmentId);
  const items = catalogue.map(({ id, room, category, item }) => ({
    value: id,
    label: `${room}: ${item}`,
    detail: category,
  }));
  return (
    <>
      <Select
        label="Room and item"
        clearLabel="Leave as they are"
        options={items}
        {...props.form.choice("catalogueItemId")}
      />
      <Select
        label="Severity"
        clearLabel="Leave as it is"
        options={SEVERITIES}
        {...props.form.choice("severity")}
      />
      <Text variant="small" tone="muted">
        Targets stay as they are. Common property has no item or severity to correct.
      </Text>
    </>
  );
}

function CloseFields(props) {
  const { form } = props;
  return (
    <>
      <Field label="Why (optional)">
        <FilterPills
          wrap
          label="Why"
          options={optionsOf(CLOSE_REASON_LABELS)}
          value={form.values.reason}
          onChange={(reason) =>
            form.edit({ reason: reason === form.values.reason ? null : reason })
          }
        />
      </Field>
      {form.values.reason === "duplicate" && props.defect ? <DuplicateField {...props} /> : null}
      <NoteField {...props} label="Note" />
    </>
  );
}

const ReopenFields = (props) => (
  <>
    <Text>
      This starts a new round: the work goes back to its contractor, or to the queue if it has none.
    </Text>
    <NoteField {...props} label="What is still wrong" />
    <OptionalTarget {...props} />
  </>
);

const FIELDS = {
  assign: AssignFields,
  setTarget: TargetFields,
  setVisit: VisitFields,
  chase: ChaseFields,
  correct: CorrectFields,
  close: CloseFields,
  reopen: ReopenFields,
  uphold: (props) => <NoteField {...props} label="Why it stays closed" />,
};

export default function ActionFields(props) {
  const Fields = FIELDS[props.action];
  return <Fields {...props} />;
}
