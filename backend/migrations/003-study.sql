-- `change_id` is the learner's change counter at the time of the write. Sync pulls by it.

-- The topic, family and difficulty are copies, so correcting a question leaves mastery intact.
CREATE TABLE attempts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  question_id text NOT NULL,
  topic_id text NOT NULL,
  family_id text NOT NULL,
  difficulty double precision NOT NULL,
  chosen_index integer NOT NULL,
  correct boolean NOT NULL,
  seconds_spent integer NOT NULL,
  context text NOT NULL CHECK (context IN ('diagnostic', 'practice', 'lesson', 'test')),
  answered_at timestamptz NOT NULL,
  change_id integer NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON attempts (user_id, change_id);
CREATE INDEX ON attempts (user_id, question_id);
CREATE INDEX ON attempts (user_id, answered_at);

CREATE TABLE mastery (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  topic_id text NOT NULL,
  theta double precision NOT NULL,
  attempts integer NOT NULL,
  correct_count integer NOT NULL,
  seconds_spent integer NOT NULL,
  updated_at timestamptz NOT NULL,
  last_attempt_id text NOT NULL,
  change_id integer NOT NULL,
  PRIMARY KEY (user_id, topic_id)
);

CREATE TABLE lesson_progress (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  lesson_id text NOT NULL REFERENCES lessons,
  step_index integer NOT NULL,
  completed boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  change_id integer NOT NULL,
  PRIMARY KEY (user_id, lesson_id)
);

CREATE TABLE flags (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  question_id text NOT NULL REFERENCES questions,
  flagged boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  change_id integer NOT NULL,
  PRIMARY KEY (user_id, question_id)
);
CREATE INDEX ON flags (user_id, change_id);

CREATE TABLE plan_tasks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  plan_id text NOT NULL,
  date date NOT NULL,
  position integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('lesson', 'set')),
  ref_id text NOT NULL,
  part integer NOT NULL,
  minutes integer NOT NULL,
  question_count integer NOT NULL,
  reason text NOT NULL,
  done boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  change_id integer NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON plan_tasks (user_id, date);
CREATE INDEX ON plan_tasks (user_id, change_id);

-- Matches Date.prototype.toISOString, so instants in JSON compare correctly as text.
CREATE FUNCTION to_iso_string(instant timestamptz) RETURNS text LANGUAGE sql STABLE
AS $$ SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;
