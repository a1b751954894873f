// Defects as the rows of a list, with a heading row before each room's.

import { groupByArea } from "../../utils/groupByArea";

export const areaRows = (defects) =>
  groupByArea(defects).flatMap(({ area, defects: inArea }) => [
    { id: area, heading: area },
    ...inArea,
  ]);

export const rowType = (row) => (row.heading ? "heading" : "defect");
