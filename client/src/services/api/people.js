// A development's invites and members, as staff manage them.

import http, { read } from "./http";
import sendList from "./sendList";

/** Gives `{ invites, mailEnabled }`. */
export const fetchInvites = (developmentId) => read("/invites", { developmentId });

export const createInvite = async (fields) =>
  (await http.post("/invites", fields, { repeatable: true })).data.invite;

/** Gives `{ invites, skipped }`. */
export const importInvites = (developmentId, role, text) =>
  sendList("/invites/import", { developmentId, role }, text);

/** `action` is "share", "reissue" or "revoke". The first two give the invite a `link`. */
export const changeInvite = async (id, action) =>
  (await http.post(`/invites/${id}/${action}`, {}, { repeatable: true })).data.invite;

export const fetchMembers = async (developmentId) =>
  (await read("/memberships", { developmentId })).memberships;

export const endMembership = (id) => http.delete(`/memberships/${id}`, { repeatable: true });
