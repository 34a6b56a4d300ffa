-- A phone does not refetch a topic that it holds, so a download from before question_downloads
-- existed would never be recorded. Each topic in a learner's attempts or plan counts as downloaded.
INSERT INTO question_downloads AS stored
SELECT user_id, topic_id, array_agg(id)
FROM (
  SELECT user_id, topic_id FROM attempts
  UNION SELECT user_id, ref_id FROM plan_tasks WHERE kind = 'set'
  UNION SELECT user_id, topic_id FROM plan_tasks JOIN lessons ON lessons.id = ref_id
    WHERE kind = 'lesson'
) studied_topics
JOIN questions USING (topic_id)
WHERE NOT reserved
GROUP BY user_id, topic_id
ON CONFLICT (user_id, topic_id) DO UPDATE
SET question_ids = ARRAY(SELECT DISTINCT unnest(stored.question_ids || excluded.question_ids));
