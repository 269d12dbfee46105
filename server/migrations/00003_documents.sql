-- +goose Up
CREATE TABLE documents (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id        uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    file_name      text NOT NULL,
    size_bytes     integer NOT NULL,
    mime           text NOT NULL,
    status         text NOT NULL CHECK (status IN ('processing', 'ready', 'failed')),
    failure_reason text,
    chunk_count    integer NOT NULL,
    uploaded_by    uuid REFERENCES users ON DELETE SET NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX documents_team_index ON documents (team_id);
CREATE INDEX documents_uploader_index ON documents (uploaded_by);

CREATE TABLE document_files (
    document_id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    content     bytea NOT NULL
);
