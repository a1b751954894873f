// Requests by which contractor and owner agree a visit.

const { z } = require("zod");
const { MOST_TIMES, WANTED_TIME_LABELS } = require("../../../rules/visitOffers");
const { oneOf } = require("../defectFields");
const { instant } = require("../fields");

const callOff = z.boolean().optional();
const wanted = z.array(oneOf(WANTED_TIME_LABELS)).max(Object.keys(WANTED_TIME_LABELS).length);

module.exports = {
  offerVisit: { fields: { times: z.array(instant).min(1).max(MOST_TIMES), callOff } },
  acceptVisit: { fields: { visitAt: instant } },
  askOtherTimes: { fields: { wanted: wanted.optional(), callOff } },
};
