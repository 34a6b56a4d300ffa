-- Lets an exclusion constraint compare uuids. The database's owner may install it.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE tutor_profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  credentials text NOT NULL DEFAULT '',
  bio text NOT NULL DEFAULT '',
  years_teaching integer NOT NULL DEFAULT 0,
  specialities text[] NOT NULL DEFAULT '{}',
  weekly jsonb NOT NULL DEFAULT '[]',
  days_off text[] NOT NULL DEFAULT '{}',
  -- When, and in which zone, `weekly` was last turned into tutor_slots.
  slots_generated_at timestamptz,
  slots_timezone text
);

-- The times that a tutor offers. A slot is booked while one of the tutor's bookings overlaps it.
CREATE TABLE tutor_slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tutor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  minutes integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('strategy', 'academic')),
  UNIQUE (tutor_id, starts_at, kind)
);

-- The slot's fields are copies and `slot_id` is no foreign key, so a booking outlives any edit to
-- the tutor's hours.
CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  slot_id uuid NOT NULL,
  tutor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  learner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('strategy', 'academic')),
  minutes integer NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('booked', 'cancelled', 'completed', 'no_show')),
  video_session_name text NOT NULL,
  is_trial_session boolean NOT NULL,
  note text NOT NULL,
  learner_joined_at timestamptz,
  tutor_joined_at timestamptz,
  cancel_cause text
    CHECK (cancel_cause IN ('learner', 'tutor', 'rescheduled', 'tutor_absent', 'video_unavailable')),
  cancel_reason text NOT NULL DEFAULT '',
  tutor_notes text NOT NULL DEFAULT '',
  focus_topic_ids text[] NOT NULL DEFAULT '{}',
  rating integer CHECK (rating BETWEEN 1 AND 5),
  created_at timestamptz NOT NULL,
  EXCLUDE USING gist (tutor_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status = 'booked'),
  EXCLUDE USING gist (learner_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status = 'booked')
);
CREATE INDEX ON bookings (learner_id, starts_at, id);
CREATE INDEX ON bookings (tutor_id, starts_at, id);
CREATE INDEX ON bookings (starts_at) WHERE status = 'booked';
CREATE INDEX ON bookings (tutor_id, rating) WHERE rating IS NOT NULL;
