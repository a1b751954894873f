// Why a booking or a unit's handover changed, and which owners have heard of a new holiday.

exports.up = (run) =>
  run(`
    ALTER TABLE handover_changes ADD COLUMN reason text;

    CREATE TABLE holiday_notices (
      booking_id uuid PRIMARY KEY REFERENCES bookings
    );
  `);
