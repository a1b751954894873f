// A passkey held in software. It answers options as a phone would, with real signatures.

const { createHash, generateKeyPairSync, randomBytes, sign } = require("node:crypto");
const { isoCBOR } = require("@simplewebauthn/server/helpers");
const { publicOrigin } = require("../../config/settings");

const PRESENT_AND_VERIFIED = 0x05;
const HOLDS_KEY = 0x40;

const sha256 = (data) => createHash("sha256").update(data).digest();
const encode = (bytes) => Buffer.from(bytes).toString("base64url");
const decode = (text) => Uint8Array.from(Buffer.from(text, "base64url"));
const authData = (rpId, flags, ...rest) =>
  Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0]), ...rest]);

module.exports = function authenticator() {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const id = randomBytes(16);
  const answer = (clientData, parts) => ({
    id: encode(id),
    rawId: encode(id),
    type: "public-key",
    response: { clientDataJSON: encode(clientData), ...parts },
  });

  return {
    create({ challenge, rp }) {
      const { x, y } = publicKey.export({ format: "jwk" });
      const coseKey = new Map()
        .set(1, 2)
        .set(3, -7)
        .set(-1, 1)
        .set(-2, decode(x))
        .set(-3, decode(y));
      const key = [Buffer.alloc(16), Buffer.from([0, id.length]), id, isoCBOR.encode(coseKey)];
      const attestation = new Map()
        .set("fmt", "none")
        .set("attStmt", new Map())
        .set(
          "authData",
          Uint8Array.from(authData(rp.id, PRESENT_AND_VERIFIED | HOLDS_KEY, ...key)),
        );
      const clientData = JSON.stringify({
        type: "webauthn.create",
        challenge,
        origin: publicOrigin(),
      });
      return answer(clientData, { attestationObject: encode(isoCBOR.encode(attestation)) });
    },

    get({ challenge, rpId }, origin = publicOrigin()) {
      const clientData = JSON.stringify({ type: "webauthn.get", challenge, origin });
      const data = authData(rpId, PRESENT_AND_VERIFIED);
      const signature = sign("sha256", Buffer.concat([data, sha256(clientData)]), privateKey);
      return answer(clientData, { authenticatorData: encode(data), signature: encode(signature) });
    },
  };
};
