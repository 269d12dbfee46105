-- +goose Up
CREATE TABLE chunks (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id     uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    index       integer NOT NULL,
    page        integer,
    heading     text NOT NULL,
    text        text NOT NULL,
    UNIQUE (document_id, index)
);
CREATE INDEX chunks_team_index ON chunks (team_id);
