package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationKind selects a notification's text, toggle and target screen.
type NotificationKind string

// The notification kinds, each with the meaning of its Subject, Count and TargetID.
const (
	// KindQuizDue: Count is the number of due quizzes.
	KindQuizDue NotificationKind = "quiz_due"
	// KindReminder is sent 24 hours before the cycle ends.
	KindReminder NotificationKind = "reminder"
	// KindManagerReminder is sent by an admin; Subject is the admin's name.
	KindManagerReminder NotificationKind = "manager_reminder"
	// KindWinner: Subject is the winner's name and TargetID the closed cycle.
	KindWinner NotificationKind = "winner"
	// KindGapReported: Subject is the unanswered question.
	KindGapReported NotificationKind = "gap_reported"
	// KindGapResolved: Subject is the question.
	KindGapResolved NotificationKind = "gap_resolved"
	// KindMemberJoined: Subject is the new member's name.
	KindMemberJoined NotificationKind = "member_joined"
	// KindQuestionReported: Subject is the statement and TargetID the question.
	KindQuestionReported NotificationKind = "question_reported"
	// KindDocumentFailed: Subject is the file name and TargetID the document.
	KindDocumentFailed NotificationKind = "document_failed"
)

// PushStatus is the delivery state of a notification's push.
type PushStatus string

// The push statuses. Muted means that the recipient's toggle is off.
const (
	PushMuted   PushStatus = "muted"
	PushPending PushStatus = "pending"
	PushSent    PushStatus = "sent"
	PushFailed  PushStatus = "failed"
)

// Notification is one event as stored for one recipient.
type Notification struct {
	ID            uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID        uuid.UUID
	TeamID        uuid.UUID
	Kind          NotificationKind
	EventKey      string
	Subject       string
	Count         int
	TargetID      *uuid.UUID
	SubjectUserID *uuid.UUID
	GapReportID   *uuid.UUID
	PushStatus    PushStatus
	ReadAt        *time.Time
	CreatedAt     time.Time
}

// PushToken addresses one phone.
type PushToken struct {
	Token     string `gorm:"primaryKey"`
	UserID    uuid.UUID
	SessionID uuid.UUID
}
