// Confirms repairs, and tracks the one whose rejection is being written.

import { useNavigation, useRoute } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useCallback } from "react";
import { plural } from "handover-rules/language";
import { useToast } from "../shared";
import useAnnouncement from "../outbox/useAnnouncement";
import useOutbox from "../../hooks/useOutbox";

export default function useJudging() {
  const navigation = useNavigation();
  const { moveAll } = useOutbox();
  const toast = useToast();
  const announce = useAnnouncement();

  const { mutate: confirmAll, isPending: confirming } = useMutation({
    async mutationFn(defects) {
      // Several are confirmed only after a question. One takes a single tap, so it can be undone.
      const entries = await moveAll(defects, "confirm", {}, { undoable: defects.length === 1 });
      announce(
        entries,
        plural(defects.length, "{count} repair confirmed", "{count} repairs confirmed"),
      );
    },
    onError: (error) => toast(error.message, { tone: "danger" }),
  });

  // It is in the route, so the form comes back if Android closes the app behind the camera.
  const rejectingId = useRoute().params?.rejecting;
  const setRejecting = useCallback((id) => navigation.setParams({ rejecting: id }), [navigation]);
  return { confirmAll, confirming, rejectingId, setRejecting };
}
