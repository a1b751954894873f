// Hands a session to the app. A browser's refresh token travels only in an HttpOnly cookie.

const cookieParser = require("cookie-parser");
const { MS_PER_DAY } = require("../../rules/dates");
const { LIMITS } = require("../../rules/limits");
const { publicOrigin } = require("../config/settings");
const AccountSerializer = require("../serializers/AccountSerializer");
const AccountService = require("../services/access/AccountService");
const ChangeFeed = require("../services/changes/ChangeFeed");

const COOKIE = "handover_session";

const cookieOptions = () => ({
  httpOnly: true,
  sameSite: "strict",
  secure: publicOrigin().startsWith("https:"),
  path: "/api/v1/auth",
});

const readCookies = cookieParser();

/** The cookie counts only when a JSON body asks for it, which no other site's form can send. */
const refreshTokenIn = ({ body, req }) =>
  body.useCookie ? String(req.cookies[COOKIE]) : body.refreshToken;

async function sessionReply({ userId, accessToken, refreshToken }, { useCookie }, res) {
  // Taken first, so that whatever changes after the user is read is in the feed from here.
  const cursor = await ChangeFeed.current.cursorNow();
  const user = AccountSerializer.user(await AccountService.profile(userId));
  if (!useCookie) return { accessToken, refreshToken, user, cursor };
  res.cookie(COOKIE, refreshToken, { ...cookieOptions(), maxAge: LIMITS.sessionDays * MS_PER_DAY });
  return { accessToken, user, cursor };
}

const dropCookie = (res) => res.clearCookie(COOKIE, cookieOptions());

module.exports = { readCookies, refreshTokenIn, sessionReply, dropCookie };
