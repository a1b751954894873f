// A case exactly as its contractor receives it. Its owner and staff change that from here.

import { StyleSheet, View } from "react-native";
import { msg, t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import useDefect from "../../hooks/useDefect";
import useWide from "../../hooks/useWide";
import { spacing } from "../../services/styles/tokens";
import JobSummary from "../jobs/JobSummary";
import RefusalNotice from "../outbox/RefusalNotice";
import { Card, Notice, QueryState, Screen } from "../shared";
import PhotosCard from "./PhotosCard";
import UnitPeopleRow from "./UnitPeopleRow";
import useContractorView from "./useContractorView";
import useWordChoices from "./useWordChoices";
import WordsBar from "./WordsBar";
import WordsCard from "./WordsCard";

const PROMISES = {
  owner: msg(
    "Your name, email and phone number are not sent. Names and numbers in a note show as [hidden], and writing in a photo is covered. If anything personal is left, hide it here. Comments between staff and the contractor are not shown here, but words that you hide are hidden in those too.",
  ),
  staff:
    "The owner's name, email and phone number are not sent. Names and numbers in a note show as [hidden], and writing in a photo is covered.",
};

export default function ContractorViewScreen({ route }) {
  const { id } = route.params;
  const { role } = useUser();
  const { view, words } = useContractorView(id);
  const { defect } = useDefect(id);
  const choices = useWordChoices(defect);
  const beside = useWide() && Boolean(defect);

  return (
    <Screen
      wide={beside}
      onRefresh={() => Promise.all([view.refetch(), words.refetch()])}
      footer={defect && choices.count > 0 ? <WordsBar choices={choices} /> : null}
    >
      <RefusalNotice id={id} />
      <Notice icon="shield" title={t("This is all that the contractor gets")}>
        {t(PROMISES[role])}
      </Notice>
      <View style={[styles.parts, beside && styles.beside]}>
        <View style={beside && styles.half}>
          <QueryState query={view}>
            {({ job, notes }) => <JobSummary job={job} notes={notes} />}
          </QueryState>
        </View>
        {defect && (
          <View style={[styles.parts, beside && styles.half]}>
            <WordsCard defect={defect} query={words} choices={choices} />
            <PhotosCard defect={defect} />
            {defect.unitId && (
              <Card flush>
                <UnitPeopleRow unitId={defect.unitId} />
              </Card>
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  parts: { gap: spacing.lg },
  beside: { flexDirection: "row" },
  half: { flex: 1 },
});
