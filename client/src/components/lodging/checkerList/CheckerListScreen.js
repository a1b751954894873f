// A checker's list for one unit: choose it, check its preview, and lodge it whole.

import LodgeScreen from "../LodgeScreen";
import ListPreview from "./ListPreview";
import ListSource from "./ListSource";
import LodgedList from "./LodgedList";
import useCheckerList from "./useCheckerList";

function CheckerList({ unit, catalogue }) {
  const list = useCheckerList(unit);
  if (list.lodged) return <LodgedList unit={unit} defects={list.lodged} />;
  return list.rows ? (
    <ListPreview unit={unit} catalogue={catalogue} list={list} />
  ) : (
    <ListSource unit={unit} list={list} />
  );
}

export default function CheckerListScreen(props) {
  return <LodgeScreen {...props} Form={CheckerList} />;
}
