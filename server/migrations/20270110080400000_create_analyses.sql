-- Up Migration
CREATE TABLE analyses (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid,
  photo_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done', 'failed')),
  error text,
  eye_shape text,
  detected_eye_shape text,
  features jsonb NOT NULL DEFAULT '[]',
  recommendations jsonb NOT NULL DEFAULT '[]',
  ranked_style_ids jsonb NOT NULL DEFAULT '[]',
  eyes jsonb NOT NULL DEFAULT '[]',
  measurements jsonb,
  shape_scores jsonb,
  answers jsonb NOT NULL DEFAULT '{}',
  photo_quality_warnings jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, id),
  FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id) ON DELETE CASCADE,
  FOREIGN KEY (owner_id, photo_id) REFERENCES photos (owner_id, id) ON DELETE CASCADE
);
CREATE INDEX ON analyses (owner_id, client_id);
CREATE INDEX ON analyses (owner_id, photo_id);
CREATE INDEX ON analyses (created_at) WHERE status = 'pending';
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON analyses
FOR EACH ROW EXECUTE FUNCTION record_sync_change('analyses', 'id');

-- Down Migration
DROP TABLE analyses;
