package notification

import (
	"strconv"
	"strings"

	"truebite.app/server/internal/model"
)

// text is a notification's wording; {subject}, {count} and {team} are placeholders.
type text struct {
	title string
	body  string
	// singularBody replaces body when Count is 1.
	singularBody string
}

type definition struct {
	// toggleColumn is the users column that enables the push.
	toggleColumn     string
	english, spanish text
}

var definitions = map[model.NotificationKind]definition{
	model.KindQuizDue: {
		toggleColumn: "notify_quiz_due",
		english:      text{"New quizzes at {team}", "{count} quizzes are waiting, about a minute each.", "One quiz is waiting. It takes about a minute."},
		spanish:      text{"Nuevos quizzes en {team}", "Te esperan {count} quizzes de un minuto cada uno.", "Te espera un quiz. Toma cerca de un minuto."},
	},
	model.KindReminder: {
		toggleColumn: "notify_reminder",
		english:      text{title: "Time is running out at {team}", body: "The cycle ends soon and you haven't met the goal yet."},
		spanish:      text{title: "Queda poco tiempo en {team}", body: "El ciclo termina pronto y aún no alcanzas la meta."},
	},
	model.KindManagerReminder: {
		toggleColumn: "notify_reminder",
		english:      text{title: "A reminder from {subject}", body: "Take a minute for your quizzes at {team}."},
		spanish:      text{title: "Un recordatorio de {subject}", body: "Tómate un minuto para tus quizzes de {team}."},
	},
	model.KindWinner: {
		toggleColumn: "notify_winner",
		english:      text{title: "{subject} won!", body: "See the final standings at {team}."},
		spanish:      text{title: "¡Ganó {subject}!", body: "Mira la clasificación final de {team}."},
	},
	model.KindGapReported: {
		toggleColumn: "notify_gap",
		english:      text{title: "A question your documents don't cover", body: "“{subject}”"},
		spanish:      text{title: "Una pregunta que tus documentos no cubren", body: "“{subject}”"},
	},
	model.KindGapResolved: {
		toggleColumn: "notify_gap",
		english:      text{title: "Your question has been looked into", body: "“{subject}”"},
		spanish:      text{title: "Ya revisaron tu pregunta", body: "“{subject}”"},
	},
	model.KindMemberJoined: {
		toggleColumn: "notify_team_activity",
		english:      text{title: "{subject} joined", body: "They can now take the quizzes at {team}."},
		spanish:      text{title: "{subject} se unió", body: "Ya puede hacer los quizzes de {team}."},
	},
	model.KindQuestionReported: {
		toggleColumn: "notify_team_activity",
		english:      text{title: "Someone reported a question", body: "“{subject}”"},
		spanish:      text{title: "Alguien reportó una pregunta", body: "“{subject}”"},
	},
	model.KindDocumentFailed: {
		toggleColumn: "notify_team_activity",
		english:      text{title: "A document needs your attention", body: "Something went wrong with {subject}. Open it to see what to do."},
		spanish:      text{title: "Un documento necesita tu atención", body: "Algo salió mal con {subject}. Ábrelo para ver qué hacer."},
	},
}

func renderText(notification model.Notification, teamName string, language model.Language) (title, body string) {
	wording := definitions[notification.Kind].english
	if language == model.Spanish {
		wording = definitions[notification.Kind].spanish
	}
	if notification.Count == 1 && wording.singularBody != "" {
		wording.body = wording.singularBody
	}
	replacer := strings.NewReplacer(
		"{subject}", notification.Subject, "{count}", strconv.Itoa(notification.Count), "{team}", teamName)
	return replacer.Replace(wording.title), replacer.Replace(wording.body)
}
