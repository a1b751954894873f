// An owner's notice that they will have the work done themselves. Staff keep the record of it.

const { OPEN } = require("./terms");

const by = (role, { isCommon }) => role === "staff" && !isCommon;

module.exports = {
  recordNotice: {
    by,
    from: OPEN,
    anyRound: true,
    change: (defect, { noticeOn, noticeCents }) => ({ noticeOn, noticeCents }),
    soAlready: (defect, { noticeOn, noticeCents }) =>
      defect.noticeOn === noticeOn && defect.noticeCents === noticeCents,
  },

  removeNotice: {
    by,
    from: OPEN,
    anyRound: true,
    change: () => ({ noticeOn: null, noticeCents: null }),
    soAlready: ({ noticeOn }) => !noticeOn,
  },
};
