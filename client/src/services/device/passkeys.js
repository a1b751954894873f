// Passkeys, through the platform's own prompt.

import { isRunningInExpoGo } from "expo";
import { msg, t } from "handover-rules/language";
import { SERVER_URL } from "./serverUrl";

const NOT_USED = msg("No passkey was used. Try again, or use a password.");
const ALREADY_HERE = msg("This device already has a passkey for your account.");

// The library throws on import where its native module is missing, as it is in Expo Go.
const library = () => require("react-native-passkeys");

/** A passkey belongs to a domain name, reached over HTTPS or as localhost. */
const serverTakesPasskeys = /^(https:|http:\/\/localhost(:|$))/.test(SERVER_URL);

export const passkeysAvailable = () =>
  serverTakesPasskeys && !isRunningInExpoGo() && library().isSupported();

/** Makes a new passkey when the server's options name a user, and otherwise uses an existing one. */
export async function answerWithPasskey(options) {
  // We need no extension, and in a browser the library raises an alert for each that goes unanswered.
  const { extensions, ...request } = options;
  try {
    return await (request.user ? library().create(request) : library().get(request));
  } catch (cause) {
    throw new Error(t(cause.name === "InvalidStateError" ? ALREADY_HERE : NOT_USED), { cause });
  }
}
