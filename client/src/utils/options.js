import { t } from "handover-rules/language";

/** A table of labels as the options of a Select or a row of pills. */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label: t(label) }));
