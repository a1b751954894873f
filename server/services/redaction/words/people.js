// Titles, the small words inside names, and the names that are common enough in Singapore to be
// recognised after a title without their capital letter.

const wordSet = require("./wordSet");

/** Almost always followed by a name. */
const TITLES = wordSet(`
  mr mrs mdm madam madame mister prof professor encik cik puan tuan datuk dato datin haji hajjah
  hj hjh
  thiru thirumathi tmt selvi shri smt திரு திருமதி செல்வி செல்வன்
`);

/** Also ordinary words or trade shorthand: "miss a spot", "MS railing", "DR window", "en suite". */
const DOUBTFUL_TITLES = wordSet("ms miss mx dr doctor en pn sir uncle auntie aunty kak pak");

/** They join the parts of a name and identify nobody. */
const PARTICLES = wordSet(`
  bin binte binti bte bt ibn al el s o d a l p so do anak van von der den de del da di du la le nee
`);

const COMPANY_WORDS = wordSet(`
  pte ltd llp llc inc co corp sdn bhd private limited company holding holdings investment
  investments property properties capital group trust trading enterprise enterprises estate realty
  ventures international singapore asia
`);

/** Before an "@" these name an office, not a person. */
const ROLE_MAILBOXES = wordSet(
  "info admin sales hello mail email enquiry enquiries accounts support",
);

const COMMON_NAMES = wordSet(`
  ah ai ang aw bee beng boon chai chan chang chee chen cheng cheong chew chia chin chiu cho chong
  choo choon chow chu chua chuan chun ee eng fang fen feng fong foo fook fu gan gao geok goh guan
  guo han hao heng hian hin ho hock hong hoon hu hua huang huat hui hwee jia jie jin jing joo kai
  kang keng keong khoo kiat kim koh kok kong kow kuan kwan kwek kwok lai lam lan lau lee leng leong
  leow li lian liang liew lim lin ling liu lo loh loke long low lu lum luo mei meng ming mok neo ng
  ning oh ong ooi pang peh pei peng phua ping poh poon qi qing quah quek seah see seet seng seow
  shu sia siew sim siong soh soo swee tai tam tan tang tay teck tee teh teng teo tham tng toh tong
  wah wai wan wang wee wei wen wong woo wu xiao xin xu yan yang yap yee yen yeo yeoh yeow yew yi
  ying yip yong yu yuen zhang zhao zheng zhou zhu
  abdul abdullah ahmad aisha ali aziz farah fatimah hassan hussein ibrahim ismail mohamed mohammad
  mohd muhammad nur nurul omar osman rahim rahman siti yusof
  anand devi gupta kaur khan krishnan kumar lakshmi menon muthu nair patel pillai priya raj raja
  rajan raju ram rao ravi reddy sharma singh suresh
  cruz david john jones lopez maria mary nguyen peter santos sarah smith
`);

module.exports = {
  TITLES,
  DOUBTFUL_TITLES,
  PARTICLES,
  COMPANY_WORDS,
  ROLE_MAILBOXES,
  COMMON_NAMES,
};
