// One step of the lodging wizard, in its frame: progress, the question, and the way on or back.

import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { photosProblem } from "handover-rules/inputs";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { msg, t, term } from "handover-rules/language";
import { holdsWork } from "../../services/offline/drafts";
import { STEPS } from "./useLodgeWizard";
import usePreparingPhotos from "../photos/usePreparingPhotos";
import { locationNoteProblem } from "../../utils/catalogueChoices";
import PhotoPicker from "../photos/PhotoPicker";
import PinField from "../plans/PinField";
import { Button, Card, ErrorNotice, Notice, Row, Screen, Stack, Text, useConfirm } from "../shared";
import AlreadyOpenNotice from "./AlreadyOpenNotice";
import ChoiceStep from "./ChoiceStep";
import NoteFields from "./NoteFields";
import PrivacyLine from "./PrivacyLine";
import ReceivedField from "./ReceivedField";
import ReviewStep from "./ReviewStep";
import StepDots from "./StepDots";
import UnfinishedDefect from "./UnfinishedDefect";

const QUESTIONS = {
  room: msg("Which room?"),
  category: msg("Which part of it?"),
  item: msg("What is wrong?"),
  note: msg("Where exactly?"),
  photos: msg("Add photos"),
  review: msg("Check and submit"),
};

const FORWARD_TITLES = { note: msg("Next"), photos: msg("Review"), review: msg("Submit") };

/** What has been chosen before this step. "Something else" is both category and item. */
function trailOf({ step, room, category, item }, unitRef) {
  const chosen = step === "review" ? [] : [room, category, item].slice(0, STEPS.indexOf(step));
  return [unitRef, ...new Set(chosen.map(term))].join(" › ");
}

const stepBefore = ({ step, catalogueItemId }) =>
  step === "note" && !catalogueItemId ? "category" : STEPS[STEPS.indexOf(step) - 1];

export default function WizardStep({ wizard, unit, catalogue, defects, onSubmitted }) {
  const { draft, change, goTo } = wizard;
  const { step } = draft;
  const navigation = useNavigation();
  const [tried, setTried] = useState(false);
  const [confirm, confirmDialog] = useConfirm();
  const preparing = usePreparingPhotos();
  const submission = useMutation({ mutationFn: wizard.submit, onSuccess: onSubmitted });
  const problem =
    step === "photos" ? photosProblem(draft.photos.length, "before") : locationNoteProblem(draft);
  const error = tried ? problem : null;

  function forward() {
    setTried(true);
    if (problem) return;
    if (step === "review") submission.mutate();
    else goTo(STEPS[STEPS.indexOf(step) + 1]);
  }

  async function startAgain() {
    const question = {
      title: t("Start again?"),
      message: t("The note and photos of the unfinished defect will be lost."),
      confirmTitle: t("Discard it"),
      danger: true,
    };
    if (!holdsWork(draft) || (await confirm(question))) wizard.restart();
  }

  // These steps show no note or photos, which could then pass unseen into a different defect.
  if (wizard.resumed && holdsWork(draft) && ["room", "category", "item"].includes(step)) {
    return (
      <UnfinishedDefect draft={draft} onContinue={() => goTo(step)} onStartAgain={startAgain}>
        {confirmDialog}
      </UnfinishedDefect>
    );
  }

  const pinField = <PinField unit={unit} form={draft} onChange={change} />;
  const footer = step !== "room" && (
    <>
      <ErrorNotice error={submission.error} />
      <Row wrap>
        <Button
          variant="grey"
          icon="chevron-left"
          title={t("Previous")}
          onPress={() => goTo(stepBefore(draft))}
        />
        {FORWARD_TITLES[step] && (
          <Button
            title={t(FORWARD_TITLES[step])}
            loading={submission.isPending || preparing}
            onPress={forward}
            style={styles.forward}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen footer={footer}>
      <StepDots count={STEPS.length} index={STEPS.indexOf(step)} />
      {wizard.resumed && step !== "room" && (
        <Notice action={{ title: t("Start again"), disabled: preparing, onPress: startAgain }}>
          {t("This is the defect that you had not finished.")}
        </Notice>
      )}
      <Stack gap="xs">
        <Text variant="small" tone="muted">
          {trailOf(draft, unit.unitRef)}
        </Text>
        <Text variant="title" aria-live="polite">
          {step === "note" && !draft.catalogueItemId ? t(QUESTIONS.item) : t(QUESTIONS[step])}
        </Text>
      </Stack>
      {step === "room" && (
        <Button
          compact
          variant="text"
          icon="file-text"
          title={t("Lodge a checker’s list instead")}
          onPress={() => navigation.replace("CheckerList", { unitId: unit.unitId })}
          style={styles.aside}
        />
      )}
      {!FORWARD_TITLES[step] && (
        <ChoiceStep draft={draft} catalogue={catalogue} defects={defects} onChoose={change} />
      )}
      {step === "note" && (
        <>
          <AlreadyOpenNotice choice={draft} defects={defects} />
          {/* The plan comes first, unless the note is needed to say what is wrong. */}
          {draft.catalogueItemId ? pinField : null}
          <Card>
            <NoteFields form={draft} error={error} onChange={change} />
          </Card>
          {draft.catalogueItemId ? null : pinField}
        </>
      )}
      {step === "photos" && (
        <Card>
          <PhotoPicker
            label={t("A close-up, and a wider view")}
            {...wizard.photoField}
            error={error}
          />
        </Card>
      )}
      {step === "review" && (
        <>
          <ReviewStep unit={unit} draft={draft} noteError={error} onChange={change} onGoTo={goTo} />
          <ReceivedField
            unit={unit}
            value={draft.receivedOn}
            onChange={(receivedOn) => change({ receivedOn })}
          />
        </>
      )}
      {FORWARD_TITLES[step] && <PrivacyLine />}
      {confirmDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ forward: { flexGrow: 1 }, aside: { alignSelf: "flex-start" } });
