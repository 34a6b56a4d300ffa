-- `question_checksum` identifies the reported version, so correcting a question closes its reports.
CREATE TABLE question_reports (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  question_id text NOT NULL REFERENCES questions,
  question_checksum text NOT NULL,
  reason text NOT NULL,
  note text NOT NULL,
  reported_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, question_id)
);
