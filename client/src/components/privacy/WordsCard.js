// Every text that a case's contractor gets, with the ways to change what they read of it.

import { useState } from "react";
import { msg, t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import useOutbox from "../../hooks/useOutbox";
import PendingBadge from "../outbox/PendingBadge";
import { Button, Card, Fact, QueryState, Row, Stack, Text, useToast } from "../shared";
import RewordModal, { rewordingOf } from "./RewordModal";
import TappableText from "./TappableText";
import { labelled } from "./textLabels";

const HINTS = {
  owner: msg("Tap a word to hide it everywhere in this case. Only staff can show it again."),
  staff:
    "Tap a word to hide it everywhere in this case, or a dark one to uncover it. The unit's own people stay hidden.",
};

function RewordButtons({ defect, text, onReword }) {
  const { move } = useOutbox();
  const toast = useToast();
  const name = text.label.toLowerCase();
  const { action, fields } = rewordingOf(text);
  const undo = () =>
    move(defect, action, { ...fields, note: "" }).catch((error) =>
      toast(error.message, { tone: "danger" }),
    );
  return (
    <Row wrap>
      {text.reworded && (
        <Button
          compact
          variant="text"
          title="Undo"
          label={`Undo rewording of ${name}`}
          onPress={undo}
        />
      )}
      <Button
        compact
        variant="text"
        icon="edit-2"
        title="Reword"
        label={`Reword ${name}`}
        onPress={onReword}
      />
    </Row>
  );
}

export default function WordsCard({ defect, query, choices }) {
  const { role } = useUser();
  const [rewording, setRewording] = useState(null);
  const mayReword = (text) => role === "staff" && text.kind !== "place";

  return (
    <Card title={t("Hide more words")} action={<PendingBadge row={defect} />}>
      <Text variant="small" tone="muted">
        {t(HINTS[role])}
      </Text>
      <QueryState query={query}>
        {(texts) =>
          labelled(texts)
            .filter((text) => text.parts.length > 0 || mayReword(text))
            .map((text) => (
              <Stack key={text.id} gap="xs">
                <Row between wrap>
                  <Text variant="label">
                    {text.reworded
                      ? t("{text}, reworded by staff", { text: text.label })
                      : text.label}
                  </Text>
                  {mayReword(text) && (
                    <RewordButtons
                      defect={defect}
                      text={text}
                      onReword={() => setRewording(text)}
                    />
                  )}
                </Row>
                <TappableText parts={text.parts} choices={choices} />
                {text.reworded && text.original ? (
                  <Fact label={t("As written")}>{text.original}</Fact>
                ) : null}
              </Stack>
            ))
        }
      </QueryState>
      {rewording && (
        <RewordModal defect={defect} text={rewording} onClose={() => setRewording(null)} />
      )}
    </Card>
  );
}
