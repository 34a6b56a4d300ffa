-- The practice questions that the server has sent to each user, by topic.
CREATE TABLE question_downloads (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  topic_id text NOT NULL,
  question_ids text[] NOT NULL,
  PRIMARY KEY (user_id, topic_id)
);

-- Questions that are already in a learner's records stay readable.
INSERT INTO question_downloads
SELECT user_id, topic_id, array_agg(id)
FROM (SELECT user_id, question_id FROM attempts UNION SELECT user_id, question_id FROM flags) seen
JOIN questions ON id = question_id AND NOT reserved
GROUP BY user_id, topic_id;
