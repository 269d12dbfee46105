package apitest

import (
	"crypto/rand"

	"github.com/google/uuid"

	"truebite.app/server/internal/api"
)

// CreateQuestion creates an approved question that has a unique statement and the answer True.
func (team *Team) CreateQuestion(topicName string) api.Question {
	team.server.t.Helper()
	return Decode[api.Question](team.Admin.Post(team.BuildPath("/questions"), api.QuestionRequest{
		Statement: "Statement " + rand.Text(), Answer: true, Explanation: "Explanation.", TopicName: topicName,
	}))
}

// CreateQuestions calls CreateQuestion count times and returns the ids.
func (team *Team) CreateQuestions(topicName string, count int) []uuid.UUID {
	team.server.t.Helper()
	questionIDs := make([]uuid.UUID, count)
	for index := range questionIDs {
		questionIDs[index] = team.CreateQuestion(topicName).ID
	}
	return questionIDs
}

// CreateActiveQuiz creates and activates a quiz of questionCount new questions, in a topic named title.
func (team *Team) CreateActiveQuiz(title string, questionCount int) api.Quiz {
	team.server.t.Helper()
	return Decode[api.Quiz](team.Admin.Post(team.BuildPath("/quizzes"), api.QuizRequest{
		Title: title, QuestionIDs: team.CreateQuestions(title, questionCount), Status: "active",
	}))
}

// UpdateQuestion saves question's current values after change has edited them.
func (team *Team) UpdateQuestion(question api.Question, change func(*api.QuestionRequest)) Response {
	request := api.QuestionRequest{
		Statement: question.Statement, Answer: question.Answer, Explanation: question.Explanation, TopicName: question.TopicName,
		TranslatedStatement: question.TranslatedStatement, TranslatedExplanation: question.TranslatedExplanation,
	}
	change(&request)
	return team.Admin.Put(team.BuildPath("/questions/%s", question.ID), request)
}

// GetQuestion returns the admin's view of a question.
func (team *Team) GetQuestion(questionID uuid.UUID) api.Question {
	team.server.t.Helper()
	return Decode[api.Question](team.Admin.Get(team.BuildPath("/questions/%s", questionID)))
}

// SetQuestionStatus approves, discards, retires or restores a question.
func (team *Team) SetQuestionStatus(questionID uuid.UUID, status string) Response {
	return team.Admin.Put(team.BuildPath("/questions/%s/status", questionID), Object{"status": status})
}

// SetQuizStatus saves quiz with another status.
func (team *Team) SetQuizStatus(quiz api.Quiz, status string) Response {
	return team.Admin.Put(team.BuildPath("/quizzes/%s", quiz.ID), Object{"title": quiz.Title, "questionIds": quiz.QuestionIDs, "status": status})
}
