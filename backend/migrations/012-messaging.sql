-- A side's read count is how many of the other side's messages it has seen.
CREATE TABLE threads (
  id uuid PRIMARY KEY,
  learner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tutor_id uuid REFERENCES users ON DELETE SET NULL,
  lesson_id text REFERENCES lessons,
  step_index integer,
  question_id text REFERENCES questions,
  title text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'answered', 'closed')),
  waiting_since timestamptz,
  last_message_at timestamptz NOT NULL,
  last_sender_role text NOT NULL,
  preview text NOT NULL,
  learner_message_count integer NOT NULL,
  tutor_message_count integer NOT NULL,
  learner_read_count integer NOT NULL,
  tutor_read_count integer NOT NULL,
  change_id integer NOT NULL,
  CHECK ((status = 'open') = (waiting_since IS NOT NULL))
);
CREATE INDEX ON threads (learner_id, change_id);
CREATE INDEX ON threads (waiting_since, id) WHERE status = 'open';
CREATE INDEX ON threads (tutor_id, last_message_at, id);

-- Positions run from 1 with no gaps, so a phone can tell when it has missed a message.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  position integer NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  client_id text NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL,
  UNIQUE (thread_id, position),
  UNIQUE (sender_id, thread_id, client_id)
);
