-- Up Migration
CREATE TABLE email_logs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  appointment_id uuid NOT NULL REFERENCES appointments ON DELETE CASCADE,
  recipient text NOT NULL,
  party text NOT NULL CHECK (party IN ('artist', 'client')),
  kind text NOT NULL CHECK (kind IN ('confirm', 'cancel', 'reschedule', 'reminder')),
  state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'sent', 'failed')),
  attempts integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON email_logs (appointment_id);

-- The logs are synced as a field of their appointment, so a change to one changes the appointment.
CREATE FUNCTION touch_logged_appointment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE appointments SET updated_at = clock_timestamp()
  WHERE id = COALESCE(NEW.appointment_id, OLD.appointment_id);
  RETURN NULL;
END $$;

CREATE TRIGGER touch_appointment AFTER INSERT OR UPDATE OR DELETE ON email_logs
FOR EACH ROW EXECUTE FUNCTION touch_logged_appointment();

-- Down Migration
DROP TABLE email_logs;
DROP FUNCTION touch_logged_appointment;
