CREATE INDEX ON questions (type) WHERE reserved AND NOT retired;

CREATE TABLE reasoning_items (
  id text PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('MSR', 'TA', 'GI', 'TPA')),
  set_id text,
  difficulty double precision NOT NULL CHECK (difficulty BETWEEN -3 AND 3),
  exhibits jsonb NOT NULL,
  stem text NOT NULL,
  parts jsonb NOT NULL,
  explanation text NOT NULL,
  graphics jsonb,
  checksum text NOT NULL,
  retired boolean NOT NULL DEFAULT false
);

CREATE TABLE practice_tests (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('in_progress', 'paused', 'finished', 'abandoned')),
  started_at timestamptz NOT NULL,
  section_index integer NOT NULL,
  -- Moves later by the length of a pause, so the section's clock is always measured from it.
  section_starts_at timestamptz NOT NULL,
  last_active_at timestamptz NOT NULL,
  pause_used boolean NOT NULL,
  pause_ids jsonb NOT NULL,
  paused_at timestamptz,
  -- When the test ends if the learner does nothing more.
  final_deadline timestamptz NOT NULL,
  ended_at timestamptz,
  abandon_reason text CHECK (abandon_reason IN ('second_pause', 'pause_too_long', 'quit')),
  reviewed_at timestamptz,
  essay_prompt jsonb NOT NULL,
  essay_body text NOT NULL,
  essay_id uuid REFERENCES essays ON DELETE SET NULL,
  ir_score integer,
  quant_scaled integer,
  verbal_scaled integer,
  total_score integer,
  total_low integer,
  total_high integer,
  CHECK ((status = 'finished') = (total_score IS NOT NULL))
);
CREATE UNIQUE INDEX one_live_test ON practice_tests (user_id)
  WHERE status IN ('in_progress', 'paused');
CREATE INDEX ON practice_tests (final_deadline) WHERE status IN ('in_progress', 'paused');
CREATE INDEX ON practice_tests (user_id, started_at);
CREATE INDEX ON practice_tests (essay_id);

-- One question as a test showed it. `question_id` is in `questions` or `reasoning_items`. The fields
-- that selection and scoring read are copies, so an import during a test does not move its score.
CREATE TABLE test_items (
  test_id uuid NOT NULL REFERENCES practice_tests ON DELETE CASCADE,
  section_id text NOT NULL,
  number integer NOT NULL,
  question_id text NOT NULL,
  type text NOT NULL,
  topic_id text,
  family_id text NOT NULL,
  set_id text,
  difficulty double precision NOT NULL,
  responses jsonb,
  correct boolean,
  seconds_spent integer,
  answered_at timestamptz,
  PRIMARY KEY (test_id, section_id, number)
);
