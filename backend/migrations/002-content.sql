-- Rows that come from the pack carry its `checksum` and are retired, never deleted, because
-- learners' records refer to them.

CREATE TABLE topics (
  id text PRIMARY KEY,
  section text NOT NULL CHECK (section IN ('quant', 'verbal')),
  type text NOT NULL CHECK (type IN ('DS', 'PS', 'RC', 'CR', 'SC')),
  name text NOT NULL,
  "order" integer NOT NULL,
  classic_only boolean NOT NULL,
  question_count integer NOT NULL DEFAULT 0,
  byte_size integer NOT NULL DEFAULT 0,
  version text NOT NULL DEFAULT '',
  checksum text NOT NULL,
  retired boolean NOT NULL DEFAULT false
);

CREATE TABLE passages (
  id text PRIMARY KEY,
  text text NOT NULL,
  graphics jsonb,
  checksum text NOT NULL,
  retired boolean NOT NULL DEFAULT false
);

CREATE TABLE questions (
  id text PRIMARY KEY,
  topic_id text NOT NULL REFERENCES topics,
  family_id text NOT NULL,
  type text NOT NULL,
  stem text NOT NULL,
  passage_id text REFERENCES passages,
  choices jsonb NOT NULL,
  correct_index integer NOT NULL CHECK (correct_index BETWEEN 0 AND 4),
  explanation text NOT NULL,
  difficulty double precision NOT NULL CHECK (difficulty BETWEEN -3 AND 3),
  graphics jsonb,
  reserved boolean NOT NULL,
  checksum text NOT NULL,
  retired boolean NOT NULL DEFAULT false
);
CREATE INDEX ON questions (topic_id);

CREATE TABLE lessons (
  id text PRIMARY KEY,
  topic_id text REFERENCES topics,
  title text NOT NULL,
  "order" integer NOT NULL,
  level double precision NOT NULL,
  steps jsonb NOT NULL,
  est_minutes integer NOT NULL,
  byte_size integer NOT NULL DEFAULT 0,
  version integer NOT NULL,
  checksum text NOT NULL,
  retired boolean NOT NULL DEFAULT false
);

CREATE TABLE media_files (
  id text PRIMARY KEY,
  content_type text NOT NULL,
  byte_size integer NOT NULL,
  data bytea NOT NULL,
  checksum text NOT NULL,
  retired boolean NOT NULL DEFAULT false
);
-- Uncompressed storage lets a range request read only the bytes that it asks for.
ALTER TABLE media_files ALTER data SET STORAGE EXTERNAL;
