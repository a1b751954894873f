// Sessions: their tokens, and the caller that an access token stands for.

const { createHmac } = require("node:crypto");
const jwt = require("jsonwebtoken");
const { t } = require("../../../rules/language");
const { LIMITS } = require("../../../rules/limits");
const db = require("../../database");
const { unauthorised } = require("../../errors");
const { hashOf, newCode } = require("./codes");
const Caller = require("../Caller");

const ACCESS_LIFETIME = "15m";
const EXPIRY = `now() + interval '${LIMITS.sessionDays} days'`;

const signedOut = () => unauthorised("signedOut", t("Your session has ended. Sign in again."));

const accessTokenFor = (sessionId) =>
  jwt.sign({ sid: sessionId }, db.signingKey, { expiresIn: ACCESS_LIFETIME, jwtid: newCode() });

/** An open app renews its session every few minutes, so no other request need write this. */
const noteSeen = (userId) =>
  db.rows(
    `UPDATE users SET last_seen_at = now()
     WHERE id = (SELECT id FROM users WHERE id = $userId FOR NO KEY UPDATE SKIP LOCKED)`,
    { userId },
  );

class SessionService {
  /** Starts a session and returns its tokens. */
  static async open(userId) {
    const refreshToken = newCode();
    const { id } = await db.row(
      `INSERT INTO sessions (user_id, refresh_hash, expires_at)
       VALUES ($userId, $hash, ${EXPIRY}) RETURNING id`,
      { userId, hash: hashOf(refreshToken) },
    );
    await noteSeen(userId);
    return { accessToken: accessTokenFor(id), refreshToken };
  }

  /** The id of the session that an access token was made for. */
  static idIn(accessToken) {
    try {
      return jwt.verify(accessToken, db.signingKey, { algorithms: ["HS256"] }).sid;
    } catch {
      throw signedOut();
    }
  }

  /** A session's caller, read afresh. One that has ended is refused. */
  static async callerOf(sessionId) {
    const caller = await Caller.ofSession(sessionId);
    if (!caller) throw signedOut();
    return Object.assign(caller, { sessionId });
  }

  /**
   * Swaps a refresh token for its successor. A token always has the same successor and works until
   * that is used, so a lost reply can be asked for again and two tabs never undo each other.
   * @returns {Promise<{ userId, accessToken, refreshToken }>}
   */
  static async refresh(token = "") {
    const refreshToken = createHmac("sha256", db.signingKey)
      .update(`refresh:${hashOf(token)}`)
      .digest("hex");
    const session = await db.row(
      `UPDATE sessions SET previous_hash = $hash, refresh_hash = $nextHash, expires_at = ${EXPIRY}
       WHERE $hash IN (refresh_hash, previous_hash) AND expires_at > now() RETURNING id, user_id`,
      { hash: hashOf(token), nextHash: hashOf(refreshToken) },
    );
    if (!session) throw signedOut();
    await noteSeen(session.userId);
    return { userId: session.userId, accessToken: accessTokenFor(session.id), refreshToken };
  }

  /** Ends a session, and with it both of its tokens. An unknown token changes nothing. */
  static async close(refreshToken = "") {
    await db.rows("DELETE FROM sessions WHERE $hash IN (refresh_hash, previous_hash)", {
      hash: hashOf(refreshToken),
    });
  }

  /** Ends all of a user's sessions, except the one with the id `keep`. */
  static async closeAll(userId, keep = null) {
    await db.rows("DELETE FROM sessions WHERE user_id = $userId AND id IS DISTINCT FROM $keep", {
      userId,
      keep,
    });
  }
}

module.exports = SessionService;
