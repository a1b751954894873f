// Points to photos that were taken for a job which then left the list, or began a new round.

import { useNavigation } from "@react-navigation/native";
import { plural, t } from "handover-rules/language";
import { photosIn } from "../../services/offline/drafts";
import useUnfinished from "../outbox/useUnfinished";
import { Notice } from "../shared";
import { isToDo } from "./jobOrder";
import useOpenJobs from "./useOpenJobs";

const isFor = ({ about, subject }, job) =>
  about.route?.params?.id === job.id && isToDo(job) && (subject ?? job.round) === job.round;

function LeftPhotos({ drafts }) {
  const navigation = useNavigation();
  const { query, jobs } = useOpenJobs();
  if (!query.data) return null;
  const left = drafts.filter((draft) => !jobs.some((job) => isFor(draft, job)));
  const count = left.flatMap(({ value }) => photosIn(value)).length;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="image"
      action={{ title: t("See photos"), onPress: () => navigation.navigate("Unsent") }}
    >
      {plural(
        count,
        "You took {count} photo for {jobs} that moved on before you marked the work done.",
        "You took {count} photos for {jobs} that moved on before you marked the work done.",
        { jobs: plural(left.length, "{count} job", "{count} jobs") },
      )}
    </Notice>
  );
}

export default function LeftPhotosNotice() {
  const drafts = useUnfinished().filter(({ value }) => photosIn(value).length > 0);
  return drafts.length > 0 && <LeftPhotos drafts={drafts} />;
}
