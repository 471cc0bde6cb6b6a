-- Up Migration
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE availability (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  weekly jsonb NOT NULL,
  slot_minutes integer NOT NULL,
  buffer_minutes integer NOT NULL,
  timezone text NOT NULL,
  accepting_bookings boolean NOT NULL,
  time_off jsonb NOT NULL,
  minimum_notice_hours integer NOT NULL,
  booking_window_days integer NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON availability
FOR EACH ROW EXECUTE FUNCTION record_sync_change('availability', 'owner_id');

CREATE TABLE appointments (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid,
  service_id uuid,
  service_name text NOT NULL,
  price_text text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('requested', 'confirmed', 'cancelled', 'done', 'no-show')),
  source text NOT NULL CHECK (source IN ('app', 'studio')),
  consultation_id uuid,
  look_id uuid,
  map_id uuid,
  notes text NOT NULL DEFAULT '',
  external_event_ids jsonb NOT NULL DEFAULT '{}',
  -- The iCalendar SEQUENCE; it increases when the time or the status changes.
  sequence integer NOT NULL DEFAULT 0,
  -- What a studio visitor typed. Pages and mails to the visitor show these, not the client record.
  visitor_name text,
  visitor_email text,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, id),
  FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id) ON DELETE SET NULL (client_id),
  FOREIGN KEY (owner_id, service_id) REFERENCES services (owner_id, id) ON DELETE SET NULL (service_id),
  FOREIGN KEY (owner_id, consultation_id) REFERENCES consultations (owner_id, id) ON DELETE SET NULL (consultation_id),
  FOREIGN KEY (owner_id, look_id) REFERENCES looks (owner_id, id) ON DELETE SET NULL (look_id),
  FOREIGN KEY (owner_id, map_id) REFERENCES lash_maps (owner_id, id) ON DELETE SET NULL (map_id),
  EXCLUDE USING gist (owner_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status <> 'cancelled')
);
CREATE INDEX ON appointments (owner_id, starts_at);
CREATE INDEX ON appointments (owner_id, client_id);
CREATE INDEX ON appointments (owner_id, service_id);
CREATE INDEX ON appointments (owner_id, consultation_id);
CREATE INDEX ON appointments (owner_id, look_id);
CREATE INDEX ON appointments (owner_id, map_id);
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON appointments
FOR EACH ROW EXECUTE FUNCTION record_sync_change('appointments', 'id');

-- Down Migration
DROP TABLE appointments, availability;
