// Single-key shortcuts for the screen in view. None fires while typing, or behind a dialog.

import { useIsFocused } from "@react-navigation/native";
import { useHotkeys } from "react-hotkeys-hook";

export const HAS_KEYS = true;

const isDialogOpen = () => Boolean(document.querySelector("[aria-modal=true]"));

/**
 * @param {object} actions a function for each key, or nothing while that key does not apply
 * @param {string[]} [options.repeating] the only keys that go on firing while they are held down
 * @param {boolean} [options.inDialog] these keys are the open dialog's own
 */
export default function useKeys(actions, { enabled = true, repeating = [], inDialog } = {}) {
  const focused = useIsFocused();
  const keyOf = (event) => event.key.toLowerCase();
  useHotkeys(Object.keys(actions), (event) => actions[keyOf(event)](), {
    enabled: enabled && focused,
    useKey: true,
    preventDefault: true,
    enableOnFormTags: ["radio"],
    ignoreEventWhen: (event) =>
      !actions[keyOf(event)] ||
      (event.repeat && !repeating.includes(keyOf(event))) ||
      (!inDialog && isDialogOpen()),
  });
}
