// A development's invites and members, as staff manage them.

import { api } from "./http";
import sendList from "./sendList";

/** Gives `{ invites, mailEnabled }`. */
export const fetchInvites = (developmentId) => api.get("/invites", { params: { developmentId } });

export const createInvite = async (fields) =>
  (await api.post("/invites", fields, { repeatable: true })).invite;

/** Gives `{ invites, skipped }`. */
export const importInvites = ({ text, ...params }) => sendList("/invites/import", params, text);

/** Gives how many emails will be tried again. */
export const retryInviteMail = async (developmentId) =>
  (await api.post("/invites/retry-mail", { developmentId }, { repeatable: true })).retried;

/** `action` is "share", "reissue" or "revoke". The first two give the invite a `link`. */
export const changeInvite = async (id, action) =>
  (await api.post(`/invites/${id}/${action}`, {}, { repeatable: true })).invite;

export const fetchMembers = async (developmentId) =>
  (await api.get("/memberships", { params: { developmentId } })).memberships;

/** Gives `{ link, hours }`. */
export const issueResetLink = async (id) =>
  (await api.post(`/memberships/${id}/reset-link`, {})).reset;

export const endMembership = (id) => api.delete(`/memberships/${id}`, { repeatable: true });
