import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "node:crypto";
import { overlayOne } from "../../src/services/offline/overlay";
import { network, withServer } from "../support/app";
import { setOnline } from "../support/device";
import { emptySystemCache, File, files, Directory, Paths } from "../support/fakeFileSystem";
import { picture } from "../support/fakeCamera";
import {
  closePhone,
  entriesOf,
  filesIn,
  isAction,
  isUpload,
  loseReplies,
  noReply,
  openPhone,
  queueLodge,
  recordCalls,
  replyOf,
  sendAll,
  takePhotos,
} from "../support/outbox";
import firstRelease from "./fixtures/outbox-v1.json";

const world = withServer();
let site;
let phone;

async function useAs(person) {
  await closePhone();
  await world.signIn(person);
  phone = await openPhone(person);
}

beforeEach(async () => {
  site = await world.newSite();
  await useAs(site.owner);
});

afterEach(closePhone);

const onServer = async ({ id }) => (await site.staff.get(`/defects/${id}`)).defect;
const allOnServer = async () => (await site.owner.get("/defects", { limit: 200 })).defects;
const actionsOf = async (defect) => (await onServer(defect)).timeline.map(({ action }) => action);
const lodge = (fields) => queueLodge(phone, site, fields);

describe("faults reported of similar products", () => {
  test("a lodge whose reply is lost, and a double tap, make one defect and one entry", async () => {
    loseReplies(isAction);
    const id = randomUUID();
    const photos = await takePhotos(1);
    await Promise.all([lodge({ id, photos }), lodge({ id, photos })]);
    await phone.outbox.sendNow();
    expect(await allOnServer()).toHaveLength(1);
    expect(entriesOf(phone)).toHaveLength(1);

    network.intercept = null;
    await sendAll(phone);
    expect(await allOnServer()).toHaveLength(1);
    expect(await actionsOf({ id })).toEqual(["lodge"]);
  });

  test("when the connection drops after the fourth of six photos, only two more are sent", async () => {
    let allowed = 4;
    network.intercept = async (config, send) => {
      if (isUpload(config) && (allowed -= 1) < 0) throw noReply(config);
      return send(config);
    };
    const defect = await lodge({ photos: await takePhotos(6) });
    await phone.outbox.sendNow();
    await closePhone();

    const uploads = recordCalls(isUpload);
    await sendAll(await openPhone(site.owner));
    expect(uploads).toHaveLength(2);
    expect((await onServer(defect)).photos).toHaveLength(6);
  });

  test("photos outlive the picker's cache and a restart, and are deleted once sent", async () => {
    setOnline(false);
    const defect = await lodge({ photos: await takePhotos(3) });
    emptySystemCache();
    phone = await openPhone(site.owner);
    setOnline(true);

    await sendAll(phone);
    expect((await onServer(defect)).photos).toHaveLength(3);
    expect(filesIn("unsent-photos")).toEqual([]);
  });

  test("100 defects of six photos survive a restart in small records, and arrive in order", async () => {
    setOnline(false);
    const ids = [];
    for (let count = 0; count < 100; count += 1) {
      ids.push((await lodge({ photos: await takePhotos(6), locationNote: "x".repeat(1000) })).id);
    }
    const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(Math.max(...records.map(([, text]) => text.length))).toBeLessThan(3000);

    phone = await openPhone(site.owner);
    setOnline(true);
    await sendAll(phone);
    const arrived = await Promise.all(ids.map((id) => onServer({ id })));
    expect(arrived.map(({ caseNumber }) => caseNumber)).toEqual(ids.map((id, index) => index + 1));
    expect(arrived.flatMap(({ photos }) => photos)).toHaveLength(600);
  }, 300_000);

  test("an unreadable image is refused with a reason, and the defect behind it arrives", async () => {
    setOnline(false);
    const bad = await lodge({ photos: await takePhotos(1, { bytes: "not an image" }) });
    const good = await lodge();
    setOnline(true);
    await sendAll(phone);

    expect((await allOnServer()).map(({ id }) => id)).toEqual([good.id]);
    expect(entriesOf(phone)).toMatchObject([{ id: bad.id, refusal: { code: "unusableImage" } }]);
    expect(filesIn("unsent-photos")).toEqual([bad.photos[0].localName]);

    await phone.outbox.move(bad, "correct", { photos: await takePhotos(1) });
    await sendAll(phone);
    expect(await actionsOf(bad)).toEqual(["lodge"]);
    expect(filesIn("unsent-photos")).toEqual([]);
  });
});

describe("failures that may pass", () => {
  test.each([401, 408, 429, 500, 503])("a %i is tried again, and is no refusal", async (status) => {
    network.intercept = (config, send) =>
      isAction(config) ? Promise.reject(replyOf(config, status, {})) : send(config);
    const defect = await lodge();
    await phone.outbox.sendNow();
    expect(entriesOf(phone).map(({ refusal }) => refusal)).toEqual([undefined]);
    expect(phone.outbox.getSnapshot().failure).toMatch(/Try again/);

    network.intercept = null;
    await sendAll(phone);
    expect(await actionsOf(defect)).toEqual(["lodge"]);
  });

  test("a failed entry is tried again by itself", async () => {
    const arrival = new Promise((resolve) => {
      let failed = false;
      network.intercept = async (config, send) => {
        if (!isAction(config)) return send(config);
        if (failed) return send(config).finally(resolve);
        failed = true;
        throw noReply(config);
      };
    });
    const defect = await lodge();
    await arrival;
    expect(await actionsOf(defect)).toEqual(["lodge"]);
  });

  test("a Wi-Fi sign-in page's 200 acknowledges nothing", async () => {
    const defect = await site.lodge();
    network.intercept = async (config) => ({ status: 200, data: "<html>Log in</html>", config });
    await lodge();
    await phone.outbox.move(defect, "withdraw");
    await phone.outbox.sendNow();

    expect(entriesOf(phone)).toHaveLength(2);
    expect(filesIn("unsent-photos")).toHaveLength(1);
  });

  test("entries that always fail starve no other defect", async () => {
    setOnline(false);
    for (let count = 0; count < 4; count += 1) await lodge({ locationNote: "cursed" });
    const good = await lodge();
    network.intercept = (config, send) =>
      isAction(config) && config.data.includes("cursed")
        ? Promise.reject(replyOf(config, 500, {}))
        : send(config);
    setOnline(true);
    await phone.outbox.sendNow();
    await phone.outbox.sendNow();

    expect((await allOnServer()).map(({ id }) => id)).toEqual([good.id]);
    expect(entriesOf(phone)).toHaveLength(4);
  });

  test("only a photo that the server no longer has is uploaded again", async () => {
    const [swept, kept] = await takePhotos(2);
    const uploads = recordCalls(isUpload);
    const defect = await lodge({ photos: [{ ...swept, storageKey: randomUUID() }, kept] });
    await sendAll(phone);

    expect(uploads).toHaveLength(2);
    expect((await onServer(defect)).photos).toHaveLength(2);
  });

  test("a full device says so, and queues nothing", async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("database or disk is full"));
    await expect(
      phone.outbox.lodge({ id: randomUUID(), photos: [] }, { unitRef: "Blk 1" }),
    ).rejects.toThrow("Free up some storage");
    expect(entriesOf(phone)).toEqual([]);
  });
});

describe("changing a lodge that is still pending", () => {
  test("before it is sent, a correction changes it and a withdrawal removes it", async () => {
    setOnline(false);
    const [corrected, withdrawn] = [await lodge(), await lodge()];
    await phone.outbox.move(corrected, "correct", { room: "Yard", locationNote: "Loose tap" });
    await phone.outbox.move(withdrawn, "withdraw");
    expect(filesIn("unsent-photos")).toEqual([corrected.photos[0].localName]);
    setOnline(true);
    await sendAll(phone);

    expect(await allOnServer()).toMatchObject([
      { id: corrected.id, room: "Yard", item: "Something else", locationNote: "Loose tap" },
    ]);
    expect(await actionsOf(corrected)).toEqual(["lodge"]);
  });

  test("once its reply may have been lost, they follow it to the server", async () => {
    loseReplies(isAction);
    const defect = await lodge();
    await phone.outbox.sendNow();
    setOnline(false);
    const shown = overlayOne(undefined, entriesOf(phone), "owner");
    const photos = [...shown.photos, ...(await takePhotos(1))];
    await phone.outbox.move(shown, "correct", { locationNote: "By the hob", photos });
    await phone.outbox.move(shown, "withdraw");
    network.intercept = null;
    setOnline(true);
    await sendAll(phone);

    expect(await actionsOf(defect)).toEqual(["lodge", "correct", "withdraw"]);
    const arrived = await onServer(defect);
    expect(arrived).toMatchObject({ locationNote: "By the hob", closedHow: "withdrawn" });
    expect(arrived.photos).toHaveLength(2);
  });

  test("a withdrawal made while its photo is uploading stops it", async () => {
    const id = randomUUID();
    network.intercept = async (config, send) => {
      if (isUpload(config)) await phone.outbox.move({ id, round: 1, unitRef: "Blk 1" }, "withdraw");
      return send(config);
    };
    await lodge({ id });
    await sendAll(phone);
    expect(await allOnServer()).toEqual([]);
  });
});

describe("refusals", () => {
  test("a move from an earlier round stays, with its reason, until it is dismissed", async () => {
    const defect = await site.lodge({ status: "done" });
    setOnline(false);
    await phone.outbox.move(defect, "reject", { note: "Still rocks", photos: await takePhotos(1) });
    await site.move(site.staff, defect, "reopen", { note: "Wrong tile" });
    setOnline(true);
    await sendAll(phone);

    phone = await openPhone(site.owner);
    const [entry] = entriesOf(phone);
    expect(entry).toMatchObject({
      fields: { note: "Still rocks" },
      refusal: { code: "earlierRound" },
    });
    expect(filesIn("unsent-photos")).toHaveLength(1);

    await phone.outbox.dismiss(entry);
    expect(entriesOf(phone)).toEqual([]);
    expect(filesIn("unsent-photos")).toEqual([]);
  });

  test("a form that waits is given the refusal, and nothing is left behind", async () => {
    const defect = await site.lodge();
    await site.move(site.staff, defect, "assign", { contractorId: site.contractor.id });
    await expect(phone.outbox.move(defect, "withdraw", {}, { wait: true })).rejects.toMatchObject({
      code: "wrongStatus",
    });
    expect(entriesOf(phone)).toEqual([]);
  });

  test("marking done a job that is already started is no refusal", async () => {
    const job = await site.lodge({ status: "assigned" });
    await site.move(site.contractor, job, "start");
    await useAs(site.contractor);
    setOnline(false);
    const request = { photos: await takePhotos(1) };
    await Promise.all([1, 2].map(() => phone.outbox.move(job, "markDone", request)));
    setOnline(true);
    await sendAll(phone);

    expect(entriesOf(phone)).toEqual([]);
    expect(await actionsOf(job)).toEqual(["lodge", "assign", "start", "markDone"]);
  });
});

describe("what is stored", () => {
  test("another account neither sees nor sends the outbox", async () => {
    setOnline(false);
    const defect = await lodge();
    await useAs(site.staff);
    setOnline(true);
    await sendAll(phone);
    expect(await allOnServer()).toEqual([]);

    await useAs(site.owner);
    await sendAll(phone);
    expect((await onServer(defect)).timeline).toMatchObject([{ actorId: site.owner.id }]);
  });

  test("a damaged record, or one from a later release, is kept and holds up nothing", async () => {
    const strangers = ["{", '{"v":2}'].map((text) => [
      `outbox:${site.owner.id}:${randomUUID()}:1`,
      text,
    ]);
    await AsyncStorage.multiSet(strangers);
    const defect = await lodge();
    await sendAll(phone);

    expect(await actionsOf(defect)).toEqual(["lodge"]);
    expect(await AsyncStorage.multiGet(strangers.map(([key]) => key))).toEqual(strangers);
  });

  test("old photos are swept at start, unless an entry of any account names them", async () => {
    setOnline(false);
    const queued = await lodge();
    await takePhotos(1);
    files.forEach((file) => (file.savedAt = 0));
    const [recent] = await takePhotos(1);
    await useAs(site.staff);
    await new Promise((resolve) => setTimeout(resolve));

    expect(filesIn("unsent-photos")).toEqual([queued.photos[0].localName, recent.localName]);
  });

  test("an outbox from the first release opens and sends", async () => {
    const done = await site.lodge({ status: "done" });
    const ids = {
      $account: site.owner.id,
      $unit: site.unit.id,
      $item: site.item.id,
      $done: done.id,
    };
    const records = JSON.parse(
      JSON.stringify(firstRelease.records).replace(/\$\w+/g, (name) => ids[name]),
    );
    await AsyncStorage.multiSet(
      Object.entries(records).map(([key, entry]) => [key, JSON.stringify(entry)]),
    );
    const folder = new Directory(Paths.document, firstRelease.folder);
    folder.create({ idempotent: true });
    for (const name of firstRelease.files)
      await new File(picture().uri).copy(new File(folder, name));

    phone = await openPhone(site.owner);
    await sendAll(phone);

    const [lodged] = (await allOnServer()).filter(({ id }) => id !== done.id);
    expect(lodged).toMatchObject({
      item: "Rocking tile",
      locationNote: "By the hob",
      severity: "high",
    });
    expect((await onServer(lodged)).photos).toHaveLength(2);
    expect(await onServer(done)).toMatchObject({ status: "assigned", round: 2 });
    expect(entriesOf(phone)).toMatchObject([
      { action: "lodge", refusal: { code: "unusableImage" } },
    ]);
  });
});
