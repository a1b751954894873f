// A development's invites and members, as staff manage them.

import http from "./http";
import sendList from "./sendList";

/** Gives `{ invites, mailEnabled }`. */
export const fetchInvites = async (developmentId) =>
  (await http.get("/invites", { params: { developmentId } })).data;

export const createInvite = async (fields) =>
  (await http.post("/invites", fields, { repeatable: true })).data.invite;

/** Gives `{ invites, skipped }`. */
export const importInvites = (developmentId, role, text) =>
  sendList("/invites/import", { developmentId, role }, text);

/** `action` is "share", "reissue" or "revoke". The first two give the invite a `link`. */
export const changeInvite = async (id, action) =>
  (await http.post(`/invites/${id}/${action}`, {}, { repeatable: true })).data.invite;

export const fetchMembers = async (developmentId) =>
  (await http.get("/memberships", { params: { developmentId } })).data.memberships;

export const endMembership = (id) => http.delete(`/memberships/${id}`, { repeatable: true });
