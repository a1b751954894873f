// Answers a request with the covered copy of a photo.

const CopyService = require("../services/covers/CopyService");
const sendImage = require("./sendImage");

module.exports = async function sendCopy(res, copyKey, size) {
  const copy = await CopyService.whenRead(copyKey);
  if (copy.covers.length === 0) await sendImage(res, copy.storageKey, size);
  else res.type("jpeg").send(await CopyService.draw(copy, size));
};
