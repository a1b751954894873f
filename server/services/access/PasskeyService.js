// Passkeys: the options that start each ceremony, and the checks on what the device sends back.

const { randomUUID } = require("node:crypto");
const webauthn = require("@simplewebauthn/server");
const { decodeAttestationObject, isoBase64URL } = require("@simplewebauthn/server/helpers");
const { t } = require("../../../rules/language");
const { publicOrigin, settings } = require("../../config/settings");
const db = require("../../database");
const withNamedLock = require("../../database/withNamedLock");
const { conflict, invalid, notFound, unauthorised } = require("../../errors");

const SIGN_IN = "signIn";
const TIMEOUT_MS = 5 * 60_000;
/** EdDSA, ES256 and RS256. */
const ALGORITHMS = [-8, -7, -257];

const relyingParty = () => new URL(publicOrigin()).hostname;

/** An Android app's origin is the hash of its signing certificate. */
const androidOrigin = (fingerprint) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`;

const expected = (challenge) => ({
  expectedChallenge: challenge,
  expectedRPID: relyingParty(),
  expectedOrigin: [publicOrigin(), ...settings.androidFingerprints.map(androidOrigin)],
});

async function remembered(options, purpose, authSubject = null) {
  await db.rows(
    `INSERT INTO passkey_challenges VALUES
       ($challenge, $purpose, $authSubject, now() + interval '${TIMEOUT_MS} milliseconds')`,
    { challenge: options.challenge, purpose, authSubject },
  );
  return options;
}

/** The library throws on whatever it cannot verify; here that is a missing result. */
async function unlessMalformed(verify) {
  try {
    return await verify();
  } catch {
    return undefined;
  }
}

/** Uses up the challenge that a response answers, if it was issued for `purpose`. */
async function takeChallenge({ response }, purpose) {
  const challenge = await unlessMalformed(
    () =>
      JSON.parse(Buffer.from(response.clientDataJSON, "base64url")).challenge.match(/^[\w-]+$/)[0],
  );
  return db.row(
    `DELETE FROM passkey_challenges
     WHERE challenge = $challenge AND purpose = $purpose AND expires_at > now() RETURNING *`,
    { challenge: challenge ?? "", purpose },
  );
}

/** None is asked for, and checking a certificate would fetch whatever addresses it names. */
function carriesCertificate({ response }) {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const format = attestation.get("fmt");
  return (
    format !== "none" && (format !== "packed" || Boolean(attestation.get("attStmt").get("x5c")))
  );
}

class PasskeyService {
  /** Options for signing in with whichever passkey the device holds. */
  static async signInOptions() {
    const options = await webauthn.generateAuthenticationOptions({
      rpID: relyingParty(),
      userVerification: "required",
      timeout: TIMEOUT_MS,
    });
    return remembered(options, SIGN_IN);
  }

  /**
   * Options for making a passkey. The account need not exist yet.
   * @param {string} purpose The id of the user or invite that alone may answer the challenge.
   */
  static async creationOptions(purpose, { id, email, displayName, authSubject = randomUUID() }) {
    const held = id ? await db.models.Passkey.findAll({ where: { userId: id } }) : [];
    const options = await webauthn.generateRegistrationOptions({
      rpName: "Handover",
      rpID: relyingParty(),
      userID: Uint8Array.from(Buffer.from(authSubject)),
      userName: email,
      userDisplayName: displayName ?? email,
      excludeCredentials: held.map(({ credentialId }) => ({ id: credentialId })),
      authenticatorSelection: { residentKey: "required", userVerification: "required" },
      supportedAlgorithmIDs: ALGORITHMS,
      timeout: TIMEOUT_MS,
    });
    return remembered(options, purpose, authSubject);
  }

  /** Checks a new passkey. Returns what `save` takes, and the `authSubject` it was made for. */
  static async verifyNew(purpose, response) {
    const taken = await takeChallenge(response, purpose);
    const result = await unlessMalformed(
      () =>
        !carriesCertificate(response) &&
        webauthn.verifyRegistrationResponse({
          response,
          supportedAlgorithmIDs: ALGORITHMS,
          ...expected(taken.challenge),
        }),
    );
    if (!result?.verified) {
      throw invalid(t("That passkey could not be set up. Try again."), { field: "passkey" });
    }
    const { id, publicKey, counter } = result.registrationInfo.credential;
    const key = isoBase64URL.fromBuffer(publicKey);
    return { authSubject: taken.authSubject, credentialId: id, publicKey: key, counter };
  }

  /** Stores a passkey that `verifyNew` has checked. */
  static async save(userId, { credentialId, publicKey, counter }) {
    const saved = await db.row(
      `INSERT INTO passkeys (user_id, credential_id, public_key, counter)
       VALUES ($userId, $credentialId, $publicKey, $counter) ON CONFLICT DO NOTHING RETURNING *`,
      { userId, credentialId, publicKey, counter },
    );
    if (!saved) throw conflict("passkeyTaken", t("That passkey is already in use."));
    return saved;
  }

  /** The user whose passkey signed a sign-in challenge. */
  static async holderOf(response) {
    const taken = await takeChallenge(response, SIGN_IN);
    const passkey = await db.models.Passkey.findOne({
      where: { credentialId: response.id },
      include: "user",
    });
    const result = await unlessMalformed(() =>
      webauthn.verifyAuthenticationResponse({
        response,
        credential: {
          id: passkey.credentialId,
          publicKey: isoBase64URL.toBuffer(passkey.publicKey),
          counter: Number(passkey.counter),
        },
        ...expected(taken.challenge),
      }),
    );
    if (!result?.verified) {
      throw unauthorised(
        "wrongCredential",
        t("That passkey was not recognised. Use your password."),
      );
    }
    await passkey.update({ counter: result.authenticationInfo.newCounter, lastUsedAt: new Date() });
    return passkey.user;
  }

  static list(caller) {
    return db.models.Passkey.findAll({ where: { userId: caller.id }, order: ["createdAt"] });
  }

  /** Removes one of the caller's passkeys, unless it is their only way in. */
  static remove(caller, id) {
    return withNamedLock(`passkeys:${caller.id}`, async () => {
      const { Passkey, User } = db.models;
      const userId = caller.id;
      if ((await Passkey.destroy({ where: { id, userId } })) === 0) throw notFound("passkey");
      const { passwordHash } = await User.findByPk(userId);
      if (!passwordHash && (await Passkey.count({ where: { userId } })) === 0) {
        throw conflict(
          "lastCredential",
          t("Set a password first, or you could not sign in again."),
        );
      }
    });
  }
}

module.exports = PasskeyService;
