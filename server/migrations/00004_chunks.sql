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

-- The inverted index: one row per distinct word of a document.
CREATE TABLE keywords (
    document_id  uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    -- A copy of the document's team_id, as the first column of the lookup indexes.
    team_id      uuid NOT NULL,
    word         text COLLATE "C" NOT NULL,
    english_stem text COLLATE "C" NOT NULL,
    spanish_stem text COLLATE "C" NOT NULL,
    positions    json NOT NULL,
    PRIMARY KEY (document_id, word)
);
CREATE INDEX keywords_english_index ON keywords (team_id, english_stem);
CREATE INDEX keywords_spanish_index ON keywords (team_id, spanish_stem);
CREATE INDEX keywords_initial_index ON keywords (team_id, left(word, 1));
