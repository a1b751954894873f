// The last copy of each read, saved for as long as the session lasts. It is kept in files of
// bounded size, outside AsyncStorage, so it can never crowd out the outbox. A file is lines of JSON:
// react-query's stamp, and then a read a line.

import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { openCacheFolder } from "../device/files";
import { hasData, pagesOf, withoutPhotoLinks } from "./cachedLists";

const VERSION = 1;
const MAX_QUERIES = 1000;
const MAX_PAGES = 3;

const isDetail = ({ queryKey }) => queryKey[1] === "detail";

// Single cases are apart, so that opening one does not write megabytes of lists again.
const FILES = [
  { name: "reads.json", maxCharacters: 16_000_000, holds: (query) => !isDetail(query) },
  { name: "cases.json", maxCharacters: 4_000_000, holds: isDetail },
];

// A restored copy is shown at once and refetched, whatever its last fetch came to.
const AS_RESTORED = {
  status: "success",
  fetchStatus: "idle",
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
};

const folder = openCacheFolder("cached-reads");

const firstPagesOf = (data) =>
  data?.pageParams
    ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
    : data;

const lineOf = ({ state, ...query }) =>
  JSON.stringify(
    { ...query, state: { ...state, ...AS_RESTORED, data: firstPagesOf(state.data) } },
    withoutPhotoLinks,
  );

/** Keeps what fits, the newest first. A read that has not changed is not serialised again. */
function serializerFor(maxCharacters) {
  let lines = new Map();
  function savedOf(query) {
    const { data, dataUpdatedAt } = query.state;
    const last = lines.get(query.queryHash);
    const isSame = last?.data === data && last.dataUpdatedAt === dataUpdatedAt;
    return isSame ? last : { data, dataUpdatedAt, line: lineOf(query) };
  }

  return ({ clientState, ...stamp }) => {
    const newest = [...clientState.queries]
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, MAX_QUERIES);
    lines = new Map(newest.map((query) => [query.queryHash, savedOf(query)]));
    const kept = [JSON.stringify(stamp)];
    let room = maxCharacters;
    for (const { line } of lines.values()) {
      if (line.length > room) continue;
      room -= line.length;
      kept.push(line);
    }
    return kept.join("\n");
  };
}

/** Release 1.0 could save a Wi-Fi sign-in page in place of a reply. */
const isReply = ({ state: { data } }) =>
  data === null || pagesOf(data).every((page) => typeof page !== "string");

function deserialize(text) {
  const [stamp, ...reads] = text.split("\n").map((line) => JSON.parse(line));
  // Release 1.0 wrote its reads inside the stamp.
  const queries = (stamp.clientState?.queries ?? reads).filter(isReply);
  return { ...stamp, clientState: { mutations: [], queries } };
}

const mayBeSaved = (query) => query.meta?.persist !== false;

// react-query's own subscription also saves as a read starts, just when its screen is being drawn.
const changesWhatIsSaved = ({ type, action, query }) =>
  mayBeSaved(query) && (type === "removed" || ["success", "setState"].includes(action?.type));

/**
 * Saves are delayed, so `isCurrent` is asked before each: one that comes due after sign-out must
 * not bring a file back.
 * @param {string} owner whose reads they are. Files that were saved for another are not restored
 * @returns `restore()` never rejects; `follow()` saves each change, and gives the function to stop
 */
export function savedReadsOf(queryClient, owner, isCurrent) {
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
      serialize: serializerFor(maxCharacters),
      deserialize,
    }),
    buster: `${VERSION}:${owner}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => holds(query) && hasData(query) && mayBeSaved(query),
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
