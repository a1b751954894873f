// The log of what each transaction touched, and the triggers that write it. It has a schema of its
// own, outside migrations and backups, and is made afresh whenever its definition changes.

const { createHash } = require("node:crypto");
const { WATCHED, BOOKKEEPING } = require("./watchedTables");

const CHANNEL = "handover_changes";
/** More changes than this are not listed one by one. */
const MOST_LISTED = 100;

/** For the rest of a transaction that fills an empty database, which no app can be showing. */
const PAUSE_CHANGE_LOG = "SET LOCAL change_log.paused = 'yes'";

const EVENTS = {
  INSERT: { tables: "NEW TABLE AS new_rows", rows: "new_rows" },
  DELETE: { tables: "OLD TABLE AS old_rows", rows: "old_rows" },
  UPDATE: {
    tables: "OLD TABLE AS old_rows NEW TABLE AS new_rows",
    rows: "(TABLE old_rows UNION ALL TABLE new_rows)",
  },
};

const recording = ({ kind, audiences, id, join = "" }, rows) => `
  INSERT INTO change_log.entries (kind, audience, ids)
  SELECT '${kind}', told.audience,
    ${id ? `(array_agg(DISTINCT ${id}))[:${MOST_LISTED + 1}]` : "NULL"}
  FROM ${rows} r ${join}, unnest(${audiences}) told (audience)
  WHERE told.audience IS NOT NULL GROUP BY told.audience;
  IF FOUND THEN NOTIFY ${CHANNEL}, '${kind}'; END IF;`;

const unlessOnly = (columns) => `
  PERFORM FROM (SELECT to_jsonb(r) - '{${columns}}'::text[] FROM new_rows r
    EXCEPT SELECT to_jsonb(r) - '{${columns}}'::text[] FROM old_rows r) changed;
  IF NOT FOUND THEN RETURN NULL; END IF;`;

function trigger(table, event) {
  const changes = WATCHED[table].filter(({ only = event }) => only === event);
  if (changes.length === 0) return "";
  const name = `change_log.${table}_${event}`;
  return `
    CREATE FUNCTION ${name}() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      ${event === "UPDATE" && BOOKKEEPING[table] ? unlessOnly(BOOKKEEPING[table]) : ""}
      ${changes.map((change) => recording(change, EVENTS[event].rows)).join("")}
      RETURN NULL;
    END $$;
    CREATE TRIGGER log_${event} AFTER ${event} ON ${table} REFERENCING ${EVENTS[event].tables}
      FOR EACH STATEMENT WHEN (current_setting('change_log.paused', true) IS DISTINCT FROM 'yes')
      EXECUTE FUNCTION ${name}();`;
}

const triggersOf = (table) => Object.keys(EVENTS).map((event) => trigger(table, event));

const DEFINITION = `
  CREATE SCHEMA change_log;
  CREATE TABLE change_log.entries (
    xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
    kind text NOT NULL,
    audience text NOT NULL,
    ids uuid[]
  );
  CREATE INDEX ON change_log.entries (xid);
  -- Entries of this transaction and earlier ones may be missing.
  CREATE TABLE change_log.horizon AS SELECT pg_current_xact_id() AS xid;
  ${Object.keys(WATCHED).flatMap(triggersOf).join("")}`;

const FINGERPRINT = createHash("sha256").update(DEFINITION).digest("hex");

/** A migration runs without the triggers, which may name columns that it is about to change. */
const dropChangeLog = (run) => run("DROP SCHEMA IF EXISTS change_log CASCADE");

async function ensureChangeLog(db, run) {
  // A copy made by pg_dump has another oid, and transaction ids that mean nothing where it now is.
  const stamp = `'${FINGERPRINT} ' || oid`;
  const schema = "pg_namespace WHERE nspname = 'change_log'";
  if (await db.row(`SELECT FROM ${schema} AND obj_description(oid, 'pg_namespace') = ${stamp}`)) {
    return;
  }
  await dropChangeLog(run);
  await run(DEFINITION);
  const made = await db.row(`SELECT ${stamp} AS stamp FROM ${schema}`);
  await run(`COMMENT ON SCHEMA change_log IS '${made.stamp}'`);
}

module.exports = { CHANNEL, MOST_LISTED, PAUSE_CHANGE_LOG, dropChangeLog, ensureChangeLog };
