// The one axios instance. It signs each call, renews the session when its token has run out,
// and repeats a slow call once where a repeat is harmless.
//
// Options of our own on a call: `anonymous` sends no token, `repeatable` allows that repeat.

import { create, isAxiosError, isCancel } from "axios";
import { proofOfSession } from "../device/session";
import { adoptSession, expireSession, getSession } from "../session/sessionStore";
import ApiError, { timedOut } from "./ApiError";
import { SERVER_URL } from "./serverUrl";

const SLOW_MS = 12_000;

const http = create({ baseURL: `${SERVER_URL}/api/v1`, timeout: SLOW_MS });

const sessionEnded = () =>
  new ApiError("Your session has ended. Sign in again.", { status: 401, code: "sessionEnded" });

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

function recover(error) {
  if (!isAxiosError(error) || isCancel(error)) throw error;
  const { config, response } = error;
  if (response?.status === 401 && config.sentToken && !config.refusedToken) {
    return http.request({ ...config, refusedToken: config.sentToken });
  }
  if (timedOut(error) && config.repeatable) return http.request({ ...config, repeatable: false });
  throw ApiError.from(error);
}

http.interceptors.request.use(sign);
http.interceptors.response.use(undefined, recover);

/** The body of the reply to a GET. */
export const read = async (path, params) => (await http.get(path, { params })).data;

/** Photo URLs come relative to the server. */
export const absoluteUrl = (url) => (url.startsWith("/") ? `${SERVER_URL}${url}` : url);

export { ApiError };
export default http;
