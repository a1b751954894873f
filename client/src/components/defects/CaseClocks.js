// The developer's one month on a case, and any notice that its owner has given.

import { formatCents, noticeEndsOn } from "handover-rules/clocks";
import { formatDay } from "handover-rules/dates";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import useToday from "../../hooks/useToday";
import { tones } from "../../services/styles/tokens";
import { ABOUT_THE_CLOCKS, monthStanding, noticeStanding } from "../caseParts/clockWords";
import { Icon, IconButton, Notice, Row, Stack, Text } from "../shared";

function OwnersNotice({ defect, today }) {
  const { noticeOn, noticeCents, closedAt } = defect;
  const { text, tone } = noticeStanding(defect, today);
  return (
    <Notice icon="file-text" title={text} tone={tone === "danger" || closedAt ? tone : "warning"}>
      {t("Dated {noticeOn}, with an estimate of {amount}. Its last day is {noticeEndsOn}.", {
        noticeOn: formatDay(noticeOn),
        amount: formatCents(noticeCents),
        noticeEndsOn: formatDay(noticeEndsOn(noticeOn)),
      })}
    </Notice>
  );
}

export default function CaseClocks({ defect }) {
  const today = useToday(defect.timezone);
  const [explained, setExplained] = useState(false);
  // A defect that is unsent, or was saved by the first release, has no dates yet.
  if (!defect.rectifyBy) return null;

  const { text, tone } = monthStanding(defect, today);
  return (
    <>
      <Row gap="xs">
        <Stack gap="xs" style={styles.words}>
          <Row gap="xs">
            <Icon name="calendar" size={14} color={tones[tone].text} />
            <Text variant="label" tone={tone} style={styles.words}>
              {text}
            </Text>
          </Row>
          <Text variant="small" tone="muted">
            {t("Received {receivedOn}, to rectify by {rectifyBy}", {
              receivedOn: formatDay(defect.receivedOn),
              rectifyBy: formatDay(defect.rectifyBy),
            })}
          </Text>
        </Stack>
        <IconButton
          repeats
          icon="info"
          label={t("About the one month")}
          onPress={() => setExplained(!explained)}
        />
      </Row>
      {explained && <Notice tone="neutral">{t(ABOUT_THE_CLOCKS)}</Notice>}
      {defect.noticeOn ? <OwnersNotice defect={defect} today={today} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
