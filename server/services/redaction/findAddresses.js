// Finds the ways to reach or identify someone that are not phone numbers: emails, links, chat
// handles and identity card numbers. Every repeat is bounded, which keeps the search linear.

const { GRAMMAR } = require("./grammar");
const { isRepairWord } = require("./vocabulary");

const pattern = (...parts) => new RegExp(parts.join(""), "g");
const { raw } = String;

const bracketed = (word) => raw` {0,2}[([{<] ?${word} ?[)\]}>] {0,2}`;
const SPELLED_DOT = raw`(?:${bracketed(raw`(?:dot|\.)`)}|[ _-]dot[ _-])`;
const ANY_DOT = raw`(?:${SPELLED_DOT}| ?[.,] ?)`;
const ANY_AT = raw`(?:${bracketed("(?:at|@)")}|[ _-]at[ _-]|\s{0,2}@\s{0,2})`;
const LABEL = "[a-z0-9-]{1,63}";
const PROVIDER = "(?:gmail|googlemail|hotmail|yahoo|ymail|outlook|icloud|singnet|protonmail)";
const ENDING = raw`(?:com|net|org|edu|gov|sg|io|cn|biz|co(?=\.| dot ))(?![a-z])`;
const COUNTRY = raw`(?:(?:\.|${SPELLED_DOT})[a-z]{2}(?![a-z]))?`;

// Owners write "leak @ sink" and "crack at door", so a loose spelling needs a domain that is
// plainly one. The mailbox is then read backwards from it.
const DOMAIN = pattern(
  raw`(?:@|${bracketed("at")})(?:${LABEL}(?:\.|${SPELLED_DOT})){1,5}[a-z]{2,24}`,
  raw`|${ANY_AT}(?:${LABEL}(?:\.|${SPELLED_DOT})){1,4}${ENDING}${COUNTRY}`,
  raw`|${ANY_AT}${LABEL}${ANY_DOT}com(?![a-z])${COUNTRY}`,
  raw`|${ANY_AT}${PROVIDER}(?![a-z])(?:(?:${ANY_DOT}| )${ENDING}${COUNTRY})?`,
);
const MAILBOX = new RegExp(
  raw`(?<=((?:[\w.+'%-]{1,64}(?:${SPELLED_DOT}| underscore )){0,4}[\w.+'%-]{1,64}))`,
  "y",
);

// Any link may name its sender, as a shared album does, so all of them go.
const LINK = pattern(
  raw`(?:https?://|(?<![a-z])www\.|(?<![a-z])(?:mailto|skype|viber|whatsapp|tg):(?=[^\s\d+])`,
  raw`|(?<![a-z])(?:[a-z]{1,10}\.)?(?:(?:wa|t|m|fb|ig|line|zalo|signal|telegram)\.me|wa\.link|lin\.ee`,
  raw`|(?:whatsapp|facebook|fb|instagram|linkedin|tiktok|twitter|x|wechat|google)\.com`,
  raw`|discord\.gg|bit\.ly|goo\.gl) ?/ ?)[!-~]*[\w/=]`,
);

const APP = raw`(?<![a-z])(?:telegram|tele|tg|wechat|weixin|wx|instagram|insta|ig|facebook|fb|skype|kakao|tiktok|discord|line(?= id))(?![a-z])|微信号?`;
const APP_HANDLE = pattern(
  raw`(?:${APP})((?: (?:id|handle|username|user|name|me|is|at|on)(?![a-z])){0,3} ?[:=是-]? ?)`,
  raw`(@?[a-z][\w.-]{2,31})`,
);
const AT_HANDLE = /(?<![\w@])@([a-z][\w.]{2,30}\w)/g;

const IDENTITY_CARD = /(?<![a-z0-9-])[stfgm]\d{7}[a-z](?![a-z0-9])/g;

/** "kitchen" and "bedroom2" are places; "weiming" and "tile_king" are not. */
function isPlainWord(handle) {
  const word = handle.replace(/\d?(?:\..*)?$/, "");
  return GRAMMAR.has(word) || isRepairWord(word);
}

function findAddresses({ lower }) {
  const spans = [];
  const add = ({ 0: found, index }, length = found.length) =>
    spans.push([index + found.length - length, index + found.length]);

  for (const domain of lower.matchAll(DOMAIN)) {
    MAILBOX.lastIndex = domain.index;
    add(domain, domain[0].length + (MAILBOX.exec(lower)?.[1].length ?? 0));
  }
  for (const link of lower.matchAll(LINK)) add(link);
  for (const card of lower.matchAll(IDENTITY_CARD)) add(card);
  for (const handle of lower.matchAll(AT_HANDLE)) if (!isPlainWord(handle[1])) add(handle);
  for (const match of lower.matchAll(APP_HANDLE)) {
    const [, lead, handle] = match;
    const announced = /id|handle|name|[:=]/.test(lead) || handle[0] === "@";
    if (announced || !isPlainWord(handle)) add(match, handle.length);
  }
  return spans;
}

module.exports = findAddresses;
