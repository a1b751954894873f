// The messages that PushChannel has recorded for the caller.

const { z } = require("zod");
const { LIMITS } = require("../../../../rules/limits");
const MessageSerializer = require("../../../serializers/MessageSerializer");
const MessageService = require("../../../services/messages/MessageService");
const { id } = require("../../fields");
const { EVERY_ROLE, guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();

router.get(
  "/messages",
  { summary: "List your newest messages", roles: EVERY_ROLE },
  async ({ caller }) => {
    const { messages, unread } = await MessageService.list(caller);
    return {
      messages: messages.map((each) => MessageSerializer.forRecipient(each, caller)),
      unread,
    };
  },
);

router.post(
  "/messages/read",
  {
    summary: "Mark some or all of your messages read",
    roles: EVERY_ROLE,
    body: z.object({ ids: z.array(id).max(LIMITS.pageRows).optional() }),
  },
  ({ caller, body }) => MessageService.markRead(caller, body.ids),
);

module.exports = router;
