-- A thread's `question_id` is in `questions` or `reasoning_items`, as a test item's is.
ALTER TABLE threads DROP CONSTRAINT threads_question_id_fkey;
