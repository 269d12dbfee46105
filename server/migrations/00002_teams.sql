-- +goose Up
CREATE TABLE teams (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name               text NOT NULL,
    restaurant_type    text NOT NULL,
    invite_code        text NOT NULL UNIQUE,
    timezone           text NOT NULL,
    cycle_length       text NOT NULL CHECK (cycle_length IN ('daily', 'weekly', 'fortnightly')),
    boundary_hour      integer NOT NULL CHECK (boundary_hour BETWEEN 0 AND 23),
    -- 0 is Sunday.
    boundary_weekday   integer NOT NULL CHECK (boundary_weekday BETWEEN 0 AND 6),
    required_per_cycle integer NOT NULL CHECK (required_per_cycle BETWEEN 1 AND 14),
    accuracy_goal      integer NOT NULL CHECK (accuracy_goal BETWEEN 50 AND 100),
    autopilot          boolean NOT NULL,
    active_per_cycle   integer NOT NULL CHECK (active_per_cycle >= 1),
    rest_interval      integer CHECK (rest_interval >= 2),
    created_at         timestamptz NOT NULL
);

CREATE TABLE memberships (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id             uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role                text NOT NULL CHECK (role IN ('admin', 'staff')),
    status              text NOT NULL CHECK (status IN ('active', 'removed')),
    join_order          integer NOT NULL,
    blocked_invite_code text,
    last_reminded_at    timestamptz,
    created_at          timestamptz NOT NULL,
    UNIQUE (team_id, user_id),
    UNIQUE (team_id, join_order)
);
CREATE INDEX memberships_user_index ON memberships (user_id);

CREATE TABLE entitlements (
    team_id    uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
    pro        boolean NOT NULL,
    expires_at timestamptz,
    -- Issue time of the receipt, so an older receipt cannot replace a newer one.
    issued_at  timestamptz NOT NULL
);
