// A development in which one unit's owners have left their identity wherever it can be typed or
// embedded, and in which every kind of record exists.

const { randomUUID } = require("node:crypto");
const db = require("../../database");
const ReadingService = require("../../services/covers/ReadingService");
const { accept, invite, PASSWORD } = require("../support/access");
const { book, dayAhead, openSlot } = require("../support/bookings");
const { lodge, move, picture, repair, reread, sendPhoto, upload } = require("../support/defects");
const { makeSiteWithFirms } = require("../support/firms");
const { addUnitType } = require("../support/plans");
const { api } = require("../support/server");
const { addPerson } = require("../support/site");
const { photoSaying } = require("../support/writing");

const OWNER = {
  name: "Zhivago Quillfeather",
  email: "zq.marker@walls.example",
  phone: "9876 1543",
};
const NAME_ON_INVITE = "Xanthippe Vorlander";
const FORMER_NAME = "Ozymandias Brightwater";
const TENANT = "Tiger Lemon";
const FORMER_OWNER = "Ignatius Marchbanks";
/** Masking would let it through, so only its address keeps it from a contractor. */
const NOT_FOR_CONTRACTORS = "delamination";

/** Only the unit's owners and the development's staff may ever receive these. */
const IDENTITY = [
  ...[OWNER.name, NAME_ON_INVITE, FORMER_NAME, FORMER_OWNER, TENANT].flatMap((name) =>
    name.split(" "),
  ),
  NOT_FOR_CONTRACTORS,
  "zq.marker",
  "walls.example",
  OWNER.phone,
  OWNER.phone.replace(" ", ""),
];
/** Its contractor may read this too, but nobody else. */
const REPAIR_WORDS = "efflorescence";

const TEXT = `${REPAIR_WORDS}, ask ${OWNER.name}, ${NAME_ON_INVITE}, ${FORMER_NAME} or ${FORMER_OWNER} on ${OWNER.phone} or ${OWNER.email}, ${TENANT.toLowerCase()}`;

const markedPhoto = () =>
  picture()
    .withExif({
      IFD0: { Artist: OWNER.name, ImageDescription: TEXT },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "1/1 17/1 0/1" },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${TEXT}</x:xmpmeta>`)
    .jpeg()
    .toBuffer();

async function uploadMarked(person) {
  const sent = sendPhoto(person, await markedPhoto(), `${OWNER.name} ${OWNER.phone}.jpg`);
  return (await sent.expect(201)).body.storageKey;
}

async function joinAs(site, inviteFields, fields) {
  const { body } = await accept((await invite(site, inviteFields)).code, fields).expect(201);
  return { ...body.user, ...api(body.accessToken) };
}

/** A job that has been through every action that takes text or a photo. */
async function markedJob(site) {
  const { staff, owner, contractor } = site;
  const label = await photoSaying([OWNER.name, OWNER.phone]);
  const photoKeys = [await upload(owner, label), await uploadMarked(owner)];
  const fields = { catalogueItemId: undefined, room: `${OWNER.name}'s room`, locationNote: TEXT };
  const defect = await lodge(site, { ...fields, photoKeys, pin: { x: 0.2, y: 0.7 } });
  const act = (person, action, more) =>
    move(person, defect, action, { note: TEXT, ...more }).expect(200);

  await act(owner, "correct", { locationNote: `Again: ${TEXT}` });
  await act(staff, "assign", { contractorId: contractor.id });
  await repair(contractor, defect);
  await act(owner, "reject", { photoKeys: [await uploadMarked(owner)] });
  await act(staff, "close");
  const unsent = [await uploadMarked(owner)];
  await act(owner, "dispute", { photoKeys: [...unsent] });
  await act(staff, "uphold");
  await act(staff, "reopen");
  await act(staff, "setTarget", { targetDate: dayAhead(20) });
  await act(staff, "chase");
  for (const [from, to] of [
    [owner, "staff"],
    [staff, "owner"],
    [staff, "staff"],
  ]) {
    unsent.push(await uploadMarked(from));
    await act(from, "comment", { to, note: NOT_FOR_CONTRACTORS, photoKeys: unsent.slice(-1) });
  }
  const sentOn = [await upload(owner, label), await uploadMarked(staff)];
  await act(staff, "comment", { to: "contractor", photoKeys: [sentOn[1]] });
  await act(owner, "comment", { to: "contractor", photoKeys: [sentOn[0]], question: true });
  const boxes = [{ x: 0, y: 0, width: 0.2, height: 1 }];
  await ReadingService.run();
  await act(owner, "coverPhoto", { storageKey: photoKeys[0], boxes });
  await act(staff, "withholdPhoto", { storageKey: photoKeys[1], withheld: true });
  const copyKeyOf = async (key) =>
    (await db.row("SELECT copy_key FROM media WHERE storage_key = $key", { key })).copyKey;
  const [shownKey, withheldKey] = [await copyKeyOf(photoKeys[0]), await copyKeyOf(photoKeys[1])];
  const ofComments = [...sentOn, ...unsent, ...(await Promise.all(unsent.map(copyKeyOf)))];
  return { job: defect, shownKey, hiddenKeys: [withheldKey, ...photoKeys, ...ofComments] };
}

async function signInspection(site, defects) {
  const signatureKey = await uploadMarked(site.staff);
  const marks = [];
  for (const defect of defects) {
    const { id, status, round } = await reread(site, defect);
    marks.push({ defectId: id, status, round, accepted: false, note: TEXT });
  }
  const signed = {
    id: randomUUID(),
    unitId: site.unit.id,
    signerName: OWNER.name,
    signatureKey,
    marks,
  };
  await site.staff.post("/inspections", signed).expect(201);
  return signed;
}

async function makeMarkedSite() {
  const plain = await makeSiteWithFirms();
  const { staff, contractor, developmentId, unit } = plain;
  const former = await joinAs(plain, {}, { displayName: FORMER_OWNER });
  await staff.delete(`/memberships/${former.memberships[0].id}`).expect(200);
  const owner = await joinAs(
    plain,
    { email: OWNER.email, name: NAME_ON_INVITE },
    { displayName: FORMER_NAME, phone: OWNER.phone, credential: { password: PASSWORD } },
  );
  const unitType = await addUnitType(plain, { plan: await markedPhoto() });
  const site = { ...plain, owner, unitType };

  const { job, shownKey, hiddenKeys } = await markedJob(site);
  const reworded = await lodge(site, { photoKeys: [await uploadMarked(owner)] });
  await move(staff, reworded, "reword", { note: TEXT }).expect(200);
  await move(staff, reworded, "assign", { contractorId: contractor.id }).expect(200);
  const formerWorker = await addPerson("contractor", { developmentId, companyName: "Ace Tiling" });
  for (const { id } of [formerWorker, contractor]) {
    await move(contractor, job, "giveTo", { contractorId: id }).expect(200);
  }
  await staff.delete(`/memberships/${formerWorker.membershipId}`).expect(200);
  const unassigned = await lodge(site, {
    locationNote: TEXT,
    photoKeys: [await uploadMarked(owner)],
  });

  const slot = await openSlot(site);
  const { booking } = (await book(owner, slot, unit).expect(201)).body;
  await staff.post("/walk-ins", { unitId: unit.id }).expect(201);
  const inspection = await signInspection(site, [job, reworded, unassigned]);
  const holiday = { developmentId, date: dayAhead(90), name: "Site closed" };
  await staff.post("/holidays", holiday).expect(201);

  // The owner takes this name only now, so all that was typed above must be masked again.
  await owner.patch("/me", { displayName: OWNER.name }).expect(200);

  const listed = await owner.post(`/units/${unit.id}/people`, { entries: [TENANT] }).expect(200);

  const privateKeys = [
    ...hiddenKeys,
    inspection.signatureKey,
    unassigned.photos[0].storageKey,
    await uploadMarked(owner),
  ];
  return {
    ...site,
    formerWorker,
    job,
    unassigned,
    shownKey,
    privateKeys,
    listedPerson: listed.body.people[0],
    slot,
    booking,
    inspection,
    holiday: await db.row("SELECT id FROM holidays WHERE development_id = $developmentId", {
      developmentId,
    }),
    openInvite: await invite(site, { name: NAME_ON_INVITE }),
  };
}

module.exports = { IDENTITY, OWNER, REPAIR_WORDS, makeMarkedSite, markedPhoto };
