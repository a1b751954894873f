// The last copy of each read, saved for as long as the session lasts. It is one file of bounded
// size, outside AsyncStorage, so it can never crowd out the outbox.

import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { openFolder } from "../device/files";

const VERSION = 1;
const MAX_CHARACTERS = 8_000_000;
const MAX_QUERIES = 1000;
const MAX_PAGES = 3;
// They expire in minutes and are over half of a list. The photo cache asks for new ones.
const PHOTO_LINKS = /,"(?:url|thumbnailUrl)":"[^"]*"/g;

const folder = openFolder("cached-reads");
/** Each query's data as JSON, so that a save serialises only what has changed. */
const jsonOfData = new WeakMap();

function dataJson(data) {
  if (typeof data !== "object" || data === null) return JSON.stringify(data);
  if (!jsonOfData.has(data)) {
    const kept = data.pageParams
      ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
      : data;
    jsonOfData.set(data, JSON.stringify(kept).replace(PHOTO_LINKS, ""));
  }
  return jsonOfData.get(data);
}

/** Adds a member whose value is already JSON to an object, as JSON. */
const jsonWith = (object, name, json) => `{"${name}":${json},${JSON.stringify(object).slice(1)}`;

// A restored copy is shown at once and refetched, whatever its last fetch came to.
function queryJson({ state: { data, ...state }, ...query }) {
  const restored = {
    ...state,
    status: "success",
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return jsonWith(query, "state", jsonWith(restored, "data", dataJson(data)));
}

const isDetail = ({ queryKey }) => queryKey[1] === "detail";

/** Keeps what fits: lists before single cases, and of each the newest first. */
function serialize({ clientState, ...stamp }) {
  const ranked = [...clientState.queries].sort(
    (a, b) => isDetail(a) - isDetail(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const kept = [];
  let room = MAX_CHARACTERS;
  for (const json of ranked.slice(0, MAX_QUERIES).map(queryJson)) {
    if (json.length > room) continue;
    room -= json.length;
    kept.push(json);
  }
  return jsonWith(stamp, "clientState", `{"mutations":[],"queries":[${kept.join()}]}`);
}

const worthSaving = ({ state, meta }) =>
  state.data !== undefined && meta?.persist !== false && ![403, 404].includes(state.error?.status);

/**
 * Options for react-query's persistence. Saves are delayed, so `isCurrent` is asked before each:
 * one that comes due after sign-out must not bring the file back.
 */
export function savedReadsOptions(accountId, isCurrent) {
  const storage = {
    getItem: folder.readText,
    setItem: (name, text) => isCurrent() && folder.writeText(name, text),
    removeItem: folder.remove,
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: "reads.json", serialize }),
    buster: `${VERSION}:${accountId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: worthSaving, shouldDehydrateMutation: () => false },
  };
}

export const clearSavedReads = () => folder.clear();
