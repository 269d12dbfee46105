-- +goose Up
CREATE TABLE topics (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id         uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    name            text NOT NULL,
    language        text NOT NULL CHECK (language IN ('en', 'es')),
    translated_name text NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE UNIQUE INDEX topics_name_index ON topics (team_id, lower(name));

-- Removes accents and case, for search.
CREATE FUNCTION fold_search_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(regexp_replace(normalize($1, NFD), '[\u0300-\u036f]', '', 'g'));

CREATE TABLE questions (
    id                     uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id                uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    topic_id               uuid NOT NULL REFERENCES topics,
    statement              text NOT NULL CHECK (char_length(statement) BETWEEN 1 AND 200),
    answer                 boolean NOT NULL,
    explanation            text NOT NULL CHECK (char_length(explanation) <= 300),
    status                 text NOT NULL CHECK (status IN ('draft', 'approved', 'retired', 'discarded')),
    revision               integer NOT NULL,
    -- Answers to earlier revisions do not count towards "known".
    relearn_revision       integer NOT NULL,
    language               text NOT NULL CHECK (language IN ('en', 'es')),
    translated_statement   text NOT NULL CHECK (char_length(translated_statement) <= 200),
    translated_explanation text NOT NULL CHECK (char_length(translated_explanation) <= 300),
    translation_status     text NOT NULL CHECK (translation_status IN ('none', 'unconfirmed', 'confirmed')),
    source_document_id     uuid REFERENCES documents ON DELETE SET NULL,
    source_page            integer,
    source_excerpt         text,
    needs_review           boolean NOT NULL,
    search_text            text NOT NULL GENERATED ALWAYS AS (fold_search_text(
        statement || ' ' || explanation || ' ' || translated_statement || ' ' || translated_explanation)) STORED,
    created_at             timestamptz NOT NULL,
    updated_at             timestamptz NOT NULL
);
CREATE INDEX questions_team_index ON questions (team_id, status);
CREATE INDEX questions_order_index ON questions (team_id, created_at, id);
CREATE INDEX questions_topic_index ON questions (topic_id);
CREATE INDEX questions_source_index ON questions (source_document_id) WHERE source_document_id IS NOT NULL;

CREATE TABLE question_revisions (
    question_id uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
    revision    integer NOT NULL,
    statement   text NOT NULL,
    answer      boolean NOT NULL,
    explanation text NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (question_id, revision)
);

CREATE TABLE quizzes (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id          uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    title            text NOT NULL,
    language         text NOT NULL CHECK (language IN ('en', 'es')),
    translated_title text NOT NULL,
    status           text NOT NULL CHECK (status IN ('draft', 'active', 'archived')),
    question_ids     uuid[] NOT NULL CHECK (cardinality(question_ids) <= 10),
    version          integer NOT NULL,
    created_at       timestamptz NOT NULL,
    updated_at       timestamptz NOT NULL,
    CHECK (status <> 'active' OR cardinality(question_ids) >= 5)
);
CREATE INDEX quizzes_team_index ON quizzes (team_id, status);

-- Every question list that a quiz has had, the current one included.
CREATE TABLE quiz_versions (
    quiz_id      uuid NOT NULL REFERENCES quizzes ON DELETE CASCADE,
    version      integer NOT NULL,
    question_ids uuid[] NOT NULL,
    PRIMARY KEY (quiz_id, version)
);

CREATE TABLE question_reports (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id       uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    question_id   uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    reason        text NOT NULL,
    comment       text NOT NULL,
    status        text NOT NULL CHECK (status IN ('open', 'fixed', 'retired', 'dismissed')),
    created_at    timestamptz NOT NULL
);
CREATE INDEX question_reports_team_index ON question_reports (team_id, status);
-- Deleting a team checks both foreign keys for each of its questions and members.
CREATE INDEX question_reports_question_index ON question_reports (question_id);
CREATE INDEX question_reports_membership_index ON question_reports (membership_id);
CREATE UNIQUE INDEX question_reports_open_index ON question_reports (question_id, membership_id) WHERE status = 'open';
