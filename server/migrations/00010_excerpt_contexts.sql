-- +goose Up
-- The text around a generated question's excerpt, shown while the draft is reviewed.
CREATE TABLE excerpt_contexts (
    question_id uuid PRIMARY KEY REFERENCES questions ON DELETE CASCADE,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    text_before text NOT NULL,
    text_after  text NOT NULL
);
CREATE INDEX excerpt_contexts_document_index ON excerpt_contexts (document_id);
