-- +goose Up
CREATE TABLE attempts (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    client_id     uuid NOT NULL,
    -- A review belongs to no cycle and no quiz.
    cycle_id      uuid REFERENCES cycles ON DELETE CASCADE,
    quiz_id       uuid REFERENCES quizzes,
    kind          text NOT NULL CHECK (kind IN ('counted', 'practice', 'late', 'review')),
    correct_count integer NOT NULL,
    answer_count  integer NOT NULL,
    duration_ms   integer NOT NULL,
    started_at    timestamptz NOT NULL,
    finished_at   timestamptz NOT NULL,
    received_at   timestamptz NOT NULL,
    -- The member's rank around a counted attempt, kept so that a resend gets the same result.
    rank_before   integer,
    rank_after    integer,
    UNIQUE (membership_id, client_id)
);
CREATE UNIQUE INDEX attempts_counted_index ON attempts (cycle_id, membership_id, quiz_id) WHERE kind = 'counted';
-- Deleting a team checks both foreign keys for each of its cycles and quizzes.
CREATE INDEX attempts_cycle_index ON attempts (cycle_id, membership_id);
CREATE INDEX attempts_quiz_index ON attempts (quiz_id);

CREATE TABLE answer_records (
    attempt_id  uuid NOT NULL REFERENCES attempts ON DELETE CASCADE,
    question_id uuid NOT NULL,
    answered_at timestamptz NOT NULL,
    revision    integer NOT NULL,
    given       boolean NOT NULL,
    correct     boolean NOT NULL,
    PRIMARY KEY (attempt_id, question_id)
);

-- A question without a row is unasked; a streak of 2 or more is known.
CREATE TABLE question_states (
    membership_id    uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    question_id      uuid NOT NULL,
    last_answered_at timestamptz NOT NULL,
    streak           integer NOT NULL,
    wrong_count      integer NOT NULL,
    answer_count     integer NOT NULL,
    PRIMARY KEY (membership_id, question_id)
-- The free space lets an attempt update its ten rows within their page, without new index entries.
) WITH (fillfactor = 85);
