-- Up Migration
CREATE TABLE services (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  duration_min integer NOT NULL,
  price_text text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, id)
);
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON services
FOR EACH ROW EXECUTE FUNCTION record_sync_change('services', 'id');

CREATE TABLE consultations (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid,
  answers jsonb NOT NULL DEFAULT '{}',
  current_step text NOT NULL DEFAULT 'client',
  photo_id uuid,
  analysis_id uuid,
  style_id text,
  look_id uuid,
  map_id uuid,
  status text NOT NULL CHECK (status IN ('draft', 'submitted', 'complete')),
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, id),
  FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id) ON DELETE CASCADE,
  FOREIGN KEY (owner_id, photo_id) REFERENCES photos (owner_id, id) ON DELETE SET NULL (photo_id),
  FOREIGN KEY (owner_id, analysis_id) REFERENCES analyses (owner_id, id) ON DELETE SET NULL (analysis_id),
  FOREIGN KEY (owner_id, look_id) REFERENCES looks (owner_id, id) ON DELETE SET NULL (look_id),
  FOREIGN KEY (owner_id, map_id) REFERENCES lash_maps (owner_id, id) ON DELETE SET NULL (map_id)
);
CREATE INDEX ON consultations (owner_id, client_id);
CREATE INDEX ON consultations (owner_id, photo_id);
CREATE INDEX ON consultations (owner_id, analysis_id);
CREATE INDEX ON consultations (owner_id, look_id);
CREATE INDEX ON consultations (owner_id, map_id);
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON consultations
FOR EACH ROW EXECUTE FUNCTION record_sync_change('consultations', 'id');

-- Down Migration
DROP TABLE consultations, services;
