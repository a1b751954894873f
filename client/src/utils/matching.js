// Searches a list on the device by what its rows say, which may name a unit or a level.

import { searchRows, searchedText } from "handover-rules/search";

export const matching = (rows, typed, labelOf) =>
  searchRows(rows, typed, (row) => searchedText({ unitRef: labelOf(row) }, [labelOf(row)]));
