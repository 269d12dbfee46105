-- +goose Up
CREATE TABLE notifications (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    team_id         uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    kind            text NOT NULL,
    event_key       text NOT NULL,
    subject         text NOT NULL,
    count           integer NOT NULL,
    target_id       uuid,
    -- The owners of the text in subject: deleting either deletes the notification.
    subject_user_id uuid REFERENCES users ON DELETE CASCADE,
    gap_report_id   uuid REFERENCES gap_reports ON DELETE CASCADE,
    push_status     text NOT NULL CHECK (push_status IN ('muted', 'pending', 'sent', 'failed')),
    read_at         timestamptz,
    created_at      timestamptz NOT NULL,
    UNIQUE (team_id, event_key, user_id)
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at);
CREATE INDEX notifications_subject_index ON notifications (subject_user_id) WHERE subject_user_id IS NOT NULL;
CREATE INDEX notifications_gap_index ON notifications (gap_report_id) WHERE gap_report_id IS NOT NULL;

CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Ending the session unregisters the token, also when the phone signed out offline.
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX push_tokens_user_index ON push_tokens (user_id);
CREATE INDEX push_tokens_session_index ON push_tokens (session_id);
