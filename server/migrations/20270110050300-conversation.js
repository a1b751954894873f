// Comments and their photos, open questions, disputes, and the case that a duplicate repeats.

exports.up = (run) =>
  run(`
    CREATE TABLE comments (
      id uuid PRIMARY KEY,
      defect_id uuid NOT NULL REFERENCES defects,
      round int NOT NULL,
      kind text NOT NULL CHECK (kind IN ('comment', 'dispute', 'uphold')),
      author_id uuid NOT NULL REFERENCES users,
      author_role text NOT NULL,
      -- A contractor's own firm, which may be the main contractor over the job's.
      firm_id uuid REFERENCES firms,
      addressee text NOT NULL CHECK (addressee IN ('owner', 'contractor', 'staff')),
      question boolean NOT NULL,
      -- The key of a ready question or answer, whose English words are in text.
      ready text,
      text text NOT NULL,
      reworded text,
      reworded_by uuid REFERENCES users,
      -- Null unless it has typed words that a contractor gets.
      masked_text text,
      at timestamptz NOT NULL
    );
    CREATE INDEX comments_of_defect ON comments (defect_id, at);

    ALTER TABLE photos
      ADD comment_id uuid REFERENCES comments,
      DROP CONSTRAINT photos_phase_check,
      ADD CONSTRAINT photos_phase_check CHECK (
        CASE WHEN comment_id IS NULL THEN phase IN ('before', 'after') ELSE phase = 'comment' END);
    CREATE INDEX photos_of_comment ON photos (comment_id) WHERE comment_id IS NOT NULL;

    ALTER TABLE defects ADD questions jsonb, ADD disputed_at timestamptz, ADD duplicate_of uuid;
    -- These must match the queue's filters.
    CREATE INDEX defects_unanswered ON defects (development_id, due_on, case_number)
      WHERE questions IS NOT NULL;
    CREATE INDEX defects_disputed ON defects (development_id, due_on, case_number)
      WHERE disputed_at IS NOT NULL;
    CREATE INDEX defects_waiting ON defects (development_id, due_on, case_number)
      WHERE due_on < 'infinity' OR questions IS NOT NULL OR disputed_at IS NOT NULL;
  `);
