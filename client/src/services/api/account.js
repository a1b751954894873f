// The signed-in user's own details and credentials.

import { api } from "./http";

export const readAccount = async () => (await api.get("/me")).user;

export const updateAccount = async (fields) =>
  (await api.patch("/me", fields, { repeatable: true })).user;

export const changePassword = async (fields) => (await api.post("/me/password", fields)).user;

export const listPasskeys = async () => (await api.get("/me/passkeys")).passkeys;

export const newPasskeyOptions = async () =>
  (await api.post("/me/passkey-options", {}, { repeatable: true })).options;

export const addPasskey = (passkey) => api.post("/me/passkeys", { passkey });

export const removePasskey = (id) => api.delete(`/me/passkeys/${id}`);
