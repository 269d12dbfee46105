-- +goose Up
CREATE TABLE assistant_messages (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id            uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    question           text NOT NULL,
    answer             text NOT NULL,
    source_document_id uuid REFERENCES documents ON DELETE SET NULL,
    created_at         timestamptz NOT NULL
);
CREATE INDEX assistant_messages_user_index ON assistant_messages (user_id, created_at);

CREATE TABLE gap_reports (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id    uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    message_id uuid NOT NULL REFERENCES assistant_messages ON DELETE CASCADE,
    question   text NOT NULL,
    status     text NOT NULL CHECK (status IN ('open', 'resolved')),
    created_at timestamptz NOT NULL
);
CREATE INDEX gap_reports_team_index ON gap_reports (team_id, status);
