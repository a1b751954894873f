// A case exactly as its contractor receives it. Staff can change that from here.

import { StyleSheet, View } from "react-native";
import { useUser } from "../../context/SessionContext";
import useContractorView from "./useContractorView";
import useDefect from "../../hooks/useDefect";
import useWide from "../../hooks/useWide";
import { spacing } from "../../services/styles/tokens";
import JobSummary from "../jobs/JobSummary";
import RefusalNotice from "../outbox/RefusalNotice";
import { Notice, QueryState, Screen } from "../shared";
import RedactionCard from "./RedactionCard";

const PROMISES = {
  owner:
    "Your name, email and phone number are not sent, and show as [hidden] in a note. If a photo shows something personal, ask your managing agent to withhold it.",
  staff:
    "The owner's name, email and phone number are not sent, and show as [hidden] in a note. Photos go as they were taken, unless you withhold them.",
};

export default function ContractorViewScreen({ route }) {
  const { id } = route.params;
  const { role } = useUser();
  const view = useContractorView(id);
  const { defect } = useDefect(id);
  const editable = role === "staff" && defect;
  const beside = useWide() && Boolean(editable);

  return (
    <Screen wide={beside} onRefresh={view.refetch}>
      <RefusalNotice id={id} />
      <Notice icon="shield" title="This is all that the contractor gets">
        {PROMISES[role]}
      </Notice>
      <View style={[styles.parts, beside && styles.beside]}>
        <View style={beside && styles.preview}>
          <QueryState query={view}>
            {({ job, notes }) => <JobSummary job={job} notes={notes} />}
          </QueryState>
        </View>
        {editable && (
          <View style={beside && styles.controls}>
            <RedactionCard defect={defect} shownNote={view.data?.job.locationNote ?? ""} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  parts: { gap: spacing.lg },
  beside: { flexDirection: "row" },
  preview: { flex: 3 },
  controls: { flex: 2 },
});
