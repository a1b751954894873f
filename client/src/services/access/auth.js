// Getting in and out: sign-in, invites and password resets.

import { TOKEN_DELIVERY } from "../device/session";
import { settleSignOut } from "./signOut";
import { api } from "../api/http";

function post(path, body, { repeatable = true } = {}) {
  return api.post(path, body, { anonymous: true, repeatable });
}

/** A code or a passkey's challenge works once, so a call that spends one is never repeated. */
async function openSession(path, body) {
  await settleSignOut();
  return post(path, { ...body, ...TOKEN_DELIVERY }, { repeatable: !body.code && !body.passkey });
}

export const signIn = (credential) => openSession("/auth/sign-in", credential);

export const signInOptions = async () => (await post("/auth/passkey-options", {})).options;

export const previewInvite = async (code) => (await post("/invites/preview", { code })).invite;

export const invitePasskeyOptions = async (fields) =>
  (await post("/invites/passkey-options", fields)).options;

export const joinByInvite = (fields) => openSession("/invites/accept", fields);

export const askForReset = (email) =>
  post("/auth/forgot-password", { email }, { repeatable: false });

export const previewReset = async (code) => (await post("/auth/reset-preview", { code })).reset;

export const resetPassword = (fields) => openSession("/auth/reset-password", fields);
