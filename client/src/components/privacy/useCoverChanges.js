// The covers that someone is adding to a photo or taking off it, until they are saved.

import { boxAround, cornersOf } from "handover-rules/covers";
import { LIMITS } from "handover-rules/limits";
import { useState } from "react";
import { boxAt, isInside } from "../photos/photoPoints";

/** In fractions of the photo: the side of the cover that a tap adds, and the thinnest cover. */
const [TAPPED_SIDE, THINNEST] = [0.2, 0.01];

export default function useCoverChanges({ covers = [] }, { mayUncover }) {
  const [boxes, setBoxes] = useState([]);
  const [removedIds, setRemovedIds] = useState([]);
  const coverIds = covers.map(({ id }) => id).filter((id) => removedIds.includes(id));
  const room = LIMITS.coversPerPhoto - covers.length + coverIds.length - boxes.length;

  const add = (box) => room > 0 && setBoxes([...boxes, box]);
  const takeBack = (box) => setBoxes(boxes.filter((each) => each !== box));

  function toggle({ id }) {
    if (!coverIds.includes(id)) setRemovedIds([...coverIds, id]);
    else if (room > 0) setRemovedIds(coverIds.filter((each) => each !== id));
  }

  function drag(from, to) {
    const box = boxAround([from, to]);
    if (Math.min(box.width, box.height) >= THINNEST) add(box);
  }

  function tap(point) {
    const box = boxes.findLast((each) => isInside(point, cornersOf(each)));
    const cover = covers.findLast(({ corners }) => isInside(point, corners));
    if (box) takeBack(box);
    else if (!cover) add(boxAt(point, TAPPED_SIDE));
    else if (mayUncover) toggle(cover);
  }

  return {
    covers,
    boxes,
    coverIds,
    isFull: room <= 0,
    isChanged: boxes.length + coverIds.length > 0,
    add,
    takeBack,
    toggle,
    drag,
    tap,
  };
}
