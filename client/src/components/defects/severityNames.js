// A severity in full, for where no heading says what "Low" is of.

import { msg } from "handover-rules/language";

export const SEVERITY_NAMES = {
  low: msg("Low severity"),
  medium: msg("Medium severity"),
  high: msg("High severity"),
};
