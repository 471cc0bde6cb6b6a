-- Up Migration
CREATE TABLE email_logs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  appointment_id uuid NOT NULL REFERENCES appointments ON DELETE CASCADE,
  recipient text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('confirm', 'cancel', 'reschedule', 'reminder')),
  state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'sent', 'failed')),
  attempts integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON email_logs (appointment_id);

-- Down Migration
DROP TABLE email_logs;
