// When each scheduled job is next due, and whether some process is running it.

exports.up = (run) =>
  run(`
    CREATE TABLE scheduled_work (
      name text PRIMARY KEY,
      due_at timestamptz NOT NULL,
      claimed_until timestamptz
    );
  `);
