CREATE TABLE essay_prompts (
  id text PRIMARY KEY,
  title text NOT NULL,
  text text NOT NULL,
  grader_notes jsonb NOT NULL,
  checksum text NOT NULL,
  retired boolean NOT NULL DEFAULT false
);

-- The title and prompt are copies, so editing a prompt does not change what an essay answered.
CREATE TABLE essays (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  prompt_id text NOT NULL REFERENCES essay_prompts,
  title text NOT NULL,
  prompt text NOT NULL,
  body text NOT NULL,
  word_count integer NOT NULL,
  from_test boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'submitted', 'grading', 'returned')),
  tutor_id uuid REFERENCES users ON DELETE SET NULL,
  claim_expires_at timestamptz,
  score double precision CHECK (score BETWEEN 0 AND 6),
  feedback text,
  tips jsonb,
  created_at timestamptz NOT NULL,
  submitted_at timestamptz,
  returned_at timestamptz,
  read_at timestamptz,
  change_id integer NOT NULL,
  CHECK ((status = 'grading') = (claim_expires_at IS NOT NULL)),
  CHECK ((status = 'returned') = (score IS NOT NULL))
);
CREATE INDEX ON essays (user_id, change_id);
CREATE INDEX ON essays (submitted_at, id) WHERE status IN ('submitted', 'grading');
CREATE INDEX ON essays (tutor_id, returned_at, id);
