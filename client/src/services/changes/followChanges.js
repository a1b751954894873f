// Keeps the cached reads true: of what the feed reports, it refetches what is on screen and marks
// the rest as out of date. A query says what it shows in its `meta`:
//
//   follows         the kinds of change that can alter it. Without this, every kind can
//   defectId        the one case that it shows
//   patchedInFull   changed cases are written into it, so it is read again only after a bulk change

import { notifyManager } from "@tanstack/react-query";
import { todayIn } from "handover-rules/dates";
import { hasData } from "../offline/cachedLists";
import { onReplyKept } from "../offline/cachedReplies";
import { follows, isBehind } from "../offline/queryClient";
import pushChannel from "../push/pushChannel";
import reloadUser from "../access/reloadUser";
import { getSession } from "../session/sessionStore";
import CasePatcher, { isPatched } from "./CasePatcher";
import Pacer from "./Pacer";

/** These can alter any read, and the user's memberships too. */
const SWEEPING = ["all", "access", "development"];

/** What is overdue changes at midnight with no write. That is told as the kind "day". */
const daysNow = () =>
  getSession()
    .user?.memberships.map(({ timezone }) => todayIn(timezone))
    .join();

function isAltered(query, { kinds, ids, unpatchedIds }) {
  return kinds.some((kind) => {
    if (SWEEPING.includes(kind)) return query.meta?.follows?.length !== 0;
    if (kind !== "defect") return follows(query, kind);
    const shows = (id) => (query.meta?.defectId ?? id) === id;
    return follows(query, kind) && (isPatched(query) ? unpatchedIds : ids).some(shows);
  });
}

/** An earlier refetch of what is on screen failed, or was cancelled by the outbox. */
const isOwedRefetch = (query) =>
  query.isActive() && hasData(query) && query.state.fetchStatus === "idle" && isBehind(query);

/** @returns the function that stops following */
export default function followChanges(queryClient, role) {
  const cache = queryClient.getQueryCache();
  const patcher = new CasePatcher(queryClient, role);
  const pacers = new Map();
  const aboutUser = [...SWEEPING, "account", ...(role === "owner" ? ["unit"] : [])];
  let userIsBehind = false;
  let days = daysNow();

  async function readAgain(query) {
    const only = { predicate: (each) => each === query };
    // A read under way may have begun before the change. Cancelling it could starve a slow link.
    if (query.state.fetchStatus === "fetching") await query.fetch().catch(() => {});
    await queryClient.invalidateQueries(only, { cancelRefetch: false });
  }

  function refetch(query) {
    query.invalidate();
    if (!query.isActive() && query.state.fetchStatus === "idle") return;
    if (!pacers.has(query)) pacers.set(query, new Pacer(() => readAgain(query)));
    pacers.get(query).ask();
  }

  function receive(changes) {
    const kinds = new Set(changes.map(({ kind }) => kind));
    if (days !== daysNow()) kinds.add("day");
    days = daysNow();
    const ids = changes.filter(({ kind }) => kind === "defect").map(({ id }) => id);
    const news = { kinds: [...kinds], ids, unpatchedIds: patcher.take(ids) };

    const predicate = (query) => isAltered(query, news) || isOwedRefetch(query);
    notifyManager.batch(() => cache.findAll({ predicate }).forEach(refetch));
    if (userIsBehind || aboutUser.some((kind) => kinds.has(kind))) {
      reloadUser().then((done) => (userIsBehind = !done));
    }
  }

  const showsSlots = (query) => query.meta?.follows?.includes("slot");
  const channel = pushChannel.register(() => ({
    slots: cache.findAll({ type: "active", predicate: showsSlots }).length > 0 || undefined,
  }));
  const stops = [
    channel.stop,
    pushChannel.onReceive(receive),
    onReplyKept((id) => patcher.afterReply(id)),
    cache.subscribe(({ type, action, query }) => {
      // Loading a further page cancels a refetch of the earlier ones.
      if (action?.meta?.fetchMore && query.state.isInvalidated) refetch(query);
      if (type === "removed") pacers.delete(query);
      if (type === "observerAdded" && role === "owner" && showsSlots(query)) channel.askAgain();
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    [patcher, ...pacers.values()].forEach((each) => each.stop());
  };
}
