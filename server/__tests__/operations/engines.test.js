const semver = require("semver");
const { packages } = require("../../../package-lock.json");
const { engines } = require("../../../package.json");

test.each(engines.node.split(" || "))(
  "every locked package runs on the first Node of %s",
  (range) => {
    const first = semver.minVersion(range);
    const refusing = Object.entries(packages).filter(
      ([, { engines: wants, optional }]) =>
        !optional && wants?.node && !semver.satisfies(first, wants.node),
    );
    expect(refusing.map(([name]) => name)).toEqual([]);
  },
);
