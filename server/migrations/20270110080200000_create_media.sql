-- Up Migration
CREATE TABLE media (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, id)
);

CREATE FUNCTION enqueue_media_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.remove_job('delete_unreferenced_media:' || OLD.id);
  PERFORM graphile_worker.add_job('delete_media_files', json_build_object('mediaId', OLD.id));
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_file_deletion AFTER DELETE ON media
FOR EACH ROW EXECUTE FUNCTION enqueue_media_file_deletion();

-- The foreign keys to media are the reference count: any remaining reference keeps the row.
CREATE FUNCTION delete_media_if_unreferenced(media_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM media WHERE id = media_id;
EXCEPTION WHEN foreign_key_violation THEN
  RETURN;
END $$;

-- Row trigger for tables that refer to media. Argument: the referring column.
CREATE FUNCTION release_media() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM delete_media_if_unreferenced((to_jsonb(OLD) ->> TG_ARGV[0])::uuid);
  RETURN NULL;
END $$;

-- Down Migration
DROP TABLE media;
DROP FUNCTION release_media, delete_media_if_unreferenced, enqueue_media_file_deletion;
