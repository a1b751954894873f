// Short-lived image URLs, each signed for one user.

const { createHmac, timingSafeEqual } = require("node:crypto");
const db = require("../../database");

const LIFETIME_SECONDS = 15 * 60;

const signatureOf = (key, user, expires) =>
  createHmac("sha256", db.signingKey).update(`media ${key} ${user} ${expires}`).digest("base64url");

function linksFor(key, userId) {
  const expires = Math.floor(Date.now() / 1000) + LIFETIME_SECONDS;
  const query = `user=${userId}&expires=${expires}&signature=${signatureOf(key, userId, expires)}`;
  return {
    url: `/api/v1/media/${key}/full?${query}`,
    thumbnailUrl: `/api/v1/media/${key}/thumbnail?${query}`,
    expires,
  };
}

function isLiveLink(key, { user, expires, signature }) {
  const [given, right] = [signature, signatureOf(key, user, expires)].map((s) => Buffer.from(s));
  return (
    expires * 1000 > Date.now() && given.length === right.length && timingSafeEqual(given, right)
  );
}

module.exports = { linksFor, isLiveLink };
