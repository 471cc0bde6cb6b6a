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

-- Down Migration
DROP TABLE studios;
