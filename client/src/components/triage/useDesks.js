// Who else is triaging which units, and telling them which this user is at.

import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { MOST_HELD } from "handover-rules/triage";
import { useEffect, useRef } from "react";
import useIsOnline from "../../hooks/useIsOnline";
import useWhileInView from "../../hooks/useWhileInView";
import { api } from "../../services/api/http";

/** Well within the time after which the server takes a desk to have been left. */
const RENEW_MS = 60_000;
const NOBODY = new Map();

const byGroup = (desks) =>
  new Map(desks.flatMap(({ name, places }) => places.map((place) => [place, name])));

export function useOthersDesks(developmentId) {
  const { data, isError, isFetchedAfterMount } = useQuery({
    queryKey: ["triageDesks", developmentId],
    queryFn: async () => (await api.get("/triage/desks", { params: { developmentId } })).desks,
    select: byGroup,
    meta: { follows: ["triageDesk"], persist: false },
    ...useWhileInView(),
  });
  return { heldBy: (!isError && data) || NOBODY, heard: isFetchedAfterMount };
}

/** It only keeps colleagues out of each other's way, so a failure to say it is let pass. */
export function useOwnDesk(developmentId, groups, openId) {
  const online = useIsOnline();
  const focused = useIsFocused();
  const places = [...new Set(groups)].slice(0, MOST_HELD).sort().join();
  const said = useRef({ places: "", at: 0, sent: Promise.resolve() });

  useEffect(() => {
    const now = focused ? places : "";
    const isDue = now !== said.current.places || (now && Date.now() > said.current.at + RENEW_MS);
    if (online && isDue) say(said.current, developmentId, now);
  }, [developmentId, places, focused, online, openId]);

  useEffect(() => {
    const last = said.current;
    return () => void (last.places && say(last, developmentId, ""));
  }, [developmentId]);
}

/** One request at a time, so that an earlier one cannot land last. */
function say(last, developmentId, places) {
  const body = { developmentId, places: places ? places.split(",") : [] };
  const send = () => last.places === places && api.put("/triage/desk", body).catch(() => {});
  Object.assign(last, { places, at: Date.now(), sent: last.sent.then(send) });
}
