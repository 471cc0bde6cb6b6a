-- Up Migration
-- Every foreign key includes owner_id, so a record cannot refer to another owner's record.
CREATE TABLE clients (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  email text,
  phone text,
  notes text NOT NULL DEFAULT '',
  allergies text NOT NULL DEFAULT '',
  patch_test_date date,
  source text NOT NULL DEFAULT 'manual' CHECK (source IN ('manual', 'studio')),
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, id)
);
CREATE INDEX ON clients (owner_id, email);
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON clients
FOR EACH ROW EXECUTE FUNCTION record_sync_change('clients', 'id');

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid,
  media_id uuid NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, id),
  FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id) ON DELETE CASCADE,
  FOREIGN KEY (owner_id, media_id) REFERENCES media (owner_id, id)
);
CREATE INDEX ON photos (owner_id, client_id);
CREATE INDEX ON photos (owner_id, media_id);
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON photos
FOR EACH ROW EXECUTE FUNCTION record_sync_change('photos', 'id');
CREATE TRIGGER release_media AFTER UPDATE OF media_id OR DELETE ON photos
FOR EACH ROW EXECUTE FUNCTION release_media('media_id');

CREATE TABLE lash_maps (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid,
  name text NOT NULL,
  eye_shape text NOT NULL,
  zones jsonb NOT NULL,
  right_eye_zones jsonb,
  method text NOT NULL,
  texture text NOT NULL,
  overlay_asset text NOT NULL DEFAULT 'standard',
  favourite boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, id),
  FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id) ON DELETE CASCADE
);
CREATE INDEX ON lash_maps (owner_id, client_id);
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON lash_maps
FOR EACH ROW EXECUTE FUNCTION record_sync_change('maps', 'id');

CREATE TABLE looks (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid,
  name text NOT NULL,
  photo_id uuid NOT NULL,
  style_id text,
  map_id uuid,
  transform jsonb NOT NULL,
  drawing jsonb,
  favourite boolean NOT NULL DEFAULT false,
  render_media_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, id),
  FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id) ON DELETE CASCADE,
  FOREIGN KEY (owner_id, photo_id) REFERENCES photos (owner_id, id) ON DELETE CASCADE,
  FOREIGN KEY (owner_id, map_id) REFERENCES lash_maps (owner_id, id) ON DELETE SET NULL (map_id),
  FOREIGN KEY (owner_id, render_media_id) REFERENCES media (owner_id, id)
);
CREATE INDEX ON looks (owner_id, client_id);
CREATE INDEX ON looks (owner_id, photo_id);
CREATE INDEX ON looks (owner_id, map_id);
CREATE INDEX ON looks (owner_id, render_media_id);
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON looks
FOR EACH ROW EXECUTE FUNCTION record_sync_change('looks', 'id');
CREATE TRIGGER release_media AFTER UPDATE OF render_media_id OR DELETE ON looks
FOR EACH ROW EXECUTE FUNCTION release_media('render_media_id');

CREATE TABLE inspirations (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid,
  photo_id uuid NOT NULL,
  note text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, id),
  FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id) ON DELETE CASCADE,
  FOREIGN KEY (owner_id, photo_id) REFERENCES photos (owner_id, id) ON DELETE CASCADE
);
CREATE INDEX ON inspirations (owner_id, client_id);
CREATE INDEX ON inspirations (owner_id, photo_id);
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON inspirations
FOR EACH ROW EXECUTE FUNCTION record_sync_change('inspirations', 'id');

-- Down Migration
DROP TABLE inspirations, looks, lash_maps, photos, clients;
