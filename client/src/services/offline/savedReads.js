// The last copy of each read, saved for as long as the session lasts. It is kept in files of
// bounded size, outside AsyncStorage, so it can never crowd out the outbox.

import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { openFolder } from "../device/files";

const VERSION = 1;
const MAX_QUERIES = 1000;
const MAX_PAGES = 3;
// They expire in minutes and are over half of a list. The photo cache asks for new ones.
const PHOTO_LINKS = /,"(?:url|thumbnailUrl)":"[^"]*"/g;

const isDetail = ({ queryKey }) => queryKey[1] === "detail";

// Single cases are apart, so that opening one does not write megabytes of lists again.
const FILES = [
  { name: "reads.json", maxCharacters: 8_000_000, holds: (query) => !isDetail(query) },
  { name: "cases.json", maxCharacters: 4_000_000, holds: isDetail },
];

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

/** Keeps what fits, the newest first. */
function serialize({ clientState, ...stamp }, maxCharacters) {
  const ranked = [...clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const kept = [];
  let room = maxCharacters;
  for (const json of ranked.slice(0, MAX_QUERIES).map(queryJson)) {
    if (json.length > room) continue;
    room -= json.length;
    kept.push(json);
  }
  return jsonWith(stamp, "clientState", `{"mutations":[],"queries":[${kept.join()}]}`);
}

const worthSaving = ({ state, meta }) =>
  state.data !== undefined && meta?.persist !== false && ![403, 404].includes(state.error?.status);

// react-query's own subscription also saves as a read starts, just when its screen is being drawn.
const changesWhatIsSaved = ({ type, action, query }) =>
  query.meta?.persist !== false &&
  (type === "removed" || ["success", "error"].includes(action?.type));

/**
 * Saves are delayed, so `isCurrent` is asked before each: one that comes due after sign-out must
 * not bring a file back.
 * @returns `restore()` never rejects; `follow()` saves each change, and gives the function to stop
 */
export function savedReadsOf(queryClient, accountId, isCurrent) {
  const storage = {
    getItem: folder.readText,
    setItem: (name, text) => isCurrent() && folder.writeText(name, text),
    removeItem: folder.remove,
  };
  const files = FILES.map(({ name, maxCharacters, holds }) => ({
    holds,
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: name,
      serialize: (client) => serialize(client, maxCharacters),
    }),
    buster: `${VERSION}:${accountId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => holds(query) && worthSaving(query),
      shouldDehydrateMutation: () => false,
    },
  }));

  function save(event) {
    if (!changesWhatIsSaved(event)) return;
    persistQueryClientSave(files.find(({ holds }) => holds(event.query)));
  }

  return {
    restore: () => Promise.allSettled(files.map((file) => persistQueryClientRestore(file))),
    follow: () => queryClient.getQueryCache().subscribe(save),
  };
}

export const clearSavedReads = () => folder.clear();
