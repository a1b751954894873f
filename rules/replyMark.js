// The header on every API reply. The app believes none without it, since a Wi-Fi sign-in page or a
// proxy can answer in the server's place, with any status.

module.exports = { REPLY_MARK: "handover-api" };
