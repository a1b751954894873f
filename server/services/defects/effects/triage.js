// Who hears that a decision was taken back: whoever was told of it.

module.exports = {
  takeBack: {
    follow: ({ before }) => ({
      tell: [
        before.status === "closed"
          ? { to: "owner", kind: "reopened" }
          : { to: "contractor", kind: "removed", defect: { ...before, id: null } },
      ],
    }),
  },
};
