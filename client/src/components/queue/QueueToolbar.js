// Search, filters and the queue's other doors. A narrow screen keeps the last two in dialogs.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import useQueueChoices from "./useQueueChoices";
import { spacing } from "../../services/styles/tokens";
import { Button, Dialog, ExportButton, Field, IconButton, Pill, Row } from "../shared";
import { hasNoControl, ListPills, RemovablePills, SwitchPills } from "./FilterControls";
import QueueSearch from "./QueueSearch";

const DOORS = [
  { screen: "Lodge", icon: "plus", title: "Lodge for a unit" },
  { screen: "CommonFeedback", icon: "plus", title: "Common property feedback" },
  { screen: "UsualContractors", icon: "tool", title: "Usual contractors" },
];

function Doors({ filters, compact, onLeave }) {
  const navigation = useNavigation();

  function open(screen) {
    onLeave?.();
    navigation.navigate(screen);
  }

  return (
    <>
      {DOORS.map(({ screen, ...button }) => (
        <Button
          key={screen}
          variant={compact ? "text" : "grey"}
          compact={compact}
          {...button}
          onPress={() => open(screen)}
        />
      ))}
      <ExportButton
        variant={compact ? "text" : "grey"}
        compact={compact}
        title="Export CSV"
        path="/exports/defects.csv"
        params={filters}
        filename="defects.csv"
      />
    </>
  );
}

function SpaciousToolbar({ search, applied, pills, queue, onClear }) {
  return (
    <>
      <Row wrap gap="xs">
        {search}
        <Doors compact filters={queue.filters} />
      </Row>
      <Row wrap>
        <ListPills {...pills} />
      </Row>
      <Row wrap>
        <SwitchPills {...pills} />
        <RemovablePills names={applied.filter(hasNoControl)} {...pills} />
        {applied.length > 0 && (
          <Button compact variant="text" title="Clear filters" onPress={onClear} />
        )}
      </Row>
    </>
  );
}

function NarrowToolbar({ search, applied, pills, queue, onClear }) {
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const counted = queue.count !== undefined && !queue.outdated;
  const filtersPill = (
    <Pill opens icon="filter" label="Filters" onPress={() => setDialog("filters")} />
  );

  return (
    <>
      <Row gap="xs">
        {search}
        <IconButton
          icon="more-vertical"
          label="Lodge, export and more"
          onPress={() => setDialog("more")}
        />
      </Row>
      {applied.length > 0 ? (
        <Row wrap>
          {filtersPill}
          <RemovablePills names={applied} {...pills} />
        </Row>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
        >
          <Row style={styles.shortcuts}>
            {filtersPill}
            <SwitchPills {...pills} />
          </Row>
        </ScrollView>
      )}
      <Dialog
        visible={dialog === "filters"}
        title="Filters"
        dismissOutside
        onDismiss={close}
        actions={
          <>
            <Button variant="text" title="Clear filters" onPress={onClear} />
            <Button
              title={counted ? `Show ${countOf(queue.count, "case")}` : "Show cases"}
              onPress={close}
            />
          </>
        }
      >
        <Row wrap>
          <ListPills {...pills} />
        </Row>
        <Field label="Only">
          <Row wrap>
            <SwitchPills {...pills} />
            <RemovablePills names={applied.filter(hasNoControl)} {...pills} />
          </Row>
        </Field>
      </Dialog>
      <Dialog visible={dialog === "more"} title="Cases" dismissOutside onDismiss={close}>
        <Doors filters={queue.filters} onLeave={close} />
      </Dialog>
    </>
  );
}

export default function QueueToolbar({ spacious, chosen, queue, onChange, onClear }) {
  const choices = useQueueChoices(queue.filters.developmentId);
  const Toolbar = spacious ? SpaciousToolbar : NarrowToolbar;
  return (
    <Toolbar
      search={
        <View style={[styles.search, spacious && styles.roomySearch]}>
          <QueueSearch value={chosen.q} onChange={(q) => onChange({ q })} />
        </View>
      }
      applied={Object.keys(chosen).filter((name) => name !== "q")}
      pills={{ chosen, choices, onChange }}
      queue={queue}
      onClear={onClear}
    />
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  roomySearch: { minWidth: 160 },
  bleed: { flexGrow: 0, marginHorizontal: -spacing.lg },
  shortcuts: { paddingHorizontal: spacing.lg },
});
