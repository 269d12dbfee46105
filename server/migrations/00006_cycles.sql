-- +goose Up
CREATE TABLE cycles (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id              uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    index                integer NOT NULL,
    starts_at            timestamptz NOT NULL,
    ends_at              timestamptz NOT NULL,
    status               text NOT NULL CHECK (status IN ('open', 'closed')),
    due_quiz_ids         uuid[] NOT NULL,
    -- The team's settings as they apply to this cycle; closing freezes them.
    cycle_length         text NOT NULL,
    timezone             text NOT NULL,
    required_per_cycle   integer NOT NULL,
    accuracy_goal        integer NOT NULL,
    active_per_cycle     integer,
    rest_interval        integer,
    reminder_sent        boolean NOT NULL,
    winner_membership_id uuid REFERENCES memberships ON DELETE SET NULL,
    UNIQUE (team_id, index),
    CHECK (starts_at < ends_at)
);
CREATE UNIQUE INDEX cycles_open_index ON cycles (team_id) WHERE status = 'open';
CREATE INDEX cycles_end_index ON cycles (ends_at) WHERE status = 'open';
CREATE INDEX cycles_winner_index ON cycles (winner_membership_id) WHERE winner_membership_id IS NOT NULL;

-- Totals of a member's counted attempts. final_rank and final_status are set when the cycle closes.
CREATE TABLE standings (
    id               bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    cycle_id         uuid NOT NULL REFERENCES cycles ON DELETE CASCADE,
    membership_id    uuid REFERENCES memberships ON DELETE SET NULL,
    quiz_count       integer NOT NULL,
    correct_count    integer NOT NULL,
    answer_count     integer NOT NULL,
    duration_ms      integer NOT NULL,
    last_finished_at timestamptz,
    final_rank       integer,
    final_status     text,
    UNIQUE (cycle_id, membership_id)
);
CREATE INDEX standings_membership_index ON standings (membership_id);
