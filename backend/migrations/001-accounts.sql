CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('learner', 'tutor')),
  display_name text NOT NULL,
  timezone text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE learner_profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  target_score integer,
  test_date date,
  days_per_week integer,
  minutes_per_day integer,
  current_exam_only boolean NOT NULL DEFAULT false,
  trial_started_at timestamptz NOT NULL,
  trial_ends_at timestamptz NOT NULL,
  trial_session_used boolean NOT NULL DEFAULT false,
  trial_test_used boolean NOT NULL DEFAULT false,
  subscription_status text NOT NULL
    CHECK (subscription_status IN ('trialing', 'active', 'past_due', 'canceled', 'expired')),
  period_ends_at timestamptz,
  past_due_since timestamptz,
  change_counter integer NOT NULL DEFAULT 0
);

-- Outlives the account, so that deleting it and signing in again does not renew the trial.
CREATE TABLE trial_claims (email_hash text PRIMARY KEY);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  try_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The layout that @socket.io/postgres-adapter expects.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
