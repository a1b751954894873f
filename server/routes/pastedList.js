// The part of a route's declaration that takes a pasted list as its text/csv body.

const express = require("express");
const { LIMITS } = require("../../rules/limits");

const pastedList = {
  consumes: "text/csv",
  before: [express.text({ type: () => true, limit: LIMITS.bodyBytes })],
};

const listIn = (req) => req.body ?? "";

module.exports = { pastedList, listIn };
