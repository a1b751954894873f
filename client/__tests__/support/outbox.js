// The app's outbox and caches without its screens, and ways for the network to let them down.

import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { REPLY_MARK } from "handover-rules/replyMark";
import { randomUUID } from "node:crypto";
import accountDataFor from "../../src/services/offline/accountData";
import { watchConnection } from "../../src/services/offline/connection";
import { keepPicture } from "../../src/services/offline/pickedPhotos";
import { network } from "./app";
import { picture } from "./fakeCamera";
import { namesIn, Paths } from "./fakeFileSystem";

let opened = null;

/** Stops the phone's outbox, and lets a call that is under way run out. */
export async function closePhone() {
  opened?.close();
  await opened?.outbox?.sender.running;
  opened = null;
}

/** Opens `person`'s data from what the device has stored, as a fresh start of the app does. */
export async function openPhone(person) {
  await closePhone();
  watchConnection();
  opened = accountDataFor(person);
  await opened.open();
  return opened;
}

export const entriesOf = ({ outbox }) => [...outbox.getSnapshot().queues.values()].flat();

/** Sends, without waiting out the pauses between tries, until only refused entries are left. */
export const sendAll = (phone) =>
  waitFor(
    async () => {
      await phone.outbox.sendNow();
      expect(entriesOf(phone).filter((entry) => !entry.refusal).length).toBe(0);
    },
    { timeout: 240_000, interval: 10 },
  );

export const takePhotos = (count, options) =>
  Promise.all(Array.from({ length: count }, () => keepPicture(picture(options))));

export const filesIn = (folder) =>
  namesIn(`${Paths[folder.startsWith("cached-") ? "cache" : "document"].uri}/${folder}`);

/** Queues a defect as the wizard does, and gives it as a screen would pass it to `move`. */
export async function queueLodge({ outbox }, { unit, item }, fields = {}) {
  const request = {
    id: randomUUID(),
    unitId: unit.id,
    catalogueItemId: item.id,
    locationNote: "Under the sink",
    photos: fields.photos ?? (await takePhotos(1)),
    ...fields,
  };
  const shown = { unitRef: unit.ref, room: item.room, category: item.category, item: item.item };
  await outbox.lodge(request, shown);
  return { ...request, ...shown, status: "lodged", round: 1 };
}

export const isUpload = ({ method, url }) => method === "post" && url === "/media";

export const isAction = ({ method, url }) => method === "post" && url.startsWith("/defects");

export const noReply = (config) => new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

export const replyOf = (config, status, data) =>
  new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, config, null, {
    status,
    data,
    headers: { [REPLY_MARK]: "1" },
    config,
  });

/** Lets the server do each call that `matches`, and then loses its reply. */
export function loseReplies(matches) {
  network.intercept = async (config, send) => {
    const response = await send(config);
    if (matches(config)) throw noReply(config);
    return response;
  };
}

/** Gives a list that gains each call from now on that `matches`. */
export function recordCalls(matches) {
  const calls = [];
  network.intercept = (config, send) => {
    if (matches(config)) calls.push(config);
    return send(config);
  };
  return calls;
}
