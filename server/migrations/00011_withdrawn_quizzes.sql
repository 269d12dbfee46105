-- +goose Up
-- The quizzes that were due earlier in the cycle. A queued first attempt at one still counts.
ALTER TABLE cycles ADD COLUMN withdrawn_quiz_ids uuid[] NOT NULL DEFAULT '{}';
