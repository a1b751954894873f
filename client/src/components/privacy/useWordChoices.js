// The words that someone has tapped to hide or uncover, until they are sent.

import { useState } from "react";
import useOutbox from "../../hooks/useOutbox";

const ACTIONS = { shown: "hideWords", hidden: "uncoverWords" };

// A choice holds for the whole case, so the same word is marked wherever it stands.
const isSame = (one, other) =>
  one.state === other.state && one.text.toLowerCase() === other.text.toLowerCase();

export default function useWordChoices(defect) {
  const { move } = useOutbox();
  const [chosen, setChosen] = useState([]);
  const isChosen = (part) => chosen.some((each) => isSame(each, part));

  return {
    count: chosen.length,
    hiding: chosen[0]?.state === "shown",
    isChosen,
    clear: () => setChosen([]),

    /** Hiding and uncovering are never mixed, so one button says all that will happen. */
    toggle(part) {
      const others = chosen.filter((each) => each.state === part.state && !isSame(each, part));
      setChosen(isChosen(part) ? others : [...others, part]);
    },

    async send() {
      await move(defect, ACTIONS[chosen[0].state], { words: chosen.map(({ text }) => text) });
      setChosen([]);
    },
  };
}
