-- +goose Up
CREATE TABLE users (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                text NOT NULL UNIQUE,
    display_name         text NOT NULL,
    password_hash        text,
    language             text NOT NULL CHECK (language IN ('en', 'es')),
    email_confirmed_at   timestamptz,
    notify_quiz_due      boolean NOT NULL DEFAULT true,
    notify_reminder      boolean NOT NULL DEFAULT true,
    notify_winner        boolean NOT NULL DEFAULT true,
    notify_gap           boolean NOT NULL DEFAULT true,
    notify_team_activity boolean NOT NULL DEFAULT true,
    created_at           timestamptz NOT NULL
);

CREATE TABLE sessions (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    generation          integer NOT NULL,
    received_generation integer NOT NULL,
    expires_at          timestamptz NOT NULL,
    created_at          timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE email_codes (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose    text NOT NULL CHECK (purpose IN ('sign_in', 'confirm_email')),
    code_hash  bytea NOT NULL,
    try_count  integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

-- key_hash is a digest, so the table holds no e-mail or IP address.
CREATE TABLE rate_limits (
    key_hash   text PRIMARY KEY,
    hit_count  integer NOT NULL,
    expires_at timestamptz NOT NULL
);
