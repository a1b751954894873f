// Turns a block of words, separated by white space, into a set.

module.exports = (block) => new Set(block.trim().split(/\s+/));
