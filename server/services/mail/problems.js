// Why a mail was not taken. Servers give 550 for an unknown mailbox, a spent quota and a missing
// sign-in alike, so the cause is read from the enhanced status (RFC 3463) and the words after it.

const FULL_MAILBOX = /\b[45]\.2\.2\b|(mailbox|inbox)( is)? (full|over quota)/i;
const QUOTA = /\b5\.4\.5\b|quota|\blimit|too many|throttl|exceeded/i;
const NOT_SIGNED_IN = /^53[045]\b|authenticat|relay(ing)? (access )?(denied|not)|to relay/i;
const BAD_SENDER = /\b5\.1\.[78]\b|\bsender\b/i;
const BAD_ADDRESS = [
  /\b5\.1\.([1-46]|10)\b/,
  /(no such|unknown|invalid|bad|unroute?able) (user|mailbox|recipient|address|domain)/i,
  /(user|mailbox|recipient|address|account) (is )?(unknown|not found|disabled|does ?n.t exist)/i,
];

/**
 * @param {Error} error As nodemailer gives it.
 * @returns {"address" | "refused" | "quota" | "settings" | "outage"}
 */
function problemOf({ code, command, response = "", responseCode }) {
  const words = response.replace(/\S+@\S+/g, "");
  if (code === "EAUTH") return "settings";
  // With no reply, it is nodemailer that found the address unusable.
  if (!responseCode) return code === "EENVELOPE" ? "refused" : "outage";
  if (FULL_MAILBOX.test(words)) return "refused";
  if (QUOTA.test(words)) return "quota";
  if (NOT_SIGNED_IN.test(words)) return "settings";

  const isPermanent = responseCode >= 500;
  if (responseCode === 421 || !["RCPT TO", "DATA"].includes(command)) {
    return isPermanent ? "settings" : "outage";
  }
  if (!isPermanent || command === "DATA") return "refused";
  if (BAD_SENDER.test(words)) return "settings";
  return BAD_ADDRESS.some((pattern) => pattern.test(words)) ? "address" : "refused";
}

/** Whether the next mail would meet this problem too. */
const meetsEveryMail = (problem) => ["quota", "settings", "outage"].includes(problem);

module.exports = { problemOf, meetsEveryMail };
