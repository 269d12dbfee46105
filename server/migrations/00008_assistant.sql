-- +goose Up
CREATE TABLE assistant_messages (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders the history and serves as its page cursor.
    sequence           bigint GENERATED ALWAYS AS IDENTITY,
    team_id            uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    question           text NOT NULL,
    -- Empty, like the source columns, when the documents did not cover the question.
    answer             text NOT NULL,
    source_document_id uuid REFERENCES documents ON DELETE SET NULL,
    source_file_name   text NOT NULL,
    source_page        integer,
    source_excerpt     text NOT NULL,
    created_at         timestamptz NOT NULL
);
CREATE INDEX assistant_messages_user_index ON assistant_messages (user_id, team_id, sequence);
CREATE INDEX assistant_messages_team_index ON assistant_messages (team_id);
CREATE INDEX assistant_messages_document_index ON assistant_messages (source_document_id);

-- One row per user, so that one upsert checks and spends the quota.
CREATE TABLE assistant_quotas (
    user_id  uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    asked_at timestamptz[] NOT NULL
);

CREATE TABLE gap_reports (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence      bigint GENERATED ALWAYS AS IDENTITY,
    team_id       uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    -- The message whose text is in question: deleting its author deletes the gap.
    message_id    uuid NOT NULL REFERENCES assistant_messages ON DELETE CASCADE,
    question      text NOT NULL,
    question_hash bytea NOT NULL,
    reason        text NOT NULL CHECK (reason IN ('not_covered', 'model_unavailable')),
    status        text NOT NULL CHECK (status IN ('open', 'resolved')),
    ask_count     integer NOT NULL,
    document_id   uuid REFERENCES documents ON DELETE SET NULL,
    last_asked_at timestamptz NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX gap_reports_team_index ON gap_reports (team_id, status, sequence);
CREATE UNIQUE INDEX gap_reports_open_question_index ON gap_reports (team_id, question_hash) WHERE status = 'open';
CREATE INDEX gap_reports_message_index ON gap_reports (message_id);
CREATE INDEX gap_reports_document_index ON gap_reports (document_id);

CREATE TABLE gap_askers (
    gap_report_id uuid NOT NULL REFERENCES gap_reports ON DELETE CASCADE,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (gap_report_id, user_id)
);
CREATE INDEX gap_askers_user_index ON gap_askers (user_id);
