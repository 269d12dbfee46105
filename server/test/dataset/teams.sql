-- Creates teams of the size given in the temporary table shape, with their history.
-- Every quiz has 10 questions, and every staff member took every due quiz of every closed cycle.

-- Skipping the foreign key checks, which only a superuser may do, shortens a large script severalfold.
SELECT set_config('session_replication_role', 'replica', true) WHERE current_setting('is_superuser')::boolean;

CREATE TEMPORARY TABLE new_teams ON COMMIT DROP AS
SELECT gen_random_uuid() AS id FROM shape, generate_series(1, team_count);

INSERT INTO teams (id, name, restaurant_type, invite_code, timezone, cycle_length, boundary_hour, boundary_weekday,
                   required_per_cycle, accuracy_goal, autopilot, active_per_cycle, created_at)
SELECT id, 'Generated team', 'casual', id::text, 'America/New_York', 'weekly', 4, 1, 1, 80, false, 3, open_cycle_start
FROM new_teams, shape;

INSERT INTO entitlements (team_id, pro, issued_at) SELECT id, true, open_cycle_start FROM new_teams, shape;

CREATE TEMPORARY TABLE new_members ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, gen_random_uuid() AS user_id, new_teams.id AS team_id, join_order
FROM new_teams, shape, generate_series(0, staff_count) AS join_order;

INSERT INTO users (id, email, display_name, language, created_at)
SELECT user_id, user_id || '@example.com', 'Member ' || join_order, 'en', open_cycle_start FROM new_members, shape;

INSERT INTO memberships (id, team_id, user_id, role, status, join_order, created_at)
SELECT id, team_id, user_id, CASE join_order WHEN 0 THEN 'admin' ELSE 'staff' END, 'active', join_order,
       open_cycle_start - closed_cycle_count * interval '168 hours'
FROM new_members, shape;

CREATE TEMPORARY TABLE new_topics ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, new_teams.id AS team_id, topic_index
FROM new_teams, shape, generate_series(0, topic_count - 1) AS topic_index;

INSERT INTO topics (id, team_id, name, language, translated_name, created_at)
SELECT id, team_id, 'Topic ' || topic_index, 'en', '', open_cycle_start FROM new_topics, shape;

CREATE TEMPORARY TABLE new_questions ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, new_topics.id AS topic_id, team_id, quiz_index, card_index
FROM shape, generate_series(0, quiz_count - 1) AS quiz_index, generate_series(0, 9) AS card_index, new_topics
WHERE topic_index = quiz_index % topic_count;

INSERT INTO questions (id, team_id, topic_id, statement, answer, explanation, status, revision, relearn_revision, language,
                       translated_statement, translated_explanation, translation_status, needs_review, created_at, updated_at)
SELECT id, team_id, topic_id, format('Step %s of closing checklist %s is signed off by the shift lead before mopping.', card_index, quiz_index),
       card_index % 2 = 0, 'The shift lead checks each station and signs the log before the floors are done.',
       'approved', 1, 1, 'en', '', '', 'none', false, open_cycle_start, open_cycle_start
FROM new_questions, shape;

INSERT INTO question_revisions (question_id, revision, statement, answer, explanation, created_at)
SELECT id, revision, statement, answer, explanation, created_at FROM questions JOIN new_questions USING (id);

CREATE TEMPORARY TABLE new_quizzes ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, team_id, quiz_index, array_agg(id ORDER BY card_index) AS question_ids
FROM new_questions GROUP BY team_id, quiz_index;

CREATE TEMPORARY TABLE new_cycles ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, team_id, index, index > closed_cycle_count AS is_open,
       open_cycle_start - (closed_cycle_count + 1 - index) * interval '168 hours' AS starts_at,
       array_agg(new_quizzes.id) AS due_quiz_ids
FROM shape, generate_series(1, closed_cycle_count + 1) AS index, generate_series(0, due_quiz_count - 1) AS due_index, new_quizzes
WHERE quiz_index = (index * due_quiz_count + due_index) % quiz_count
GROUP BY team_id, index, closed_cycle_count, open_cycle_start;

INSERT INTO quizzes (id, team_id, title, language, translated_title, status, question_ids, version, created_at, updated_at)
SELECT new_quizzes.id, team_id, 'Quiz ' || quiz_index, 'en', '',
       CASE WHEN new_quizzes.id = ANY(due_quiz_ids) THEN 'active' ELSE 'archived' END, question_ids, 1, starts_at, starts_at
FROM new_quizzes JOIN new_cycles USING (team_id) WHERE is_open;

INSERT INTO quiz_versions (quiz_id, version, question_ids) SELECT id, 1, question_ids FROM new_quizzes;

INSERT INTO cycles (id, team_id, index, starts_at, ends_at, status, due_quiz_ids, cycle_length, timezone,
                    required_per_cycle, accuracy_goal, reminder_sent)
SELECT id, team_id, index, starts_at, starts_at + interval '168 hours', CASE WHEN is_open THEN 'open' ELSE 'closed' END,
       due_quiz_ids, 'weekly', 'America/New_York', 1, 80, true
FROM new_cycles;

-- The first wrong_count cards, counted from first_wrong_index, are answered wrongly.
CREATE TEMPORARY TABLE new_attempts ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, new_members.id AS membership_id, new_cycles.id AS cycle_id, quiz_id,
       starts_at + interval '1 minute' AS finished_at, floor(random() * 4)::integer AS wrong_count,
       floor(random() * 10)::integer AS first_wrong_index, 20000 + floor(random() * 70000)::integer AS duration_ms
FROM shape, new_cycles JOIN new_members USING (team_id), unnest(due_quiz_ids) AS quiz_id
WHERE join_order > 0 AND (NOT is_open OR is_open_cycle_played);

INSERT INTO attempts (id, membership_id, client_id, cycle_id, quiz_id, kind, correct_count, answer_count, duration_ms,
                      started_at, finished_at, received_at)
SELECT id, membership_id, id, cycle_id, quiz_id, 'counted', 10 - wrong_count, 10, duration_ms,
       finished_at - interval '1 minute', finished_at, finished_at
FROM new_attempts ORDER BY finished_at, cycle_id;

CREATE TEMPORARY TABLE new_answers ON COMMIT DROP AS
SELECT new_attempts.id AS attempt_id, membership_id, question_id, finished_at AS answered_at, card_number % 2 = 1 AS answer,
       (card_number + first_wrong_index) % 10 >= wrong_count AS correct
FROM new_attempts JOIN new_quizzes ON new_quizzes.id = quiz_id, unnest(question_ids) WITH ORDINALITY AS card (question_id, card_number);

INSERT INTO answer_records (attempt_id, question_id, answered_at, revision, given, correct)
SELECT attempt_id, question_id, answered_at, 1, answer = correct, correct FROM new_answers ORDER BY attempt_id;

-- As in production, a member's rows are spread over the table in the order of their first answers.
INSERT INTO question_states (membership_id, question_id, last_answered_at, streak, wrong_count, answer_count)
SELECT membership_id, question_id, max(answered_at),
       coalesce(array_position(array_agg(correct ORDER BY answered_at DESC), false) - 1, count(*)),
       count(*) FILTER (WHERE NOT correct), count(*)
FROM new_answers GROUP BY membership_id, question_id
ORDER BY min(answered_at), (array_agg(attempt_id ORDER BY answered_at))[1];

INSERT INTO standings (cycle_id, membership_id, quiz_count, correct_count, answer_count, duration_ms, last_finished_at, final_rank, final_status)
SELECT cycle_id, membership_id, count(*), sum(10 - wrong_count), 10 * count(*), sum(duration_ms), max(finished_at),
       CASE WHEN NOT is_open THEN row_number() OVER (PARTITION BY cycle_id ORDER BY sum(wrong_count), sum(duration_ms)) END,
       CASE WHEN is_open THEN NULL WHEN avg(wrong_count) <= 2 THEN 'met_goal' ELSE 'below_goal' END
FROM new_attempts JOIN new_cycles ON new_cycles.id = cycle_id
GROUP BY cycle_id, membership_id, is_open;

UPDATE cycles SET winner_membership_id = membership_id
FROM new_cycles JOIN standings ON cycle_id = new_cycles.id AND final_rank = 1
WHERE cycles.id = new_cycles.id;
