// The one error that every API call rejects with. Its message is a sentence for the user.

const NO_REPLY = "The server could not be reached. Check your connection and try again.";
const TOO_SLOW = "The server is taking too long to answer. Try again.";
const REFUSED = "Your account is not allowed to do this.";
const UNEXPLAINED = "The server could not do that just now. Try again in a moment.";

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
        ? new ApiError(TOO_SLOW, { status: 0, code: "timeout" })
        : new ApiError(NO_REPLY, { status: 0, code: "offline" });
    }
    const { status, data } = axiosError.response;
    const message = data?.error ?? (status === 403 ? REFUSED : UNEXPLAINED);
    return new ApiError(message, { status, code: data?.code, data });
  }
}
