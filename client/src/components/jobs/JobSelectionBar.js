// What can be done with the ticked jobs.

import { plural, t } from "handover-rules/language";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Row, Stack, Text } from "../shared";
import HandOverModal from "./HandOverModal";

/** Whether all these jobs have somewhere to go, and the same places. */
function allAlike(jobs, placesFor) {
  const ofEachFirm = [...new Map(jobs.map((job) => [job.firmId, job])).values()];
  const lists = ofEachFirm.map((job) =>
    placesFor(job)
      .map(({ id }) => id)
      .join(),
  );
  return Boolean(lists[0]) && new Set(lists).size === 1;
}

/** While `partial`, the list is still loading, so "all" would mean only its first jobs. */
export default function JobSelectionBar({ selection, crew, partial }) {
  const [handing, setHanding] = useState(null);
  const { jobs, listed } = selection;
  const hasAll = jobs.length === listed.length;
  const button = (action, title, placesFor) => (
    <Button
      compact
      title={title}
      disabled={!allAlike(jobs, placesFor)}
      onPress={() => setHanding({ action, jobs })}
      style={styles.button}
    />
  );

  return (
    <Stack gap="xs">
      <Row wrap between>
        <Text variant="strong" aria-live="polite">
          {plural(jobs.length, "{count} job selected", "{count} jobs selected")}
        </Text>
        <Button
          compact
          variant="text"
          title={
            hasAll
              ? t("Deselect")
              : t("Select all {count}", { count: listed.length.toLocaleString("en-SG") })
          }
          disabled={partial}
          onPress={hasAll ? selection.selectNone : selection.selectAll}
        />
      </Row>
      <Row wrap>
        <Button
          compact
          variant="grey"
          title={t("Cancel")}
          onPress={selection.end}
          style={styles.button}
        />
        {crew.firms.some(({ workers }) => workers.length > 1) &&
          button("giveTo", t("Give to"), crew.workersFor)}
        {crew.isMain && button("passOn", t("Pass on"), crew.firmsFor)}
      </Row>
      {handing && (
        <HandOverModal
          {...handing}
          crew={crew}
          onDone={selection.end}
          onDismiss={() => setHanding(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
