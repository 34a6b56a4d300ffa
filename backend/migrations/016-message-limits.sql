CREATE INDEX ON messages (sender_id, sent_at);
