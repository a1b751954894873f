// The request header by which the app asks for its language. Accept-Language is not used, since
// programs send it without meaning to.

module.exports = { LANGUAGE_HEADER: "handover-language" };
