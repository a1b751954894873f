// A point in the database's history: which transactions had ended by then. Transactions commit out
// of order, so a single number would skip one that began early and ended late.

const { invalid } = require("../../errors");

/** PostgreSQL's snapshot: the oldest unended transaction, the first unbegun, and those under way. */
const SNAPSHOT = /^\d{1,15}:(\d{1,15}):((?:\d{1,15},)*\d{1,15})?$/;

class Moment {
  constructor(snapshot) {
    const parts = SNAPSHOT.exec(snapshot);
    if (!parts) throw invalid("That cursor is not one of ours. Ask again without it.");
    this.cursor = Buffer.from(snapshot).toString("base64url");
    this.next = Number(parts[1]);
    this.underWay = parts[2]?.split(",").map(Number) ?? [];
  }

  static ofCursor(cursor) {
    return new Moment(Buffer.from(cursor, "base64url").toString());
  }

  hasSeen(xid) {
    return xid < this.next && !this.underWay.includes(xid);
  }

  /** Whether every transaction up to `xid` that has ended by `later` had ended by this moment. */
  hasSeenUpTo(xid, later) {
    return xid < this.next && !this.underWay.some((each) => each <= xid && later.hasSeen(each));
  }
}

module.exports = Moment;
