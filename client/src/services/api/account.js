// The signed-in user's own details and credentials.

import http, { read } from "./http";

export const readAccount = async () => (await read("/me")).user;

export const updateAccount = async (fields) =>
  (await http.patch("/me", fields, { repeatable: true })).data.user;

export const changePassword = async (fields) => (await http.post("/me/password", fields)).data.user;

export const listPasskeys = async () => (await read("/me/passkeys")).passkeys;

export const newPasskeyOptions = async () =>
  (await http.post("/me/passkey-options", {}, { repeatable: true })).data.options;

export const addPasskey = (passkey) => http.post("/me/passkeys", { passkey });

export const removePasskey = (id) => http.delete(`/me/passkeys/${id}`);
