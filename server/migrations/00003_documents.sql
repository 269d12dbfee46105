-- +goose Up
CREATE TABLE documents (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id            uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    file_name          text NOT NULL,
    size_bytes         integer NOT NULL,
    mime               text NOT NULL,
    status             text NOT NULL CHECK (status IN ('processing', 'ready', 'failed')),
    failure_reason     text,
    chunk_count        integer NOT NULL,
    page_count         integer NOT NULL DEFAULT 0,
    is_generating      boolean NOT NULL DEFAULT false,
    last_draft_count   integer,
    used_chunk_indexes jsonb,
    job_number         integer NOT NULL DEFAULT 0,
    uploaded_by        uuid REFERENCES users ON DELETE SET NULL,
    created_at         timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL DEFAULT now(),
    CHECK (status = 'ready' OR NOT is_generating)
);
CREATE INDEX documents_team_index ON documents (team_id);
CREATE INDEX documents_uploader_index ON documents (uploaded_by);

CREATE TABLE document_files (
    document_id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    content     bytea NOT NULL
);
