// What each action's request holds: its `fields`, and `bulk` if it can be taken on many defects at
// once. That is true, or else the fewer fields that it then takes.

module.exports = require("../../gatherFolder")(__dirname);
