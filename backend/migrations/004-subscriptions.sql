-- When the billing provider was last asked about a subscriber, and when to ask next.
CREATE TABLE subscription_checks (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  checked_at timestamptz NOT NULL,
  due_at timestamptz
);

CREATE INDEX ON subscription_checks (due_at);
