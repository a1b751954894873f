// The contractor's copy of each photo, and the queue of photos whose writing is still to be found.

exports.up = (run) =>
  run(`
    DROP VIEW IF EXISTS contractor_jobs;

    ALTER TABLE media
      -- Names the photo with its covers on. Only for a contractor's own photo is it the storage key.
      ADD copy_key uuid NOT NULL DEFAULT gen_random_uuid(),
      ADD covers jsonb NOT NULL DEFAULT '[]',
      ADD reading text NOT NULL DEFAULT 'waiting' CHECK (reading IN ('waiting', 'done', 'failed')),
      ADD withheld boolean NOT NULL DEFAULT false;
    UPDATE media SET copy_key = storage_key, reading = 'done'
    WHERE uploaded_by IN (SELECT id FROM users WHERE role = 'contractor');
    UPDATE media SET withheld = true
    WHERE storage_key IN (SELECT storage_key FROM photos WHERE withheld);
    ALTER TABLE photos DROP withheld;
    CREATE UNIQUE INDEX media_copies ON media (copy_key);
    CREATE INDEX media_hidden ON media (storage_key) WHERE withheld OR covers <> '[]';

    CREATE TABLE unread_photos (
      storage_key uuid PRIMARY KEY REFERENCES media ON DELETE CASCADE,
      -- 0 if someone has asked for it, 1 if its job is assigned, and otherwise 2.
      turn smallint NOT NULL,
      queued_at timestamptz NOT NULL DEFAULT now(),
      failures int NOT NULL DEFAULT 0,
      -- Set while a process reads it, and after a failure.
      held_until timestamptz NOT NULL DEFAULT '-infinity'
    );
    -- A closed case's photos are read if anyone ever asks for their copies.
    INSERT INTO unread_photos (storage_key, turn)
    SELECT storage_key, CASE WHEN d.status IN ('assigned', 'inProgress') THEN 1 ELSE 2 END
    FROM photos p JOIN media m USING (storage_key) JOIN defects d ON d.id = p.defect_id
    WHERE m.reading = 'waiting' AND p.removed_at IS NULL AND d.status <> 'closed';
    CREATE INDEX unread_photos_in_turn ON unread_photos (turn, queued_at);
  `);
