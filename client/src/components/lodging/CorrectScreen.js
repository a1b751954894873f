// Corrects a defect's room, item, note and photos: for its owner while it is pending or lodged,
// and for staff at any time.

import { msg, t } from "handover-rules/language";
import { mayAct } from "handover-rules/statusFlow";
import { placeOf } from "handover-rules/unitRefs";
import { caseNameOf } from "../caseParts/caseWords";
import { useUser } from "../../context/SessionContext";
import useDefect from "../../hooks/useDefect";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import { joinDetails, WAITING_TO_SEND } from "../../utils/words";
import caseDraft from "../caseParts/caseDraft";
import DraftCard from "../outbox/DraftCard";
import { Button, EmptyState, Notice, QueryState, Row, Screen, Text, useToast } from "../shared";
import { correctedPhotos, correctionOf, formOf, photoChanges } from "./corrections";
import DefectForm, { defectProblems } from "./DefectForm";
import useBlocks from "./useBlocks";

const draftOf = (defect) => ({
  ...caseDraft("correct", defect, msg("Correction"), "Correct"),
  holdsWork: () => true,
});

function Correction({ defect, navigation }) {
  const { move } = useOutbox();
  const toast = useToast();
  const blocks = useBlocks(defect.isCommon ? defect.developmentId : null);
  const form = useForm({
    draft: draftOf(defect),
    initial: formOf(defect),
    check(values) {
      // A place that was lodged before places were checked need not be mended with the rest.
      const { request } = correctionOf(defect, values);
      const moves = "block" in request || "level" in request;
      const problems = defectProblems(
        { ...values, photos: correctedPhotos(defect, values) },
        moves ? blocks : undefined,
      );
      // One from a checker's list may have come without a photo.
      return "photos" in request || defect.unsent ? problems : { ...problems, photos: null };
    },
    async save(values) {
      const { request, shown } = correctionOf(defect, values);
      // Saving a refused lodge offers it to the server again, even unchanged.
      if (Object.keys(request).length === 0 && !defect.unsent) return;
      const sent = await move(defect, "correct", request, { shown, wait: !defect.unsent });
      toast(sent ? t("Correction saved") : t(WAITING_TO_SEND));
    },
    onSaved: () => navigation.isFocused() && navigation.goBack(),
  });

  const photoField = {
    ...form.photos("photos"),
    photos: correctedPhotos(defect, form.values),
    onChange: (update) =>
      form.edit((latest) => photoChanges(defect, update(correctedPhotos(defect, latest)))),
  };

  return (
    <DefectForm form={form} photoField={photoField} submitTitle={t("Save correction")}>
      <Row between wrap>
        <Text variant="heading">
          {joinDetails(defect.caseNumber && caseNameOf(defect), placeOf(defect))}
        </Text>
        {!form.restored && (
          <Button
            compact
            variant="text"
            title={t("Undo edits")}
            disabled={!form.edited}
            onPress={form.startAgain}
          />
        )}
      </Row>
      {defect.unsent && defect.refused ? <Notice tone="danger">{defect.refused}</Notice> : null}
    </DefectForm>
  );
}

export default function CorrectScreen({ route, navigation }) {
  const { role } = useUser();
  const { defect, ...query } = useDefect(route.params.id);
  if (!defect) return <QueryState query={query}>{() => null}</QueryState>;
  if (!mayAct("correct", role, defect)) {
    return (
      <Screen>
        <EmptyState
          icon="lock"
          title={t("This case can no longer be corrected here")}
          hint={t("It has moved on since it was lodged. Your managing agent can still correct it.")}
        />
        <DraftCard name={draftOf(defect).name} />
      </Screen>
    );
  }
  return <Correction defect={defect} navigation={navigation} />;
}
