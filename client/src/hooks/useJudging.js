// Confirms repairs, and tracks the one whose rejection is being written.

import { useNavigation, useRoute } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { useCallback } from "react";
import { useToast } from "../components/shared";
import useOutbox from "./useOutbox";

export default function useJudging() {
  const navigation = useNavigation();
  const { move } = useOutbox();
  const toast = useToast();

  const confirmAll = useCallback(
    async (defects) => {
      try {
        for (const defect of defects) await move(defect, "confirm");
        toast(`${countOf(defects.length, "repair")} confirmed`);
      } catch (error) {
        toast(error.message, { tone: "danger" });
      }
    },
    [move, toast],
  );

  // It is in the route, so the form comes back if Android closes the app behind the camera.
  const rejectingId = useRoute().params?.rejecting;
  const setRejecting = useCallback((id) => navigation.setParams({ rejecting: id }), [navigation]);
  return { confirmAll, rejectingId, setRejecting };
}
