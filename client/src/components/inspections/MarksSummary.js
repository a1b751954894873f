// What a signature is for: how many defects are accepted, and each that is outstanding.

import { itemLabel, tallyOfMarks } from "handover-rules/inspections";
import { Stack, Text } from "../shared";
import { itemOf } from "./signedMarks";

export default function MarksSummary({ marks }) {
  const outstanding = marks.filter((mark) => !mark.accepted).map(itemOf);
  return (
    <>
      <Text variant="strong">{tallyOfMarks(marks)}</Text>
      {outstanding.map((each) => (
        <Stack key={each.defectId} gap="xs">
          <Text variant="small">{`Outstanding: ${itemLabel(each)}`}</Text>
          {each.note ? (
            <Text variant="small" tone="muted">{`Still to do: ${each.note}`}</Text>
          ) : null}
        </Stack>
      ))}
    </>
  );
}
