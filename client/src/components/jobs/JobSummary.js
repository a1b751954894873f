// A job exactly as its contractor reads it. Owners and staff are shown the same, as a preview.

import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import { commentsOf, defectPhotosOf, photosOf } from "../caseParts/jobHistory";
import QuestionNotices from "../conversation/QuestionNotices";
import BeforeAfter from "../photos/BeforeAfter";
import PinCard from "../plans/PinCard";
import { Card, Stack, Text } from "../shared";
import DefectPhotos from "../caseParts/DefectPhotos";
import EarlierAttempts from "./EarlierAttempts";
import JobConversationCard from "./JobConversationCard";
import JobFactsCard from "./JobFactsCard";
import { HeldUpNotice, RemarkNotices, ReturnNotice } from "./JobNotices";

/**
 * @param {boolean} [props.showPlace] false where the screen's title already names the unit
 * @param {React.ReactNode} [props.children] shown under the defect's photos, in the same card
 */
export default function JobSummary({ job, notes, showPlace = true, onPhotosLayout, children }) {
  const before = defectPhotosOf(job);
  const after = photosOf(job, "after");
  const comments = commentsOf(notes);
  const isHolder = useUser().role === "contractor";
  return (
    <Stack gap="md">
      {isHolder && <QuestionNotices defect={job} comments={comments} />}
      <ReturnNotice job={job} notes={notes} />
      <HeldUpNotice job={job} />
      <JobFactsCard job={job} showPlace={showPlace} />
      <Card onLayout={onPhotosLayout}>
        {after.length > 0 ? (
          <BeforeAfter before={before} after={after} />
        ) : (
          <Stack gap="sm">
            <Text variant="label">
              {before[0]?.round > 1 ? t("Photos sent back with it") : t("Before")}
            </Text>
            <DefectPhotos photos={before} />
          </Stack>
        )}
        {children}
      </Card>
      <PinCard defect={job} />
      <RemarkNotices job={job} notes={notes} />
      <JobConversationCard job={job} comments={comments} />
      <EarlierAttempts job={job} notes={notes} />
    </Stack>
  );
}
