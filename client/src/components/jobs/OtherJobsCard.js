// What else is to do in the same unit, so that nothing is left behind.

import { plural } from "handover-rules/language";
import { View } from "react-native";
import { defectPhotosOf } from "../caseParts/jobHistory";
import Photo from "../photos/Photo";
import { Card, ListRow } from "../shared";
import { areaOf, titleOf } from "../caseParts/jobWords";

const MOST_SHOWN = 5;

export default function OtherJobsCard({ jobs, onOpen }) {
  if (jobs.length === 0) return null;
  return (
    <Card flush title={plural(jobs.length, "{count} more job here", "{count} more jobs here")}>
      {jobs.slice(0, MOST_SHOWN).map((job) => (
        <ListRow
          key={job.id}
          left={
            <View aria-hidden>
              <Photo photo={defectPhotosOf(job)[0]} size={48} />
            </View>
          }
          title={titleOf(job)}
          detail={areaOf(job)}
          onPress={() => onOpen(job)}
        />
      ))}
    </Card>
  );
}
