// One repair to judge, before beside after. Once judged it says so in place of its buttons.

import { CLOSED_HOW_LABELS } from "handover-rules/defectTerms";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { msg, t } from "handover-rules/language";
import ItemInEnglish from "../caseParts/ItemInEnglish";
import useRepairPhotos from "./useRepairPhotos";
import { spacing, tones, TOUCH } from "../../services/styles/tokens";
import { isToConfirm } from "./defectViews";
import { joinDetails } from "../../utils/words";
import { areaOf, isNamedByNote, titleLinesOf, titleOf } from "../caseParts/jobWords";
import PendingBadge from "../outbox/PendingBadge";
import RefusalNotice from "../outbox/RefusalNotice";
import BeforeAfter from "../photos/BeforeAfter";
import { Card, Checkbox, Icon, Row, Text, Touchable } from "../shared";
import { caseNameOf } from "../caseParts/caseWords";
import JudgeButtons from "./JudgeButtons";

const VERDICTS = { ...CLOSED_HOW_LABELS, confirmed: msg("Confirmed") };

function Verdict({ defect }) {
  const closed = defect.status === "closed";
  const tone = closed ? "success" : "danger";
  return (
    <Row wrap aria-live="polite" style={styles.verdict}>
      <Icon name={closed ? "check-circle" : "rotate-ccw"} color={tones[tone].text} />
      <Text variant="strong" tone={tone}>
        {closed ? t(VERDICTS[defect.closedHow]) : t("Sent back")}
      </Text>
      <PendingBadge row={defect} />
    </Row>
  );
}

function RepairCard({ defect, selected, onSelect, onOpen, onReject, onConfirm }) {
  const photos = useRepairPhotos(defect);
  const name = caseNameOf(defect);
  const waiting = isToConfirm(defect);
  const round = photos.after[0]?.round;
  const about = [name, areaOf(defect), round > 1 && t("Round {round}", { round })];

  return (
    <Card>
      <Row top>
        <Touchable onPress={() => onOpen(defect.id)} style={styles.words}>
          <Text variant="strong" preview={titleLinesOf(defect)}>
            {titleOf(defect)}
          </Text>
          <ItemInEnglish defect={defect} />
          <Text variant="caption" tone="muted">
            {joinDetails(...about)}
          </Text>
          {defect.locationNote && !isNamedByNote(defect) ? (
            <Text variant="small" tone="muted" preview={2}>
              {defect.locationNote}
            </Text>
          ) : null}
        </Touchable>
        <Checkbox
          hideLabel
          label={t("Select {name}", { name })}
          checked={waiting && selected}
          disabled={!waiting}
          onChange={(checked) => onSelect(defect.id, checked)}
        />
      </Row>
      <BeforeAfter {...photos} />
      <RefusalNotice id={defect.id} />
      {waiting ? (
        <JudgeButtons
          about={name}
          onReject={() => onReject(defect.id)}
          onConfirm={() => onConfirm([defect])}
        />
      ) : (
        <Verdict defect={defect} />
      )}
    </Card>
  );
}

export default memo(RepairCard);

const styles = StyleSheet.create({
  words: { flex: 1, gap: spacing.xs, minHeight: TOUCH },
  // As tall as the buttons that it replaces, so that the next card stays put.
  verdict: { minHeight: 48, alignContent: "center" },
});
