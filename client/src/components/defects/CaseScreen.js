// One case from lodgement to closure, for its owner and for staff.

import { useNavigation, useRoute } from "@react-navigation/native";
import { t } from "handover-rules/language";
import { mayAct } from "handover-rules/statusFlow";
import { useLayoutEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useUser } from "../../context/SessionContext";
import useDefect from "../../hooks/useDefect";
import useJudging from "./useJudging";
import useWide from "../../hooks/useWide";
import { widths } from "../../services/styles/tokens";
import QuestionNotices from "../conversation/QuestionNotices";
import useWriteInHeader from "../conversation/useWriteInHeader";
import WriteModal from "../conversation/WriteModal";
import RefusalNotice from "../outbox/RefusalNotice";
import PinCard from "../plans/PinCard";
import { fromPart, Loading, Notice, QueryState, Row, Screen, Stack } from "../shared";
import AgreedVisitActions from "../visits/AgreedVisitActions";
import OwnersVisit from "../visits/OwnersVisit";
import CaseMenuCard from "./CaseMenuCard";
import CaseSummaryCard from "./CaseSummaryCard";
import { caseNameOf } from "../caseParts/caseWords";
import ClosureCard from "./ClosureCard";
import DisputeModal from "./DisputeModal";
import JudgeButtons from "./JudgeButtons";
import NextMoveCard from "./NextMoveCard";
import RejectModal from "./RejectModal";
import RoundCard from "./RoundCard";
import TimelineCard from "./TimelineCard";
import WithdrawModal from "./WithdrawModal";

const AboutTheUnit = fromPart("staff", "AboutTheUnit");
const StaffsVisit = fromPart("staff", "StaffsVisit");
const StaffActions = fromPart("staff", "StaffActions");

/** Newest first. A case opened from its list row may lack the photos of some. */
const earlierRoundsOf = ({ round, photos }) =>
  [...new Set(photos.map((photo) => photo.round))]
    .filter((each) => each < round)
    .sort((a, b) => b - a);

function StaleNotice({ defect, query: { error, refetch } }) {
  if (!error || (error.offline && !defect.partial)) return null;
  return (
    <Notice
      icon={error.offline ? "wifi-off" : "alert-triangle"}
      tone={error.offline ? "neutral" : "warning"}
      action={{ title: t("Retry"), onPress: refetch }}
    >
      {error.offline
        ? t("The timeline and any other photos load when you are online.")
        : error.message}
    </Notice>
  );
}

function Case({ defect, query, narrow, onWithdraw }) {
  const { role } = useUser();
  const wide = useWide() && !narrow;
  const { confirmAll, rejectingId, setRejecting } = useJudging();
  const mayJudge = mayAct("confirm", role, defect);
  const navigation = useNavigation();
  // It is in the route, so the form comes back if Android closes the app behind the camera.
  const disputing = useRoute().params.disputing && mayAct("dispute", role, defect);
  const onDispute = () => navigation.setParams({ disputing: "true" });

  const summary = (
    <>
      <CaseSummaryCard defect={defect} />
      <ClosureCard defect={defect} role={role} onDispute={onDispute} />
    </>
  );
  const photos = <RoundCard defect={defect} round={defect.round} />;
  const nextMove = (
    <NextMoveCard defect={defect} role={role}>
      {role === "staff" && !defect.unsent && <StaffActions defect={defect} />}
      {role === "owner" && <AgreedVisitActions defect={defect} />}
    </NextMoveCard>
  );
  const Visit = role === "staff" ? StaffsVisit : OwnersVisit;
  const visit = !defect.unsent && <Visit defect={defect} />;
  const unit = role === "staff" && !defect.unsent && <AboutTheUnit defect={defect} />;
  const earlier = earlierRoundsOf(defect).map((round) => (
    <RoundCard key={round} defect={defect} round={round} />
  ));
  const timeline = (
    <>
      <StaleNotice defect={defect} query={query} />
      {defect.partial && query.isFetching && <Loading />}
      <TimelineCard defect={defect} role={role} />
    </>
  );
  const menu = (
    <CaseMenuCard defect={defect} role={role} onWithdraw={onWithdraw} onDispute={onDispute} />
  );
  const judging = mayJudge && (
    <JudgeButtons
      onReject={() => setRejecting(defect.id)}
      onConfirm={() => confirmAll([defect])}
      style={wide && styles.deskButtons}
    />
  );

  return (
    <Screen wide={wide} footer={judging} onRefresh={defect.unsent ? undefined : query.refetch}>
      <RefusalNotice id={defect.id} />
      <QuestionNotices defect={defect} comments={defect.comments} />
      {wide ? (
        <Row top gap="lg">
          <Stack gap="lg" style={styles.main}>
            {summary}
            {photos}
            <PinCard defect={defect} />
            {earlier}
            {unit}
            {menu}
          </Stack>
          <Stack gap="lg" style={styles.side}>
            {nextMove}
            {visit}
            {timeline}
          </Stack>
        </Row>
      ) : (
        <>
          {summary}
          {mayJudge && photos}
          {nextMove}
          {visit}
          {!mayJudge && photos}
          <PinCard defect={defect} />
          {menu}
          {timeline}
          {unit}
          {earlier}
        </>
      )}
      {mayJudge && rejectingId ? (
        <RejectModal defect={defect} onClose={() => setRejecting(undefined)} />
      ) : null}
      {disputing ? (
        <DisputeModal
          defect={defect}
          onClose={() => navigation.setParams({ disputing: undefined })}
        />
      ) : null}
      <WriteModal defect={defect} comments={defect.comments} />
    </Screen>
  );
}

/** It is `narrow` when a list beside it leaves no room for two columns. */
export default function CaseScreen({ route, navigation, narrow }) {
  const { defect, ...query } = useDefect(route.params.id);
  const [withdrawing, setWithdrawing] = useState(false);
  const title = defect ? caseNameOf(defect) : t("Case");
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useWriteInHeader(defect);

  if (!defect) {
    return (
      <Screen>
        <QueryState query={query}>{() => <Loading />}</QueryState>
      </Screen>
    );
  }
  return (
    <>
      <Case
        key={defect.id}
        defect={defect}
        query={query}
        narrow={narrow}
        onWithdraw={() => setWithdrawing(true)}
      />
      {withdrawing && (
        <WithdrawModal
          defect={defect}
          onDismiss={() => setWithdrawing(false)}
          onWithdrawn={() => navigation.goBack()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  main: { flex: 3 },
  side: { flex: 2 },
  deskButtons: { alignSelf: "flex-end", width: widths.form },
});
