// Chooses the case that a new one repeats: its likely twins first, then the rest of its unit.

import { STATUS_LABELS } from "handover-rules/defectTerms";
import { placeOf } from "handover-rules/unitRefs";
import { useState } from "react";
import { matching } from "../../utils/matching";
import { joinDetails } from "../../utils/words";
import { titleOf } from "../caseParts/jobWords";
import Photo from "../photos/Photo";
import useOriginals from "../queue/useOriginals";
import { Dialog, Loading, SearchField, Text } from "../shared";
import NumberedChoices from "./NumberedChoices";

const MOST_SHOWN = 9;

const nameOf = (other) => `Case ${other.caseNumber}: ${titleOf(other)}`;
const aboutOf = (other) =>
  joinDetails(other.room ?? placeOf(other), STATUS_LABELS[other.status], other.locationNote);

/** `inHand` are the group's cases in triage, which are all that there is with no signal. */
export default function DuplicateDialog({ defect, twins, inHand, onChoose, onDismiss }) {
  const [search, setSearch] = useState("");
  const { query, others: fetched } = useOriginals(defect);
  const standing = new Map(inHand.map((each) => [each.id, each]));
  // Later arrivals go at the end, so that no digit changes its meaning under a finger.
  const all = new Map([...twins, ...inHand, ...fetched].map((each) => [each.id, each]));
  const others = [...all.values()]
    .map((each) => standing.get(each.id) ?? each)
    .filter(({ id, closedHow }) => id !== defect.id && closedHow !== "duplicate");
  const found = matching(others, search, (other) => `${nameOf(other)} ${aboutOf(other)}`);

  const choices = found.slice(0, MOST_SHOWN).map((other) => ({
    title: nameOf(other),
    detail: joinDetails(twins.some(({ id }) => id === other.id) && "Likely twin", aboutOf(other)),
    right: <Photo photo={other.photos[0]} size={56} />,
    onPress: () => onChoose(other),
  }));

  function footnote() {
    if (query.isError) return "Only the cases on this device are listed until you are online.";
    if (found.length > MOST_SHOWN) return "Search to find the others.";
    return found.length === 0 ? "There is no other case here to choose." : null;
  }

  const title = `Which case does ${defect.caseNumber} repeat?`;
  return (
    <Dialog visible dismissOutside title={title} onDismiss={onDismiss}>
      <SearchField label="Search" value={search} onChangeText={setSearch} />
      <NumberedChoices choices={choices} />
      {query.isPending ? <Loading /> : null}
      {!query.isPending && footnote() ? (
        <Text variant="small" tone="muted">
          {footnote()}
        </Text>
      ) : null}
    </Dialog>
  );
}
