package content

import "truebite.app/server/internal/apperror"

var (
	errDuplicateStatement = apperror.NewFieldError("statement", "duplicate_statement", "the team already has a question with this statement")
	errStatusConflict     = apperror.New(apperror.KindConflict, "question_status_conflict", "the question's current status does not allow this status")
	errQuestionInQuiz     = apperror.New(apperror.KindConflict, "question_in_quiz", "a question that a quiz has held cannot return to draft")

	errTooFewQuestions     = apperror.NewFieldError("questionIds", "too_few_questions", "an active quiz needs at least 5 questions")
	errTooManyQuestions    = apperror.NewFieldError("questionIds", "too_many_questions", "a quiz holds at most 10 questions")
	errRepeatedQuestion    = apperror.NewFieldError("questionIds", "invalid", "questionIds must be distinct")
	errQuestionNotApproved = apperror.NewFieldError("questionIds", "question_not_approved", "questionIds must name approved questions of the team")

	errTooManyTopics   = apperror.NewFieldError("topicName", "too_many_topics", "a team has at most 200 topics")
	errTopicNameTaken  = apperror.NewFieldError("name", "topic_name_taken", "another topic of the team has this name")
	errMergeIntoItself = apperror.NewFieldError("targetTopicId", "invalid", "targetTopicId must differ from topicId")

	errQuestionLimit   = apperror.New(apperror.KindConflict, "team_question_limit", "a team has at most 10,000 questions")
	errActiveQuizLimit = apperror.New(apperror.KindConflict, "active_quiz_limit", "a team has at most 100 active quizzes")

	errModelUnavailable = apperror.New(apperror.KindUnavailable, "model_unavailable", "the text model returned no translation")
)
