const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

const PART =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf a ph';

test.each([PART, PART.slice(0, 30), ""])(
  "an upload cut to %j is to be sent again",
  async (body) => {
    const { owner } = await makeSite();
    const reply = await owner.post("/media").type("multipart/form-data; boundary=b").send(body);
    expect([reply.status, reply.body.code]).toEqual([408, "uploadCut"]);
  },
);
