// Stores people's choices about the words that a contractor reads. The audit entry is permanent, so it
// holds none of the words.

const WordingService = require("../WordingService");

const choosing = (hidden) => ({
  follow: ({ after, facts: { words } }, { caller }) => ({
    detail: { count: words.length },
    write: () => WordingService.choose(caller, after.id, words, hidden),
  }),
});

module.exports = {
  hideWords: choosing(true),
  uncoverWords: choosing(false),

  rewordText: {
    follow: ({ after, facts: { textId, note } }, { caller }) => ({
      note: null,
      detail: { textId, undone: !note },
      write: () => WordingService.reword(caller, after.id, textId, note),
    }),
  },
};
