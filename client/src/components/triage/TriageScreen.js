// Triage: the new cases one after another, each decided with one key or one tap.

import { groupOf } from "handover-rules/triage";
import { useCallback, useDeferredValue, useEffect, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import useKeys, { HAS_KEYS } from "../../services/device/useKeys";
import { colors, spacing } from "../../services/styles/tokens";
import { WAITING_TO_SEND } from "../../utils/words";
import { chosenIn } from "../queue/queueFilters";
import inDevelopment from "../setup/inDevelopment";
import { Checkbox, Row, Screen } from "../shared";
import AskDialog from "./AskDialog";
import Beside, { useRoom } from "./Beside";
import CloseDialog from "./CloseDialog";
import { asking, assigning, closing, outcomeOf, repeating } from "./decisions";
import DuplicateDialog from "./DuplicateDialog";
import FirmDialog from "./FirmDialog";
import KeyButton from "./KeyButton";
import PhotosAhead from "./PhotosAhead";
import TriageBar from "./TriageBar";
import TriageCase from "./TriageCase";
import TriageEnd from "./TriageEnd";
import TriageList from "./TriageList";
import { sameGroupAs } from "./triageOrder";
import useCommands from "./useCommands";
import useDecisions from "./useDecisions";
import useReadyFirm from "./useReadyFirm";
import useSavedReasons from "./useSavedReasons";
import useTriage from "./useTriage";

/** How the last decision stands. It is a success only once the server has it. */
function reportOf(item, saving) {
  const outcome = item && outcomeOf(item);
  if (!outcome) return undefined;
  const { id, caseNumber, pending } = item.defect;
  const words = saving.has(id) ? "Saving" : outcome.words;
  const waiting = pending ? ` ${WAITING_TO_SEND}.` : "";
  return {
    words: `Case ${caseNumber}: ${words}.${waiting}`,
    tone: item.refused ? "danger" : "muted",
  };
}

/** A function that stays the same, so that the list's rows are not drawn again for its sake. */
function useSteady(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...given) => latest.current(...given), []);
}

function useHeader(navigation, { title, key, run }, showsKeys) {
  const press = useSteady(run);
  const applies = Boolean(run);
  useLayoutEffect(() => {
    const command = { key, title, run: press };
    const button = () => <KeyButton variant="onDark" command={command} showsKeys={showsKeys} />;
    navigation.setOptions({
      headerRight: applies ? button : undefined,
    });
  }, [navigation, title, key, press, applies, showsKeys]);
}

function Triage({ site: { developmentId }, route, navigation }) {
  const { status, waitingOn, ...narrowing } = chosenIn(route.params);
  const decisions = useDecisions();
  const triage = useTriage({ developmentId, ...narrowing }, decisions.saving);
  const { firms, readyFor, remember } = useReadyFirm(developmentId);
  const reasons = useSavedReasons(developmentId);
  const [dialog, openDialog] = useState(null);
  const [keysOn, setKeysOn] = useState(true);
  const { forList: wide, forColumns: columns } = useRoom();
  const showsKeys = HAS_KEYS && wide && keysOn;

  const { open, items } = triage;
  const defect = open?.defect;
  const ready = defect && readyFor(defect);
  const group = open ? items.filter(sameGroupAs(open)) : [];
  const asItStands = (twin) => group.find((item) => item.defect.id === twin.id)?.defect ?? twin;
  const twins = open?.brief.twins.map(asItStands).filter((twin) => twin.status !== "closed");

  async function decide(decision) {
    openDialog(null);
    triage.moveOn();
    if (!(await decisions.decide(open, decision))) triage.show(defect.id);
  }

  const { commands, lastItem } = useCommands({ triage, decisions, ready, decide, openDialog });
  useKeys(Object.fromEntries(Object.values(commands).map(({ key, run }) => [key, run])), {
    enabled: keysOn && !dialog,
    repeating: [commands.skip.key, commands.back.key],
  });
  useHeader(navigation, commands.whole, showsKeys);
  const show = useSteady(triage.show);
  // The list follows once the case is on screen.
  const listed = useDeferredValue(triage);

  const scroller = useRef(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [defect?.id]);

  const asked = { defect, onDismiss: () => openDialog(null) };
  function chooseFirm(firm) {
    remember(defect, firm);
    decide(assigning(firm));
  }

  const list = (
    <>
      <TriageList triage={listed} onOpen={show} />
      {HAS_KEYS && (
        <Row style={styles.keys}>
          <Checkbox label="Use single keys" checked={keysOn} onChange={setKeysOn} />
        </Row>
      )}
    </>
  );
  const bar = (open || triage.back) && (
    <TriageBar
      commands={commands}
      count={triage.count}
      why={commands.firm.run && (ready?.why ?? `No usual contractor for ${defect.category}`)}
      last={reportOf(lastItem, decisions.saving)}
      {...{ wide, showsKeys }}
    />
  );

  return (
    <Beside list={items.length > 0 && list}>
      <Screen wide={wide} scrollRef={scroller} footer={bar}>
        {open ? (
          <TriageCase
            item={open}
            position={group.length > 1 && `${group.indexOf(open) + 1} of ${group.length}`}
            comments={triage.comments}
            colleague={triage.heldBy.get(groupOf(defect))}
            onSkipUnit={triage.skipUnit}
            {...{ twins, columns, keysOn, showsKeys }}
          />
        ) : (
          <TriageEnd triage={triage} decided={decisions.made.length} />
        )}
      </Screen>
      <PhotosAhead coming={triage.coming} />
      {dialog === "firm" && <FirmDialog {...{ ...asked, firms, ready }} onChoose={chooseFirm} />}
      {dialog === "close" && (
        <CloseDialog {...asked} reasons={reasons} onChoose={(reason) => decide(closing(reason))} />
      )}
      {dialog === "duplicate" && (
        <DuplicateDialog
          {...asked}
          twins={twins}
          inHand={group.map((item) => item.defect)}
          onChoose={(original) => decide(repeating(original))}
        />
      )}
      {dialog === "ask" && <AskDialog {...asked} onChoose={(words) => decide(asking(words))} />}
    </Beside>
  );
}

export default inDevelopment(Triage);

const styles = StyleSheet.create({
  keys: { paddingHorizontal: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
