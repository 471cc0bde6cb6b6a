-- Up Migration
CREATE TABLE studios (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  slug text NOT NULL UNIQUE,
  display_name text NOT NULL,
  bio text NOT NULL,
  location text NOT NULL,
  booking_policy text NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON studios
FOR EACH ROW EXECUTE FUNCTION record_sync_change('studio', 'owner_id');

-- Syncs the studio again when its showcase loses a look, as when the look is deleted.
CREATE FUNCTION record_studio_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE studios SET updated_at = updated_at
  WHERE owner_id = OLD.owner_id AND EXISTS (SELECT FROM users WHERE id = OLD.owner_id);
  RETURN NULL;
END $$;

-- media_id and style_id are those of the look when the artist confirmed consent to publish it.
CREATE TABLE showcase_looks (
  owner_id uuid NOT NULL REFERENCES studios ON DELETE CASCADE,
  look_id uuid NOT NULL,
  media_id uuid NOT NULL,
  style_id text,
  sort_index integer NOT NULL,
  PRIMARY KEY (owner_id, look_id),
  FOREIGN KEY (owner_id, look_id) REFERENCES looks (owner_id, id) ON DELETE CASCADE,
  FOREIGN KEY (owner_id, media_id) REFERENCES media (owner_id, id)
);
CREATE TRIGGER record_change AFTER DELETE ON showcase_looks
FOR EACH ROW EXECUTE FUNCTION record_studio_change();
CREATE TRIGGER release_media AFTER DELETE ON showcase_looks
FOR EACH ROW EXECUTE FUNCTION release_media('media_id');

-- The photo of a visitor who has not booked. It is not synced, so the artist does not see it.
CREATE TABLE visitor_analyses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  media_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done', 'failed')),
  error text,
  eye_analysis jsonb,
  created_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (owner_id, media_id) REFERENCES media (owner_id, id)
);
CREATE INDEX ON visitor_analyses (owner_id, media_id);
CREATE TRIGGER release_media AFTER DELETE ON visitor_analyses
FOR EACH ROW EXECUTE FUNCTION release_media('media_id');

-- Down Migration
DROP TABLE visitor_analyses, showcase_looks, studios;
DROP FUNCTION record_studio_change;
