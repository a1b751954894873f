// Search, the commonest filters and the queue's other doors. A narrow screen keeps those in a dialog.

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import useQueueChoices from "./useQueueChoices";
import { spacing } from "../../services/styles/tokens";
import { Button, Dialog, ExportButton, IconButton, Pill, Row } from "../shared";
import { ListPills, RemovablePills, SwitchPills } from "./FilterControls";
import FiltersDialog from "./FiltersDialog";
import QueueSearch from "./QueueSearch";
import SortPill from "./SortPill";

const DOORS = [
  { screen: "Lodge", icon: "plus", title: "Lodge for a unit" },
  { screen: "CommonFeedback", icon: "plus", title: "Common property feedback" },
  { screen: "UsualContractors", icon: "tool", title: "Usual contractors" },
];

/** The filters that a desk shows. Any other shows only while it is on. */
const AT_HAND = { lists: ["firmId", "block"], switches: ["newToday", "overdue", "cantDo"] };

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

function SpaciousToolbar({ search, firstPills, applied, pills, queue, onClear }) {
  const onShow = ["status", ...AT_HAND.lists, ...AT_HAND.switches];
  return (
    <>
      <Row wrap gap="xs">
        {search}
        <Doors compact filters={queue.filters} />
      </Row>
      <Row wrap>
        {firstPills}
        <ListPills names={AT_HAND.lists} {...pills} />
        <SwitchPills names={AT_HAND.switches} {...pills} />
        <RemovablePills names={applied.filter((name) => !onShow.includes(name))} {...pills} />
        {applied.length > 0 && (
          <Button compact variant="text" title="Clear filters" onPress={onClear} />
        )}
      </Row>
    </>
  );
}

function NarrowToolbar({ search, firstPills, applied, pills, queue }) {
  const [showsDoors, setShowsDoors] = useState(false);
  const close = () => setShowsDoors(false);
  return (
    <>
      <Row gap="xs">
        {search}
        <IconButton
          icon="more-vertical"
          label="Lodge, export and more"
          onPress={() => setShowsDoors(true)}
        />
      </Row>
      {applied.length > 0 ? (
        <Row wrap>
          {firstPills}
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
            {firstPills}
            <SwitchPills {...pills} />
          </Row>
        </ScrollView>
      )}
      <Dialog visible={showsDoors} title="Cases" dismissOutside onDismiss={close}>
        <Doors filters={queue.filters} onLeave={close} />
      </Dialog>
    </>
  );
}

export default function QueueToolbar({ spacious, chosen, sort, queue, onChange, onClear }) {
  const choices = useQueueChoices(queue.filters.developmentId);
  const [filtering, setFiltering] = useState(false);
  const Toolbar = spacious ? SpaciousToolbar : NarrowToolbar;
  const applied = Object.keys(chosen).filter((name) => name !== "q");
  const shared = { applied, pills: { chosen, choices, onChange }, queue, onClear };
  return (
    <>
      <Toolbar
        search={
          <View style={[styles.search, spacious && styles.roomySearch]}>
            <QueueSearch value={chosen.q} onChange={(q) => onChange({ q })} />
          </View>
        }
        firstPills={
          <>
            <Pill opens icon="filter" label="Filters" onPress={() => setFiltering(true)} />
            <SortPill sort={sort} onChange={(order) => onChange({ sort: order })} />
          </>
        }
        {...shared}
      />
      <FiltersDialog visible={filtering} onDismiss={() => setFiltering(false)} {...shared} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  roomySearch: { minWidth: 160 },
  bleed: { flexGrow: 0, marginHorizontal: -spacing.lg },
  shortcuts: { paddingHorizontal: spacing.lg },
});
