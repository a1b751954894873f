// A development's invites and members, as staff manage them.

import { api } from "./http";
import sendList from "./sendList";

/** Gives `{ invites, mailEnabled }`. */
export const fetchInvites = (developmentId) => api.get("/invites", { params: { developmentId } });

export const createInvite = async (fields) =>
  (await api.post("/invites", fields, { repeatable: true })).invite;

/** Gives `{ invites, skipped }`. */
export const importInvites = (developmentId, role, text) =>
  sendList("/invites/import", { developmentId, role }, text);

/** `action` is "share", "reissue" or "revoke". The first two give the invite a `link`. */
export const changeInvite = async (id, action) =>
  (await api.post(`/invites/${id}/${action}`, {}, { repeatable: true })).invite;

export const fetchMembers = async (developmentId) =>
  (await api.get("/memberships", { params: { developmentId } })).memberships;

export const endMembership = (id) => api.delete(`/memberships/${id}`, { repeatable: true });
