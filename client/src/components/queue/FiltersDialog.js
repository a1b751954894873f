// Every filter that the queue offers, so that its toolbar need show only the commonest.

import { countOf } from "handover-rules/wording";
import { Button, Dialog, Field, Row } from "../shared";
import { hasNoControl, ListPills, RemovablePills, SwitchPills } from "./FilterControls";
import { SWITCH_GROUPS } from "./queueFilters";

export default function FiltersDialog({ visible, applied, pills, queue, onClear, onDismiss }) {
  const counted = queue.count !== undefined && !queue.outdated;
  return (
    <Dialog
      visible={visible}
      title="Filters"
      dismissOutside
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" title="Clear filters" onPress={onClear} />
          <Button
            title={counted ? `Show ${countOf(queue.count, "case")}` : "Show cases"}
            onPress={onDismiss}
          />
        </>
      }
    >
      <Row wrap>
        <ListPills {...pills} />
        <RemovablePills names={applied.filter(hasNoControl)} {...pills} />
      </Row>
      {Object.entries(SWITCH_GROUPS).map(([label, switches]) => (
        <Field key={label} label={label}>
          <Row wrap>
            <SwitchPills names={Object.keys(switches)} {...pills} />
          </Row>
        </Field>
      ))}
    </Dialog>
  );
}
