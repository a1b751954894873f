// The one error that every API call rejects with. Its message is a sentence for the user.

import { msg, t } from "handover-rules/language";

const NO_REPLY = msg("The server could not be reached. Check your connection and try again.");
const TOO_SLOW = msg("The server is taking too long to answer. Try again.");
const REFUSED = msg("Your account is not allowed to do this.");
const UNEXPLAINED = msg("The server could not do that just now. Try again in a moment.");

export const timedOut = (axiosError) => ["ECONNABORTED", "ETIMEDOUT"].includes(axiosError.code);

export default class ApiError extends Error {
  /** `status` is 0 when no reply came. */
  constructor(message, { status, code, data }) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.data = data;
    this.offline = status === 0;
  }

  static from(axiosError) {
    if (!axiosError.response) {
      return timedOut(axiosError)
        ? new ApiError(t(TOO_SLOW), { status: 0, code: "timeout" })
        : new ApiError(t(NO_REPLY), { status: 0, code: "offline" });
    }
    const { status, data } = axiosError.response;
    const message = data?.error ?? t(status === 403 ? REFUSED : UNEXPLAINED);
    return new ApiError(message, { status, code: data?.code, data });
  }
}
