// Sessions: their tokens, and the caller that an access token stands for.

const { createHash, randomBytes } = require("node:crypto");
const jwt = require("jsonwebtoken");
const { MS_PER_DAY } = require("../../rules/dates");
const db = require("../database");
const { unauthorised } = require("../errors");
const Caller = require("./Caller");

const ACCESS_LIFETIME = "15m";
const REFRESH_DAYS = 90;

const signedOut = () => unauthorised("signedOut", "Your session has ended. Sign in again.");

function sessionIdIn(accessToken) {
  try {
    return jwt.verify(accessToken, db.signingKey, { algorithms: ["HS256"] }).sid;
  } catch {
    throw signedOut();
  }
}

class SessionService {
  /** Starts a session and returns its tokens. */
  static async open(userId) {
    const refreshToken = randomBytes(32).toString("base64url");
    const session = await db.models.Session.create({
      userId,
      refreshHash: createHash("sha256").update(refreshToken).digest("hex"),
      expiresAt: new Date(Date.now() + REFRESH_DAYS * MS_PER_DAY),
    });
    const accessToken = jwt.sign({ sid: session.id }, db.signingKey, {
      expiresIn: ACCESS_LIFETIME,
    });
    return { accessToken, refreshToken };
  }

  /** The caller behind an access token, read afresh so that sign-out takes effect at once. */
  static async identify(accessToken) {
    const sessionId = sessionIdIn(accessToken);
    const caller = await Caller.ofSession(sessionId);
    if (!caller) throw signedOut();
    return Object.assign(caller, { sessionId });
  }
}

module.exports = SessionService;
