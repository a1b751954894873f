// A Wi-Fi sign-in page answers every call with a 200. That must never count as an acknowledgement.

import ApiError from "./ApiError";

const NOT_OURS = "Something other than the server answered. This Wi-Fi may need you to sign in.";

/** The reply's body, provided that it has one of these fields. */
export function checkedReply({ data }, ...fields) {
  if (fields.some((field) => data?.[field] !== undefined)) return data;
  throw new ApiError(NOT_OURS, { status: 0, code: "offline" });
}
