// A real SMTP server on loopback, which a test can make refuse, hang or go away.

const { once } = require("node:events");
const { text: readText } = require("node:stream/consumers");
const { SMTPServer } = require("smtp-server");

function refusal(reply) {
  if (!reply) return null;
  return Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
}

/** The plain text or the HTML of a mail, decoded. */
function partOf(raw, type) {
  const [, headers, body] = raw.match(
    new RegExp(`Content-Type: text/${type}(.*?)\r\n\r\n(.*?)\r\n--`, "s"),
  );
  if (headers.includes("base64")) return Buffer.from(body, "base64").toString();
  if (!headers.includes("quoted-printable")) return body;
  return decodeURIComponent(
    body.replaceAll("=\r\n", "").replaceAll("%", "%25").replaceAll("=", "%"),
  );
}

/**
 * `replies` may have `auth`, `from`, `to` and `data`. Each gets the address concerned, may wait, and
 * gives a refusal such as "550 No such user", or nothing.
 */
class MailServer {
  inbox = [];
  replies = {};
  #port = 0;
  #smtp;

  get url() {
    return `smtp://office:secret@127.0.0.1:${this.#port}`;
  }

  async start() {
    const answer = async (step, address) => refusal(await this.replies[step]?.(address));
    this.#smtp = new SMTPServer({
      disabledCommands: ["STARTTLS"],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      closeTimeout: 1,
      onAuth: async ({ username: user }, session, done) => done(await answer("auth"), { user }),
      onMailFrom: async ({ address }, session, done) => done(await answer("from", address)),
      onRcptTo: async ({ address }, session, done) => done(await answer("to", address)),
      onData: async (stream, { envelope }, done) => {
        const raw = await readText(stream).catch(() => null);
        if (!raw) return done(refusal("451 Cut short"));
        const to = envelope.rcptTo.map(({ address }) => address).join();
        const refused = await answer("data", to);
        if (refused) return done(refused);
        const [text, html] = [partOf(raw, "plain"), partOf(raw, "html")];
        const code = text.match(/\/(?:invite|reset)\/(\w+)/)?.[1];
        this.inbox.push({ to, headers: raw.split("\r\n\r\n")[0], text, html, code });
        return done();
      },
    }).on("error", () => {});
    await once(this.#smtp.listen(this.#port, "127.0.0.1"), "listening");
    this.#port = this.#smtp.server.address().port;
    return this;
  }

  /** `start` brings it back on the same port. */
  stop() {
    return new Promise((resolve) => this.#smtp.close(resolve));
  }

  /** Takes no message until `release` is called. `reached` settles when one is waiting. */
  hang() {
    const held = {};
    const released = new Promise((resolve) => (held.release = resolve));
    held.reached = new Promise((resolve) => {
      this.replies.data = () => {
        resolve();
        return released;
      };
    });
    return held;
  }
}

module.exports = MailServer;
