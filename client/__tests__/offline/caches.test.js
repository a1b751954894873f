import { QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { unitDefectsQuery } from "../../src/hooks/useUnitDefects";
import { queryKeys } from "../../src/services/api/queryKeys";
import { openCacheFolder } from "../../src/services/device/files";
import { keepDefect } from "../../src/services/offline/cachedDefects";
import { overlayAll } from "../../src/services/offline/overlay";
import { dropPhotos, photoUri, prefetchPhotos } from "../../src/services/offline/photoCache";
import { network, withServer } from "../support/app";
import { setOnline } from "../support/device";
import { File, Paths } from "../support/fakeFileSystem";
import {
  closePhone,
  filesIn,
  openPhone,
  queueLodge,
  recordCalls,
  sendAll,
} from "../support/outbox";

const world = withServer();
let site;
let phone;

beforeEach(async () => {
  site = await world.newSite();
  await world.signIn(site.owner);
  phone = await openPhone(site.owner);
});

afterEach(closePhone);

const savedReads = (name = "reads.json") => new File(Paths.cache, "cached-reads", name);
const untilSaved = (text, name) =>
  waitFor(async () => expect(await savedReads(name).text()).toContain(text));

describe("reads", () => {
  /** The unit's list as a screen holds it, and each state that it has been through. */
  async function watchList() {
    const { queryClient, outbox } = phone;
    const observer = new QueryObserver(queryClient, unitDefectsQuery(site.unit.id));
    await observer.refetch();
    const history = [];
    function look() {
      const { defects } = observer.getCurrentResult().data;
      history.push(
        overlayAll(defects, outbox.getSnapshot().queues, "owner", { unitId: site.unit.id }),
      );
    }
    observer.subscribe(look);
    outbox.subscribe(look);
    return { observer, history };
  }

  test("while the outbox drains no row vanishes, doubles or goes back, and the list is not read again", async () => {
    const done = await site.lodge({ status: "done" });
    const { observer, history } = await watchList();
    setOnline(false);
    for (let count = 0; count < 8; count += 1) await queueLodge(phone, site);
    await phone.outbox.move(done, "confirm");

    history.length = 0;
    const reads = recordCalls(({ method, url }) => method === "get" && url === "/defects");
    setOnline(true);
    await sendAll(phone);
    await waitFor(() => expect(observer.getCurrentResult().isFetching).toBe(false));

    expect(new Set(history.map((rows) => rows.length))).toEqual(new Set([9]));
    const statuses = history.map((rows) => rows.find(({ id }) => id === done.id).status);
    expect(new Set(statuses)).toEqual(new Set(["closed"]));
    expect(history.at(-1).filter((row) => row.pending || !row.caseNumber)).toEqual([]);
    expect(reads).toEqual([]);
  });

  test("a case's own read changes its list only when it brings news", async () => {
    const { id } = await site.lodge();
    const { queryClient } = phone;
    const query = unitDefectsQuery(site.unit.id);
    const list = await queryClient.fetchQuery(query);
    const { defect } = await site.owner.get(`/defects/${id}`);
    const photos = defect.photos.map((photo) => ({ ...photo, url: "/signed-anew" }));

    keepDefect(queryClient, { ...defect, photos });
    expect(queryClient.getQueryData(query.queryKey)).toBe(list);
    keepDefect(queryClient, { ...defect, status: "assigned" });
    expect(queryClient.getQueryData(query.queryKey).defects[0].status).toBe("assigned");
  });

  test("moves queued together reach the screens as one change, and are all sent", async () => {
    const repairs = [await site.lodge({ status: "done" }), await site.lodge({ status: "done" })];
    setOnline(false);
    const sizes = [];
    const stop = phone.outbox.subscribe(() => sizes.push(phone.outbox.getSnapshot().queues.size));
    await phone.outbox.moveAll(repairs, "confirm");
    stop();
    expect(sizes).toEqual([2]);

    setOnline(true);
    await sendAll(phone);
    expect(await site.staff.get("/defects/count", { status: "closed" })).toEqual({ count: 2 });
  });

  test("a slow read from before a move cannot put the old status back", async () => {
    const done = await site.lodge({ status: "done" });
    const { observer, history } = await watchList();
    let letThrough;
    await new Promise((answered) => {
      network.intercept = async (config, send) => {
        network.intercept = null;
        const old = await send(config);
        answered();
        await new Promise((resolve) => (letThrough = resolve));
        return old;
      };
      observer.refetch();
    });

    await phone.outbox.move(done, "confirm");
    history.length = 0;
    await sendAll(phone);
    letThrough();
    await waitFor(() => expect(observer.getCurrentResult().isFetching).toBe(false));
    expect(new Set(history.map(([row]) => row.status))).toEqual(new Set(["closed"]));
  });

  test("the last copy outlives a failed refetch and a restart, but not the session", async () => {
    await site.lodge({ locationNote: "By the hob" });
    const query = unitDefectsQuery(site.unit.id);
    await phone.queryClient.fetchQuery(query);
    setOnline(false);
    await phone.queryClient.refetchQueries();
    phone.queryClient.setQueryData(["marker"], "after the failure");
    await untilSaved("after the failure");

    phone = await openPhone(site.owner);
    expect(phone.queryClient.getQueryData(query.queryKey).defects).toMatchObject([
      { locationNote: "By the hob" },
    ]);

    await openPhone(null);
    expect(filesIn("cached-reads")).toEqual([]);
  });

  test("the first release's saved reads open, without a Wi-Fi sign-in page that it saved", async () => {
    await closePhone();
    const readOf = (name, data) => ({
      queryKey: [name],
      queryHash: `["${name}"]`,
      state: { data, dataUpdatedAt: 1, status: "success", fetchStatus: "idle" },
    });
    const queries = [readOf("messages", { unread: 2 }), readOf("bookings", "<html>Wi-Fi</html>")];
    const stamp = { buster: `1:${site.owner.id}`, timestamp: 1 };
    const file = JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
    await openCacheFolder("cached-reads").writeText("reads.json", file);

    phone = await openPhone(site.owner);
    expect(phone.queryClient.getQueryData(["messages"])).toEqual({ unread: 2 });
    expect(phone.queryClient.getQueryData(["bookings"])).toBeUndefined();
  });

  test("the saved files are bounded, and leave out what asks not to be saved", async () => {
    const { queryClient } = phone;
    await queryClient.fetchQuery({
      queryKey: ["codes"],
      queryFn: () => "secret",
      meta: { persist: false },
    });
    queryClient.setQueryData(["paged"], { pages: [1, 2, 3, 4, 5], pageParams: [1, 2, 3, 4, 5] });
    for (let id = 0; id < 20; id += 1) {
      queryClient.setQueryData(["long", id], { note: "x".repeat(1e6) });
      queryClient.setQueryData(queryKeys.defect(id), { note: "x".repeat(1e6) });
    }
    queryClient.setQueryData(queryKeys.defect("marker"), { note: "the last case" });
    queryClient.setQueryData(["marker"], "the last one");
    await untilSaved("the last one");
    expect(savedReads().size).toBeLessThan(16_100_000);
    await untilSaved("the last case", "cases.json");
    expect(savedReads("cases.json").size).toBeLessThan(4_100_000);

    phone = await openPhone(site.owner);
    expect(phone.queryClient.getQueryData(queryKeys.defect("marker"))).toBeDefined();
    expect(phone.queryClient.getQueryData(["codes"])).toBeUndefined();
    expect(phone.queryClient.getQueryData(["paged"]).pages).toEqual([1, 2, 3]);
  });
});

describe("photos", () => {
  const lodgedPhoto = async () => (await site.lodge()).photos[0];
  const expired = (photo) => ({ ...photo, thumbnailUrl: `${photo.thumbnailUrl}0` });

  test("one fetched ahead shows offline under any URL, and stands in for the full photo", async () => {
    const photo = await lodgedPhoto();
    await prefetchPhotos([photo]);
    setOnline(false);

    const uri = await photoUri(expired(photo), "thumbnail");
    expect(new File(uri).size).toBeGreaterThan(100);
    expect(await photoUri(photo, "full")).toBe(uri);
  });

  test("a URL that no longer works is renewed", async () => {
    const photo = await lodgedPhoto();
    const renewals = recordCalls(({ url }) => url === `/media/${photo.storageKey}`);
    expect(await photoUri(expired(photo), "thumbnail")).toContain(photo.storageKey);
    expect(renewals).toHaveLength(1);
  });

  test("once the server refuses a photo, no copy of it is left", async () => {
    const job = await site.lodge({ status: "assigned" });
    await world.signIn(site.contractor);
    const [photo] = (await site.contractor.get(`/jobs/${job.id}`)).job.photos;
    await prefetchPhotos([photo]);
    expect(filesIn("cached-photos")).toHaveLength(1);

    await site.move(site.staff, job, "withholdPhoto", {
      storageKey: photo.storageKey,
      withheld: true,
    });
    expect(await photoUri(photo, "full")).toBeNull();
    expect(filesIn("cached-photos")).toEqual([]);
  });

  test("a photo that is dropped while it downloads is not kept", async () => {
    const photo = await lodgedPhoto();
    network.intercept = (config, send) => dropPhotos([photo.storageKey]).then(() => send(config));
    await prefetchPhotos([photo]);
    expect(filesIn("cached-photos")).toEqual([]);
  });

  test("the sender of a photo need not download it", async () => {
    const { id } = await queueLodge(phone, site);
    await sendAll(phone);
    setOnline(false);
    const [photo] = phone.queryClient.getQueryData(queryKeys.defect(id)).photos;
    expect(await photoUri(photo, "thumbnail")).toContain(photo.storageKey);
  });
});
