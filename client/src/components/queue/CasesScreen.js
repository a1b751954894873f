// The staff's queue: every case of a development, to act on singly or together.

import { useCallback, useEffect, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useMembership } from "../../context/SessionContext";
import useCaseSelection from "./useCaseSelection";
import useQueue from "./useQueue";
import { useFontScale } from "../../services/styles/textSize";
import { spacing, widths } from "../../services/styles/tokens";
import { chosenIn, kindsMatching, LOCAL_FILTERS, sortIn } from "./queueFilters";
import inDevelopment from "../setup/inDevelopment";
import { EmptyState, PagedList, Screen, columnStyle } from "../shared";
import CaseCard from "./CaseCard";
import CaseTableRow, { CaseTableHead } from "./CaseTableRow";
import MatchCount from "./MatchCount";
import QueueToolbar from "./QueueToolbar";
import SelectionBar from "./SelectionBar";
import TriageButton from "./TriageButton";
import useCaseActions from "./useCaseActions";

const unset = (names) => Object.fromEntries(names.map((name) => [name, undefined]));

function NoCases({ filtered, onClear }) {
  return filtered ? (
    <EmptyState
      icon="search"
      title="No cases match"
      hint="Try other words, or fewer filters."
      action={{ title: "Show all open cases", onPress: onClear }}
    />
  ) : (
    <EmptyState
      icon="check-circle"
      title="No open cases"
      hint="Defects arrive here as owners lodge them."
    />
  );
}

function Queue({ site, route, navigation }) {
  const asTable = useWindowDimensions().width >= widths.table * useFontScale();
  const chosen = chosenIn(route.params);
  const sort = sortIn(route.params);
  const queue = useQueue(site.developmentId, chosen, sort);
  const selection = useCaseSelection(queue);
  const { begin, dialogs, notice } = useCaseActions(site, {
    resumes: true,
    onTaken: selection.clear,
  });

  const list = useRef(null);
  const listName = JSON.stringify({ ...chosen, sort });
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listName]);

  // The case's address carries the list, which a desk shows beside it.
  const open = useCallback(
    (id) => navigation.navigate("Case", { id, ...JSON.parse(listName) }),
    [navigation, listName],
  );
  const clearFilters = () => navigation.replaceParams(sort ? { sort } : {});
  const assignAll = () => selection.selectAll((cases) => begin("assign", cases));

  const controls = (
    <>
      {notice}
      <QueueToolbar
        spacious={asTable}
        chosen={chosen}
        sort={sort}
        queue={queue}
        onChange={(changes) => navigation.setParams(changes)}
        onClear={clearFilters}
      />
      <MatchCount queue={queue} chosen={chosen} selection={selection} onAssignAll={assignAll}>
        <TriageButton developmentId={site.developmentId} chosen={chosen} />
      </MatchCount>
    </>
  );
  const CaseRow = asTable ? CaseTableRow : CaseCard;

  return (
    <Screen
      wide={asTable}
      scroll={false}
      footer={
        selection.size > 0 && (
          <SelectionBar
            spacious={asTable}
            size={selection.size}
            defects={selection.rows ?? kindsMatching(chosen)}
            onAction={(action) => begin(action, selection.cases)}
            onClear={selection.clear}
          />
        )
      }
    >
      {asTable && (
        <View style={[columnStyle(true), styles.controls]}>
          {controls}
          {queue.rows.length > 0 && <CaseTableHead />}
        </View>
      )}
      <PagedList
        key={asTable}
        ref={list}
        query={queue.query}
        items={queue.rows}
        {...(asTable ? { wide: true, gap: 0, ListHeaderComponent: null } : { header: controls })}
        empty={<NoCases filtered={Object.keys(chosen).length > 0} onClear={clearFilters} />}
        renderItem={({ item }) => (
          <CaseRow
            defect={item}
            selected={selection.has(item.id)}
            onToggle={selection.toggle}
            onOpen={open}
          />
        )}
      />
      {dialogs}
    </Screen>
  );
}

const DevelopmentQueue = inDevelopment(Queue);

export default function CasesScreen(props) {
  const { navigation } = props;
  const developmentId = useMembership().membership?.developmentId;
  const filteredIn = useRef(developmentId);
  useEffect(() => {
    if (filteredIn.current !== developmentId) navigation.setParams(unset(LOCAL_FILTERS));
    filteredIn.current = developmentId;
  }, [developmentId, navigation]);
  return <DevelopmentQueue {...props} />;
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm, paddingTop: spacing.lg } });
