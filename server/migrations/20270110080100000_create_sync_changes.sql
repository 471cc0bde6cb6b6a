-- Up Migration
-- The latest change of each synced record. Rows with is_deleted are the tombstones.
CREATE TABLE sync_changes (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  collection text NOT NULL,
  record_id uuid NOT NULL,
  version bigint NOT NULL,
  is_deleted boolean NOT NULL,
  PRIMARY KEY (owner_id, collection, record_id),
  UNIQUE (owner_id, version)
);

-- Row trigger. Arguments: the collection name, and the column that identifies the record.
-- The owner's row lock is held until commit, so versions are assigned in commit order.
CREATE FUNCTION record_sync_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_row jsonb := to_jsonb(COALESCE(NEW, OLD));
  changed_owner_id uuid := changed_row ->> 'owner_id';
BEGIN
  PERFORM FROM users WHERE id = changed_owner_id FOR NO KEY UPDATE;
  -- The owner is absent while an account deletion cascades.
  IF FOUND THEN
    INSERT INTO sync_changes (owner_id, collection, record_id, version, is_deleted)
    SELECT changed_owner_id, TG_ARGV[0], (changed_row ->> TG_ARGV[1])::uuid,
           COALESCE(max(version), 0) + 1, TG_OP = 'DELETE'
    FROM sync_changes WHERE owner_id = changed_owner_id
    ON CONFLICT (owner_id, collection, record_id)
    DO UPDATE SET version = excluded.version, is_deleted = excluded.is_deleted;
  END IF;
  RETURN NULL;
END $$;

-- Down Migration
DROP FUNCTION record_sync_change;
DROP TABLE sync_changes;
