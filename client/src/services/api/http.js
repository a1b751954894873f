// The one way to call the server. It signs each call, renews the session when its token has run
// out, repeats a slow call once where a repeat is harmless, and believes only our server's replies.
//
// Options of our own on a call: `anonymous` sends no token, `repeatable` allows that repeat.

import { create, isAxiosError, isCancel } from "axios";
import { currentLanguage, t } from "handover-rules/language";
import { LANGUAGE_HEADER } from "handover-rules/languageHeader";
import { REPLY_MARK } from "handover-rules/replyMark";
import { proofOfSession } from "../device/session";
import { adoptSession, expireSession, getSession } from "../session/sessionStore";
import ApiError, { timedOut } from "./ApiError";
import { SERVER_URL } from "../device/serverUrl";

const SLOW_MS = 12_000;

const http = create({ baseURL: `${SERVER_URL}/api/v1`, timeout: SLOW_MS });

const sessionEnded = () =>
  new ApiError(t("Your session has ended. Sign in again."), { status: 401, code: "sessionEnded" });

async function requestNewTokens() {
  const userId = getSession().user.id;
  const stillSignedIn = () => getSession().user?.id === userId;
  try {
    const proof = await proofOfSession();
    if (!proof) throw sessionEnded();
    const { data } = await http.post("/auth/refresh", proof, { anonymous: true, repeatable: true });
    if (stillSignedIn()) await adoptSession(data);
  } catch (error) {
    if (error.status === 401 && stillSignedIn()) await expireSession();
    throw error;
  }
}

let renewal = null;

/** Calls that find the token stale at the same time share one renewal. */
function renewSession() {
  renewal ??= requestNewTokens().finally(() => {
    renewal = null;
  });
  return renewal;
}

async function sign(config) {
  config.repeatable ??= ["get", "put"].includes(config.method) || Boolean(config.data?.requestId);
  config.headers[LANGUAGE_HEADER] = currentLanguage();
  if (config.anonymous) return config;

  // Another tab can sign in as someone else. A call is never sent as anyone but its maker.
  config.userId ??= getSession().user?.id;
  const isMakers = () => config.userId && config.userId === getSession().user?.id;
  const { accessToken } = getSession();
  if (isMakers() && (!accessToken || accessToken === config.refusedToken)) await renewSession();
  if (!isMakers()) throw sessionEnded();

  config.sentToken = getSession().accessToken;
  config.headers.Authorization = `Bearer ${config.sentToken}`;
  return config;
}

/** A Wi-Fi sign-in page answers every call. Neither its yes nor its no may count as a reply. */
function believe(response) {
  if (response.headers[REPLY_MARK]) return response;
  const notOurs = t(
    "Something other than the server answered. This Wi-Fi may need you to sign in.",
  );
  throw new ApiError(notOurs, { status: 0, code: "offline" });
}

function recover(error) {
  if (!isAxiosError(error) || isCancel(error)) throw error;
  const { config, response } = error;
  // A proxy's 5xx says only that the server is down, which is true.
  if (response?.status < 500) believe(response);
  if (response?.status === 401 && config.sentToken && !config.refusedToken) {
    return http.request({ ...config, refusedToken: config.sentToken });
  }
  if (timedOut(error) && config.repeatable) return http.request({ ...config, repeatable: false });
  throw ApiError.from(error);
}

http.interceptors.request.use(sign);
http.interceptors.response.use(believe, recover);

const bodyOf =
  (method) =>
  async (...call) =>
    (await http[method](...call)).data;

/** Each takes what its axios namesake takes, and gives the body of the reply. */
export const api = {
  get: bodyOf("get"),
  post: bodyOf("post"),
  put: bodyOf("put"),
  patch: bodyOf("patch"),
  delete: bodyOf("delete"),
};

/** Photo URLs come relative to the server. */
export const absoluteUrl = (url) => (url.startsWith("/") ? `${SERVER_URL}${url}` : url);

export { ApiError };
export default http;
