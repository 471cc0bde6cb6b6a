-- Up Migration
-- The edits that have been received, so that a repeated request changes nothing.
CREATE TABLE applied_mutations (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  record_id uuid NOT NULL,
  mutation_id text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, record_id, mutation_id)
);

-- Down Migration
DROP TABLE applied_mutations;
