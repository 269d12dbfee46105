components:
  responses:
    SocketMessage:
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/SocketMessage"
      description: A text frame of the WebSocket at GET /ws.
  schemas:
    AddStarterPacksRequest:
      additionalProperties: false
      properties:
        packIds:
          items:
            type: string
          maxItems: 20
          minItems: 1
          type: array
          uniqueItems: true
      required:
        - packIds
      type: object
    AskAssistantRequest:
      additionalProperties: false
      properties:
        question:
          maxLength: 500
          minLength: 1
          type: string
      required:
        - question
      type: object
    AssistantMessage:
      additionalProperties: false
      properties:
        answer:
          type: string
        createdAt:
          format: date-time
          type: string
        id:
          type: string
        question:
          type: string
        source:
          $ref: "#/components/schemas/AssistantSource"
          description: Absent when the answer is the not-covered reply.
      required:
        - id
        - question
        - answer
        - createdAt
      type: object
    AssistantMessagePage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/AssistantMessage"
          type: array
        nextCursor:
          format: int64
          type: integer
      required:
        - items
      type: object
    AssistantSource:
      additionalProperties: false
      properties:
        documentId:
          description: Absent once the document is deleted.
          type: string
        excerpt:
          type: string
        fileName:
          type: string
        page:
          format: int64
          type: integer
      required:
        - fileName
        - excerpt
      type: object
    AssistantStatus:
      additionalProperties: false
      properties:
        hasDocuments:
          type: boolean
        isConfigured:
          description: False when the server has no text model.
          type: boolean
        nextQuestionAt:
          description: Present while remainingCount is 0.
          format: date-time
          type: string
        remainingCount:
          description: Questions left of the 30 in any 24 hours.
          format: int64
          type: integer
      required:
        - isConfigured
        - hasDocuments
        - remainingCount
      type: object
    AttemptAnswer:
      additionalProperties: false
      properties:
        answeredAt:
          format: date-time
          type: string
        durationMs:
          description: How long the card waited. Clamped to between 300 and 60,000.
          format: int64
          minimum: 0
          type: integer
        given:
          type: boolean
        questionId:
          format: uuid
          type: string
        revision:
          format: int64
          maximum: 2147483647
          minimum: 1
          type: integer
      required:
        - questionId
        - revision
        - given
        - answeredAt
        - durationMs
      type: object
    AttemptQuiz:
      additionalProperties: false
      properties:
        id:
          format: uuid
          type: string
        version:
          format: int64
          maximum: 2147483647
          minimum: 1
          type: integer
      required:
        - id
        - version
      type: object
    AttemptResult:
      additionalProperties: false
      properties:
        answerCount:
          format: int64
          type: integer
        correctCount:
          format: int64
          type: integer
        durationMs:
          format: int64
          type: integer
        kind:
          description: Only a counted attempt changes the leaderboard.
          enum:
            - counted
            - practice
            - late
            - review
          type: string
        rankAfter:
          description: Absent unless the attempt is counted and the member is ranked.
          format: int64
          type: integer
        rankBefore:
          description: Absent unless the attempt is counted and the member was ranked.
          format: int64
          type: integer
      required:
        - kind
        - correctCount
        - answerCount
        - durationMs
      type: object
    AutoPilotPreview:
      additionalProperties: false
      properties:
        activeQuizCount:
          format: int64
          type: integer
        endsAt:
          format: date-time
          type: string
        quizzes:
          items:
            $ref: "#/components/schemas/AutoPilotQuiz"
          type: array
        restingNames:
          items:
            type: string
          type: array
        startsAt:
          format: date-time
          type: string
        startsNow:
          description: True when that cycle is the open one, because nothing is due in it.
          type: boolean
        timezone:
          type: string
      required:
        - startsNow
        - startsAt
        - endsAt
        - timezone
        - activeQuizCount
        - quizzes
        - restingNames
      type: object
    AutoPilotQuiz:
      additionalProperties: false
      properties:
        id:
          type: string
        isRepeat:
          description: The quiz is also due in the preceding cycle.
          type: boolean
        mistakeCount:
          format: int64
          type: integer
        title:
          type: string
      required:
        - id
        - title
        - mistakeCount
        - isRepeat
      type: object
    AutoPilotSettings:
      additionalProperties: false
      properties:
        activePerCycle:
          format: int64
          maximum: 14
          minimum: 1
          type: integer
        enabled:
          type: boolean
        restInterval:
          description: Each member rests once in this many cycles. Absent for no rests.
          format: int64
          maximum: 14
          minimum: 2
          type: integer
      required:
        - enabled
        - activePerCycle
      type: object
    Card:
      additionalProperties: false
      properties:
        answer:
          type: boolean
        explanation:
          type: string
        questionId:
          format: uuid
          type: string
        revision:
          format: int64
          type: integer
        statement:
          type: string
        topicName:
          type: string
      required:
        - questionId
        - revision
        - statement
        - answer
        - explanation
        - topicName
      type: object
    ConfirmEmailRequest:
      additionalProperties: false
      properties:
        code:
          maxLength: 12
          minLength: 6
          type: string
      required:
        - code
      type: object
    ContentSummary:
      additionalProperties: false
      properties:
        approvedCount:
          format: int64
          type: integer
        draftCount:
          format: int64
          type: integer
        needsReviewCount:
          format: int64
          type: integer
        openReportCount:
          format: int64
          type: integer
      required:
        - approvedCount
        - draftCount
        - needsReviewCount
        - openReportCount
      type: object
    CopyQuizzesRequest:
      additionalProperties: false
      properties:
        quizIds:
          items:
            type: string
          maxItems: 200
          minItems: 1
          type: array
          uniqueItems: true
        targetTeamId:
          format: uuid
          type: string
      required:
        - targetTeamId
        - quizIds
      type: object
    CreateTeamRequest:
      additionalProperties: false
      properties:
        name:
          maxLength: 60
          minLength: 1
          type: string
        restaurantType:
          enum:
            - casual
            - fine_dining
            - quick_service
            - cafe
            - bar
            - other
          type: string
        timezone:
          description: IANA timezone name.
          maxLength: 64
          minLength: 1
          type: string
      required:
        - timezone
        - name
        - restaurantType
      type: object
    Cycle:
      additionalProperties: false
      properties:
        accuracyGoal:
          format: int64
          type: integer
        endsAt:
          description: Exclusive.
          format: date-time
          type: string
        id:
          type: string
        index:
          format: int64
          type: integer
        length:
          enum:
            - daily
            - weekly
            - fortnightly
          type: string
        requiredCount:
          description: The smaller of requiredPerCycle and the number of due quizzes.
          format: int64
          type: integer
        startsAt:
          format: date-time
          type: string
        status:
          enum:
            - open
            - closed
          type: string
        timezone:
          type: string
      required:
        - id
        - index
        - status
        - length
        - timezone
        - startsAt
        - endsAt
        - requiredCount
        - accuracyGoal
      type: object
    CycleProgress:
      additionalProperties: false
      properties:
        accuracyGoal:
          format: int64
          type: integer
        answerCount:
          format: int64
          type: integer
        completedCount:
          format: int64
          type: integer
        correctCount:
          format: int64
          type: integer
        isGoalMet:
          type: boolean
        isResting:
          type: boolean
        rank:
          format: int64
          type: integer
        requiredCount:
          format: int64
          type: integer
        streak:
          description: Consecutive cycles with the goal met.
          format: int64
          type: integer
      required:
        - completedCount
        - requiredCount
        - correctCount
        - answerCount
        - accuracyGoal
        - isGoalMet
        - isResting
        - streak
      type: object
    CycleReminder:
      additionalProperties: false
      properties:
        body:
          type: string
        deliverAt:
          format: date-time
          type: string
        eventKey:
          description: The key that the server's push of the same event will have.
          type: string
        kind:
          enum:
            - quiz_due
            - reminder
          type: string
        title:
          type: string
      required:
        - eventKey
        - kind
        - title
        - body
        - deliverAt
      type: object
    CycleReminderList:
      additionalProperties: false
      properties:
        reminders:
          items:
            $ref: "#/components/schemas/CycleReminder"
          type: array
      required:
        - reminders
      type: object
    CycleRules:
      additionalProperties: false
      properties:
        accuracyGoal:
          format: int64
          maximum: 100
          minimum: 50
          type: integer
        boundaryHour:
          format: int64
          maximum: 23
          minimum: 0
          type: integer
        boundaryWeekday:
          description: 0 is Sunday.
          format: int64
          maximum: 6
          minimum: 0
          type: integer
        cycleLength:
          enum:
            - daily
            - weekly
            - fortnightly
          type: string
        requiredPerCycle:
          format: int64
          maximum: 14
          minimum: 1
          type: integer
        timezone:
          description: IANA timezone name.
          maxLength: 64
          minLength: 1
          type: string
      required:
        - cycleLength
        - timezone
        - boundaryHour
        - boundaryWeekday
        - requiredPerCycle
        - accuracyGoal
      type: object
    CycleSettings:
      additionalProperties: false
      properties:
        autoPilot:
          $ref: "#/components/schemas/AutoPilotSettings"
        dueQuizCount:
          format: int64
          type: integer
        hasCountedAttempts:
          description: When true, a schedule change applies from the next cycle.
          type: boolean
        openCycle:
          $ref: "#/components/schemas/Cycle"
        rules:
          $ref: "#/components/schemas/CycleRules"
      required:
        - rules
        - autoPilot
        - openCycle
        - dueQuizCount
        - hasCountedAttempts
      type: object
    Document:
      additionalProperties: false
      properties:
        approvedCount:
          format: int64
          type: integer
        chunkCount:
          format: int64
          type: integer
        createdAt:
          format: date-time
          type: string
        draftCount:
          format: int64
          type: integer
        failureReason:
          enum:
            - no_readable_text
            - password_protected
            - legacy_word_format
            - unsupported_file_type
            - damaged_file
            - content_too_large
            - processing_failed
            - generation_failed
          type: string
        fileName:
          type: string
        flaggedCount:
          description: The approved questions drawn from an earlier file
          format: int64
          type: integer
        id:
          type: string
        isGenerating:
          type: boolean
        lastDraftCount:
          description: The drafts that the latest generation created
          format: int64
          type: integer
        mime:
          type: string
        pageCount:
          description: 0 when the file does not record pages
          format: int64
          type: integer
        sizeBytes:
          format: int64
          maximum: 10485760
          type: integer
        status:
          enum:
            - processing
            - ready
            - failed
          type: string
        usedChunkCount:
          description: The chunks that generation has covered
          format: int64
          type: integer
      required:
        - id
        - fileName
        - sizeBytes
        - mime
        - status
        - pageCount
        - chunkCount
        - usedChunkCount
        - isGenerating
        - draftCount
        - approvedCount
        - flaggedCount
        - createdAt
      type: object
    DocumentList:
      additionalProperties: false
      properties:
        canGenerate:
          description: False when the server has no text model
          type: boolean
        items:
          items:
            $ref: "#/components/schemas/Document"
          type: array
      required:
        - items
        - canGenerate
      type: object
    Draft:
      additionalProperties: false
      properties:
        answer:
          type: boolean
        explanation:
          type: string
        id:
          type: string
        language:
          enum:
            - en
            - es
          type: string
        needsReview:
          description: True when the source file has been replaced or deleted
          type: boolean
        source:
          $ref: "#/components/schemas/DraftSource"
        statement:
          type: string
        topicName:
          type: string
        translatedExplanation:
          type: string
        translatedStatement:
          type: string
      required:
        - id
        - statement
        - answer
        - explanation
        - topicName
        - language
        - needsReview
      type: object
    DraftList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Draft"
          type: array
      required:
        - items
      type: object
    DraftSource:
      additionalProperties: false
      properties:
        documentName:
          description: Absent when the document has been deleted
          type: string
        excerpt:
          type: string
        page:
          format: int64
          type: integer
        textAfter:
          type: string
        textBefore:
          type: string
      required:
        - textBefore
        - excerpt
        - textAfter
      type: object
    DueQuiz:
      additionalProperties: false
      properties:
        cards:
          items:
            $ref: "#/components/schemas/Card"
          type: array
        id:
          format: uuid
          type: string
        score:
          $ref: "#/components/schemas/QuizScore"
          description: The member's counted attempt, if any.
        title:
          type: string
        version:
          format: int64
          type: integer
      required:
        - id
        - version
        - title
        - cards
      type: object
    Entitlement:
      additionalProperties: false
      properties:
        expiresAt:
          description: In the past after a lapse; absent when the team never had Pro.
          format: date-time
          type: string
        pro:
          type: boolean
      required:
        - pro
      type: object
    ErrorBody:
      additionalProperties: false
      properties:
        code:
          description: Stable identifier of the error.
          type: string
        fields:
          items:
            $ref: "#/components/schemas/FieldError"
          type: array
        message:
          description: Technical description, not meant for users.
          type: string
      required:
        - code
        - message
      type: object
    FieldError:
      additionalProperties: false
      properties:
        code:
          type: string
        field:
          type: string
      required:
        - field
        - code
      type: object
    Gap:
      additionalProperties: false
      properties:
        askCount:
          format: int64
          type: integer
        documentName:
          description: The file name of the linked document.
          type: string
        id:
          type: string
        lastAskedAt:
          format: date-time
          type: string
        question:
          type: string
        reason:
          enum:
            - not_covered
            - model_unavailable
          type: string
        status:
          enum:
            - open
            - resolved
          type: string
      required:
        - id
        - question
        - status
        - reason
        - askCount
        - lastAskedAt
      type: object
    GapPage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Gap"
          type: array
        nextCursor:
          format: int64
          type: integer
      required:
        - items
      type: object
    HistoryAttempt:
      additionalProperties: false
      properties:
        answerCount:
          format: int64
          type: integer
        correctCount:
          format: int64
          type: integer
        durationMs:
          format: int64
          type: integer
        finishedAt:
          format: date-time
          type: string
        id:
          type: string
        kind:
          enum:
            - counted
            - practice
            - late
            - review
          type: string
        quizTitle:
          description: Absent for a review.
          type: string
      required:
        - id
        - kind
        - correctCount
        - answerCount
        - durationMs
        - finishedAt
      type: object
    HistoryCycle:
      additionalProperties: false
      properties:
        answerCount:
          format: int64
          type: integer
        correctCount:
          format: int64
          type: integer
        endsAt:
          format: date-time
          type: string
        quizCount:
          format: int64
          type: integer
        rank:
          format: int64
          type: integer
        requiredCount:
          format: int64
          type: integer
        startsAt:
          format: date-time
          type: string
        status:
          enum:
            - met_goal
            - below_goal
            - incomplete
            - resting
            - nothing_due
            - former
          type: string
      required:
        - startsAt
        - endsAt
        - status
        - quizCount
        - requiredCount
        - correctCount
        - answerCount
      type: object
    HomeCycle:
      additionalProperties: false
      properties:
        endsAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        length:
          enum:
            - daily
            - weekly
            - fortnightly
          type: string
        timezone:
          type: string
      required:
        - id
        - length
        - endsAt
        - timezone
      type: object
    ImportPreview:
      additionalProperties: false
      properties:
        rows:
          items:
            $ref: "#/components/schemas/ImportRow"
          type: array
      required:
        - rows
      type: object
    ImportRow:
      additionalProperties: false
      properties:
        answer:
          type: boolean
        number:
          format: int64
          type: integer
        problem:
          description: Why the row is skipped.
          enum:
            - statement_missing
            - statement_too_long
            - answer_invalid
            - explanation_too_long
            - topic_too_long
            - translation_invalid
            - language_invalid
            - status_invalid
            - extra_cells
            - garbled_text
            - duplicate
          type: string
        sheetName:
          type: string
        statement:
          type: string
        topicName:
          type: string
      required:
        - number
        - statement
        - answer
        - topicName
      type: object
    JoinTeamRequest:
      additionalProperties: false
      properties:
        code:
          maxLength: 20
          minLength: 1
          type: string
      required:
        - code
      type: object
    KnowledgeMap:
      additionalProperties: false
      properties:
        topics:
          items:
            $ref: "#/components/schemas/TopicKnowledge"
          type: array
        total:
          $ref: "#/components/schemas/KnowledgeProgress"
      required:
        - total
        - topics
      type: object
    KnowledgeProgress:
      additionalProperties: false
      properties:
        knownCount:
          format: int64
          type: integer
        learningCount:
          format: int64
          type: integer
        percentKnown:
          description: Rounded down. Absent when there is no question.
          format: int64
          type: integer
        questionCount:
          format: int64
          type: integer
        state:
          enum:
            - unasked
            - learning
            - known
          type: string
        unaskedCount:
          format: int64
          type: integer
      required:
        - questionCount
        - knownCount
        - learningCount
        - unaskedCount
        - state
      type: object
    Leaderboard:
      additionalProperties: false
      properties:
        cycle:
          $ref: "#/components/schemas/Cycle"
        entries:
          items:
            $ref: "#/components/schemas/LeaderboardEntry"
          type: array
      required:
        - cycle
        - entries
      type: object
    LeaderboardEntry:
      additionalProperties: false
      properties:
        answerCount:
          format: int64
          type: integer
        correctCount:
          format: int64
          type: integer
        displayName:
          description: Empty for a former member.
          type: string
        durationMs:
          format: int64
          type: integer
        isCaller:
          type: boolean
        isFormer:
          type: boolean
        quizCount:
          format: int64
          type: integer
        rank:
          format: int64
          type: integer
        status:
          enum:
            - met_goal
            - below_goal
            - incomplete
            - resting
            - nothing_due
            - former
          type: string
      required:
        - displayName
        - isFormer
        - isCaller
        - status
        - quizCount
        - correctCount
        - answerCount
        - durationMs
      type: object
    LoginRequest:
      additionalProperties: false
      properties:
        email:
          maxLength: 254
          minLength: 1
          type: string
        password:
          maxLength: 72
          minLength: 1
          type: string
      required:
        - email
        - password
      type: object
    MagicLinkRequest:
      additionalProperties: false
      properties:
        email:
          maxLength: 254
          minLength: 1
          type: string
        reason:
          description: Selects the wording; either code serves both purposes.
          enum:
            - sign_in
            - reset_password
          type: string
      required:
        - email
      type: object
    MarkReadRequest:
      additionalProperties: false
      properties:
        ids:
          items:
            type: string
          maxItems: 100
          type: array
      required:
        - ids
      type: object
    Member:
      additionalProperties: false
      properties:
        displayName:
          type: string
        id:
          type: string
        joinedAt:
          format: date-time
          type: string
        role:
          enum:
            - admin
            - staff
          type: string
      required:
        - id
        - displayName
        - role
        - joinedAt
      type: object
    MemberHistory:
      additionalProperties: false
      properties:
        attempts:
          description: At most 20.
          items:
            $ref: "#/components/schemas/HistoryAttempt"
          type: array
        current:
          $ref: "#/components/schemas/OverviewMember"
          description: The open cycle. Absent for an admin.
        cycles:
          description: At most 12 closed cycles.
          items:
            $ref: "#/components/schemas/HistoryCycle"
          type: array
        displayName:
          type: string
        joinedAt:
          format: date-time
          type: string
      required:
        - displayName
        - joinedAt
        - cycles
        - attempts
      type: object
    MemberList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Member"
          type: array
      required:
        - items
      type: object
    MergeTopicRequest:
      additionalProperties: false
      properties:
        targetTopicId:
          type: string
      required:
        - targetTopicId
      type: object
    Mistake:
      additionalProperties: false
      properties:
        answer:
          type: boolean
        answerCount:
          format: int64
          type: integer
        explanation:
          type: string
        questionId:
          type: string
        statement:
          type: string
        topicName:
          type: string
        wrongCount:
          format: int64
          type: integer
      required:
        - questionId
        - statement
        - answer
        - explanation
        - topicName
        - wrongCount
        - answerCount
      type: object
    MistakePage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Mistake"
          type: array
        nextOffset:
          description: Absent on the last page.
          format: int64
          type: integer
        totalCount:
          format: int64
          type: integer
      required:
        - items
        - totalCount
      type: object
    Notification:
      additionalProperties: false
      properties:
        body:
          type: string
        createdAt:
          format: date-time
          type: string
        eventKey:
          type: string
        id:
          type: string
        kind:
          enum:
            - quiz_due
            - reminder
            - manager_reminder
            - winner
            - gap_reported
            - gap_resolved
            - member_joined
            - question_reported
            - document_failed
          type: string
        pushStatus:
          enum:
            - muted
            - pending
            - sent
            - failed
          type: string
        read:
          type: boolean
        targetId:
          description: The cycle, question or document that the notification is about.
          type: string
        teamId:
          type: string
        teamName:
          type: string
        title:
          type: string
      required:
        - id
        - teamId
        - teamName
        - kind
        - eventKey
        - title
        - body
        - pushStatus
        - read
        - createdAt
      type: object
    NotificationList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Notification"
          type: array
      required:
        - items
      type: object
    NotificationToggles:
      additionalProperties: false
      properties:
        gap:
          type: boolean
        quizDue:
          type: boolean
        reminder:
          type: boolean
        teamActivity:
          type: boolean
        winner:
          type: boolean
      required:
        - quizDue
        - reminder
        - winner
        - gap
        - teamActivity
      type: object
    Overview:
      additionalProperties: false
      properties:
        accuracyGoal:
          format: int64
          type: integer
        briefing:
          description: The 3 most-missed questions of the last 7 days' cycles.
          items:
            $ref: "#/components/schemas/Mistake"
          type: array
        cycleLength:
          enum:
            - daily
            - weekly
            - fortnightly
          type: string
        endsAt:
          format: date-time
          type: string
        members:
          description: In leaderboard order.
          items:
            $ref: "#/components/schemas/OverviewMember"
          type: array
        openGapCount:
          format: int64
          type: integer
        openReportCount:
          format: int64
          type: integer
        requiredCount:
          format: int64
          type: integer
        setup:
          $ref: "#/components/schemas/SetupChecklist"
        sharedGaps:
          description: At most 3, weakest first.
          items:
            $ref: "#/components/schemas/SharedGap"
          type: array
        trend:
          description: At most 6 cycles, ending with the open one.
          items:
            $ref: "#/components/schemas/TrendPoint"
          type: array
      required:
        - cycleLength
        - endsAt
        - requiredCount
        - accuracyGoal
        - setup
        - members
        - sharedGaps
        - openGapCount
        - openReportCount
        - trend
        - briefing
      type: object
    OverviewMember:
      additionalProperties: false
      properties:
        answerCount:
          format: int64
          type: integer
        correctCount:
          format: int64
          type: integer
        displayName:
          type: string
        id:
          type: string
        isBehind:
          type: boolean
        quizCount:
          format: int64
          type: integer
        rank:
          format: int64
          type: integer
        requiredCount:
          format: int64
          type: integer
        status:
          enum:
            - met_goal
            - below_goal
            - incomplete
            - resting
            - nothing_due
            - former
          type: string
        wasRemindedToday:
          type: boolean
      required:
        - id
        - displayName
        - isBehind
        - wasRemindedToday
        - status
        - quizCount
        - requiredCount
        - correctCount
        - answerCount
      type: object
    PasswordResetRequest:
      additionalProperties: false
      properties:
        code:
          maxLength: 12
          minLength: 6
          type: string
        email:
          maxLength: 254
          minLength: 1
          type: string
        password:
          maxLength: 72
          minLength: 8
          type: string
      required:
        - password
        - email
        - code
      type: object
    PastCycle:
      additionalProperties: false
      properties:
        cycle:
          $ref: "#/components/schemas/Cycle"
        winner:
          $ref: "#/components/schemas/LeaderboardEntry"
      required:
        - cycle
      type: object
    PastCyclePage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/PastCycle"
          type: array
        nextBeforeIndex:
          description: The beforeIndex of the next page; absent on the last one.
          format: int64
          type: integer
      required:
        - items
      type: object
    Push:
      additionalProperties: false
      properties:
        body:
          type: string
        eventKey:
          type: string
        kind:
          enum:
            - quiz_due
            - reminder
            - manager_reminder
            - winner
            - gap_reported
            - gap_resolved
            - member_joined
            - question_reported
            - document_failed
          type: string
        targetId:
          type: string
        title:
          type: string
      required:
        - eventKey
        - kind
        - title
        - body
      type: object
    PushTokenRequest:
      additionalProperties: false
      properties:
        token:
          maxLength: 512
          minLength: 1
          type: string
      required:
        - token
      type: object
    Question:
      additionalProperties: false
      properties:
        answer:
          type: boolean
        explanation:
          type: string
        id:
          type: string
        language:
          enum:
            - en
            - es
          type: string
        needsReview:
          description: The source document was replaced or deleted since the last save.
          type: boolean
        revision:
          format: int64
          type: integer
        source:
          $ref: "#/components/schemas/QuestionSource"
        statement:
          type: string
        status:
          enum:
            - draft
            - approved
            - retired
            - discarded
          type: string
        topicId:
          type: string
        topicName:
          type: string
        translatedExplanation:
          type: string
        translatedStatement:
          type: string
        translationStatus:
          enum:
            - none
            - unconfirmed
            - confirmed
          type: string
      required:
        - id
        - statement
        - answer
        - explanation
        - status
        - revision
        - topicId
        - topicName
        - language
        - translatedStatement
        - translatedExplanation
        - translationStatus
        - needsReview
      type: object
    QuestionKnowledge:
      additionalProperties: false
      properties:
        answer:
          description: Withheld from staff until they have been asked.
          type: boolean
        answerCount:
          format: int64
          type: integer
        explanation:
          description: Withheld like answer.
          type: string
        id:
          type: string
        state:
          enum:
            - unasked
            - learning
            - known
          type: string
        statement:
          type: string
        wrongCount:
          format: int64
          type: integer
      required:
        - id
        - statement
        - state
        - wrongCount
        - answerCount
      type: object
    QuestionPage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Question"
          type: array
        nextOffset:
          description: Absent on the last page.
          format: int64
          type: integer
        totalCount:
          format: int64
          type: integer
      required:
        - items
        - totalCount
      type: object
    QuestionReport:
      additionalProperties: false
      properties:
        comment:
          type: string
        createdAt:
          format: date-time
          type: string
        id:
          type: string
        question:
          $ref: "#/components/schemas/Question"
        reason:
          enum:
            - wrong_answer
            - unclear
            - outdated
            - translation
            - other
          type: string
        reporterName:
          description: Absent for a former member.
          type: string
      required:
        - id
        - question
        - reason
        - comment
        - createdAt
      type: object
    QuestionReportPage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/QuestionReport"
          type: array
        nextOffset:
          description: Absent on the last page.
          format: int64
          type: integer
        totalCount:
          format: int64
          type: integer
      required:
        - items
        - totalCount
      type: object
    QuestionReportRequest:
      additionalProperties: false
      properties:
        comment:
          maxLength: 300
          type: string
        reason:
          enum:
            - wrong_answer
            - unclear
            - outdated
            - translation
            - other
          type: string
      required:
        - reason
      type: object
    QuestionRequest:
      additionalProperties: false
      properties:
        answer:
          type: boolean
        confirmTranslation:
          description: Without it, a change to the original or the translation withholds the translation.
          type: boolean
        explanation:
          maxLength: 300
          type: string
        language:
          description: Defaults to Accept-Language on creation, and to the current value on update.
          enum:
            - en
            - es
          type: string
        relearn:
          description: Update only. Returns the question from known to learning for everyone.
          type: boolean
        statement:
          maxLength: 200
          minLength: 1
          type: string
        status:
          description: Creation only. Defaults to approved.
          enum:
            - draft
            - approved
          type: string
        topicName:
          description: An unknown name creates the topic.
          maxLength: 40
          minLength: 1
          type: string
        translatedExplanation:
          maxLength: 300
          type: string
        translatedStatement:
          maxLength: 200
          type: string
      required:
        - statement
        - answer
        - topicName
      type: object
    QuestionSource:
      additionalProperties: false
      properties:
        documentId:
          type: string
        documentName:
          type: string
        excerpt:
          type: string
        page:
          format: int64
          type: integer
      required:
        - excerpt
      type: object
    QuestionStatusRequest:
      additionalProperties: false
      properties:
        status:
          enum:
            - draft
            - approved
            - retired
            - discarded
          type: string
      required:
        - status
      type: object
    Quiz:
      additionalProperties: false
      properties:
        id:
          type: string
        isDue:
          description: The quiz is due in the open cycle.
          type: boolean
        language:
          enum:
            - en
            - es
          type: string
        questionIds:
          items:
            type: string
          type: array
        status:
          enum:
            - draft
            - active
            - archived
          type: string
        title:
          type: string
        translatedTitle:
          type: string
        version:
          format: int64
          type: integer
      required:
        - id
        - title
        - language
        - translatedTitle
        - status
        - questionIds
        - version
        - isDue
      type: object
    QuizCards:
      additionalProperties: false
      properties:
        cards:
          items:
            $ref: "#/components/schemas/Card"
          type: array
        id:
          format: uuid
          type: string
        title:
          type: string
        version:
          format: int64
          type: integer
      required:
        - id
        - version
        - title
        - cards
      type: object
    QuizPage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Quiz"
          type: array
        nextOffset:
          description: Absent on the last page.
          format: int64
          type: integer
        totalCount:
          format: int64
          type: integer
      required:
        - items
        - totalCount
      type: object
    QuizRequest:
      additionalProperties: false
      properties:
        questionIds:
          description: Distinct approved questions; at least 5 for an active quiz.
          items:
            type: string
          maxItems: 10
          type: array
        status:
          enum:
            - draft
            - active
            - archived
          type: string
        title:
          maxLength: 60
          minLength: 1
          type: string
        translatedTitle:
          maxLength: 60
          type: string
      required:
        - title
        - questionIds
        - status
      type: object
    QuizScore:
      additionalProperties: false
      properties:
        answerCount:
          format: int64
          type: integer
        correctCount:
          format: int64
          type: integer
        durationMs:
          format: int64
          type: integer
      required:
        - correctCount
        - answerCount
        - durationMs
      type: object
    RedeemCodeRequest:
      additionalProperties: false
      properties:
        code:
          maxLength: 12
          minLength: 6
          type: string
        email:
          maxLength: 254
          minLength: 1
          type: string
      required:
        - email
        - code
      type: object
    RedeemReceiptRequest:
      additionalProperties: false
      properties:
        receipt:
          maxLength: 1000
          minLength: 1
          type: string
      required:
        - receipt
      type: object
    RefreshRequest:
      additionalProperties: false
      properties:
        refreshToken:
          maxLength: 1024
          type: string
      required:
        - refreshToken
      type: object
    RemindRequest:
      additionalProperties: false
      properties:
        memberId:
          description: Defaults to everyone who is behind.
          type: string
      type: object
    RemindResult:
      additionalProperties: false
      properties:
        remindedCount:
          format: int64
          type: integer
      required:
        - remindedCount
      type: object
    ResolveGapRequest:
      additionalProperties: false
      properties:
        documentId:
          type: string
      type: object
    ReviewDeck:
      additionalProperties: false
      properties:
        cards:
          items:
            $ref: "#/components/schemas/Card"
          type: array
        learningCount:
          format: int64
          type: integer
      required:
        - cards
        - learningCount
      type: object
    Session:
      additionalProperties: false
      properties:
        accessToken:
          type: string
        passwordRevoked:
          description: A magic link proved an unconfirmed address and removed its password.
          type: boolean
        refreshToken:
          type: string
        user:
          $ref: "#/components/schemas/User"
      required:
        - accessToken
        - refreshToken
        - user
        - passwordRevoked
      type: object
    SetPasswordRequest:
      additionalProperties: false
      properties:
        currentPassword:
          description: Required when the account has a password.
          maxLength: 72
          type: string
        password:
          maxLength: 72
          minLength: 8
          type: string
      required:
        - password
      type: object
    SetRoleRequest:
      additionalProperties: false
      properties:
        role:
          enum:
            - admin
            - staff
          type: string
      required:
        - role
      type: object
    SetupChecklist:
      additionalProperties: false
      properties:
        hasActiveQuiz:
          type: boolean
        hasAttempt:
          type: boolean
        hasQuestions:
          type: boolean
        hasStaff:
          type: boolean
      required:
        - hasQuestions
        - hasActiveQuiz
        - hasStaff
        - hasAttempt
      type: object
    SharedGap:
      additionalProperties: false
      properties:
        name:
          type: string
        percentKnown:
          format: int64
          type: integer
        topicId:
          type: string
      required:
        - topicId
        - name
        - percentKnown
      type: object
    SignUpRequest:
      additionalProperties: false
      properties:
        displayName:
          maxLength: 60
          minLength: 1
          type: string
        email:
          maxLength: 254
          minLength: 1
          type: string
        password:
          maxLength: 72
          minLength: 8
          type: string
      required:
        - displayName
        - email
        - password
      type: object
    SocketMessage:
      additionalProperties: false
      properties:
        push:
          $ref: "#/components/schemas/Push"
        resources:
          items:
            enum:
              - team
              - content
              - progress
              - knowledge
              - documents
              - gaps
              - notifications
            type: string
          type: array
        teamId:
          type: string
      required:
        - teamId
        - resources
      type: object
    StaffHome:
      additionalProperties: false
      properties:
        cycle:
          $ref: "#/components/schemas/HomeCycle"
        progress:
          $ref: "#/components/schemas/CycleProgress"
        quizzes:
          items:
            $ref: "#/components/schemas/DueQuiz"
          type: array
        review:
          $ref: "#/components/schemas/ReviewDeck"
        wonCycleId:
          description: Present when the member won the previous cycle.
          format: uuid
          type: string
      required:
        - cycle
        - progress
        - quizzes
        - review
      type: object
    StarterPack:
      additionalProperties: false
      properties:
        added:
          type: boolean
        description:
          type: string
        id:
          type: string
        quizzes:
          items:
            $ref: "#/components/schemas/StarterPackQuiz"
          type: array
        suggested:
          description: The pack suits the team's restaurant type.
          type: boolean
        title:
          type: string
      required:
        - id
        - title
        - description
        - suggested
        - added
        - quizzes
      type: object
    StarterPackList:
      additionalProperties: false
      properties:
        edition:
          description: The regulation that explanations cite.
          type: string
        items:
          items:
            $ref: "#/components/schemas/StarterPack"
          type: array
      required:
        - edition
        - items
      type: object
    StarterPackQuestion:
      additionalProperties: false
      properties:
        answer:
          type: boolean
        explanation:
          type: string
        statement:
          type: string
      required:
        - statement
        - answer
        - explanation
      type: object
    StarterPackQuiz:
      additionalProperties: false
      properties:
        questions:
          items:
            $ref: "#/components/schemas/StarterPackQuestion"
          type: array
        title:
          type: string
      required:
        - title
        - questions
      type: object
    SubmitAttemptRequest:
      additionalProperties: false
      properties:
        answers:
          description: In the order given.
          items:
            $ref: "#/components/schemas/AttemptAnswer"
          maxItems: 10
          minItems: 1
          type: array
        clientId:
          description: Generated by the phone. A resend returns the original result.
          format: uuid
          type: string
        cycleId:
          description: The cycle that was open when the cards were downloaded.
          format: uuid
          type: string
        quiz:
          $ref: "#/components/schemas/AttemptQuiz"
          description: Absent for a review deck.
        startedAt:
          format: date-time
          type: string
        teamId:
          format: uuid
          type: string
      required:
        - teamId
        - clientId
        - cycleId
        - startedAt
        - answers
      type: object
    Team:
      additionalProperties: false
      properties:
        accuracyGoal:
          format: int64
          type: integer
        autopilot:
          type: boolean
        cycleLength:
          enum:
            - daily
            - weekly
            - fortnightly
          type: string
        id:
          type: string
        inviteCode:
          description: Admins only.
          type: string
        inviteUrl:
          description: Admins only. A web link that opens the app with the code.
          type: string
        memberCount:
          format: int64
          type: integer
        membershipId:
          type: string
        name:
          type: string
        plan:
          enum:
            - free
            - pro
          type: string
        proExpiresAt:
          format: date-time
          type: string
        requiredPerCycle:
          format: int64
          type: integer
        restaurantType:
          enum:
            - casual
            - fine_dining
            - quick_service
            - cafe
            - bar
            - other
          type: string
        role:
          enum:
            - admin
            - staff
          type: string
        timezone:
          type: string
      required:
        - id
        - name
        - restaurantType
        - role
        - membershipId
        - memberCount
        - plan
        - timezone
        - cycleLength
        - requiredPerCycle
        - accuracyGoal
        - autopilot
      type: object
    TeamList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Team"
          type: array
      required:
        - items
      type: object
    TeamMap:
      additionalProperties: false
      properties:
        accuracyGoal:
          format: int64
          type: integer
        members:
          items:
            $ref: "#/components/schemas/TeamMapMember"
          type: array
        topics:
          items:
            $ref: "#/components/schemas/TeamMapTopic"
          type: array
      required:
        - accuracyGoal
        - topics
        - members
      type: object
    TeamMapCell:
      additionalProperties: false
      properties:
        percentKnown:
          format: int64
          type: integer
        state:
          enum:
            - unasked
            - learning
            - known
          type: string
      required:
        - state
      type: object
    TeamMapMember:
      additionalProperties: false
      properties:
        cells:
          description: One per topic, in the order of topics.
          items:
            $ref: "#/components/schemas/TeamMapCell"
          type: array
        displayName:
          type: string
        id:
          type: string
      required:
        - id
        - displayName
        - cells
      type: object
    TeamMapTopic:
      additionalProperties: false
      properties:
        id:
          type: string
        isHighlighted:
          type: boolean
        name:
          type: string
        percentKnown:
          format: int64
          type: integer
      required:
        - id
        - name
        - isHighlighted
      type: object
    Topic:
      additionalProperties: false
      properties:
        id:
          type: string
        language:
          enum:
            - en
            - es
          type: string
        name:
          type: string
        questionCount:
          description: Draft and approved questions.
          format: int64
          type: integer
        translatedName:
          type: string
      required:
        - id
        - name
        - language
        - translatedName
        - questionCount
      type: object
    TopicKnowledge:
      additionalProperties: false
      properties:
        id:
          type: string
        name:
          type: string
        progress:
          $ref: "#/components/schemas/KnowledgeProgress"
      required:
        - id
        - name
        - progress
      type: object
    TopicList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Topic"
          type: array
      required:
        - items
      type: object
    TopicQuestionPage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/QuestionKnowledge"
          type: array
        memberName:
          type: string
        nextOffset:
          description: Absent on the last page.
          format: int64
          type: integer
        topic:
          $ref: "#/components/schemas/TopicKnowledge"
        totalCount:
          format: int64
          type: integer
      required:
        - memberName
        - topic
        - items
        - totalCount
      type: object
    TopicRequest:
      additionalProperties: false
      properties:
        name:
          maxLength: 40
          minLength: 1
          type: string
        translatedName:
          maxLength: 40
          type: string
      required:
        - name
      type: object
    TransferResult:
      additionalProperties: false
      properties:
        questionCount:
          format: int64
          type: integer
        quizCount:
          format: int64
          type: integer
      required:
        - questionCount
        - quizCount
      type: object
    TranslationDraft:
      additionalProperties: false
      properties:
        explanation:
          type: string
        statement:
          type: string
      required:
        - statement
        - explanation
      type: object
    TranslationDraftRequest:
      additionalProperties: false
      properties:
        explanation:
          maxLength: 300
          type: string
        statement:
          maxLength: 200
          minLength: 1
          type: string
        targetLanguage:
          enum:
            - en
            - es
          type: string
      required:
        - statement
        - explanation
        - targetLanguage
      type: object
    TrendPoint:
      additionalProperties: false
      properties:
        answerCount:
          format: int64
          type: integer
        correctCount:
          format: int64
          type: integer
        isOpen:
          type: boolean
        startsAt:
          format: date-time
          type: string
      required:
        - startsAt
        - isOpen
        - correctCount
        - answerCount
      type: object
    UpdateProfileRequest:
      additionalProperties: false
      properties:
        displayName:
          maxLength: 60
          minLength: 1
          type: string
        language:
          enum:
            - en
            - es
          type: string
        notifications:
          $ref: "#/components/schemas/NotificationToggles"
      type: object
    UpdateTeamRequest:
      additionalProperties: false
      properties:
        name:
          maxLength: 60
          minLength: 1
          type: string
        restaurantType:
          enum:
            - casual
            - fine_dining
            - quick_service
            - cafe
            - bar
            - other
          type: string
      required:
        - name
        - restaurantType
      type: object
    User:
      additionalProperties: false
      properties:
        displayName:
          type: string
        email:
          type: string
        emailConfirmed:
          type: boolean
        hasPassword:
          type: boolean
        id:
          type: string
        language:
          description: Language of mail and pushes.
          enum:
            - en
            - es
          type: string
        notifications:
          $ref: "#/components/schemas/NotificationToggles"
      required:
        - id
        - displayName
        - email
        - emailConfirmed
        - hasPassword
        - language
        - notifications
      type: object
  securitySchemes:
    bearer:
      bearerFormat: JWT
      scheme: bearer
      type: http
info:
  title: Truebite API
  version: 1.0.0
openapi: 3.1.0
paths:
  /attempts:
    post:
      operationId: submitAttempt
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SubmitAttemptRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AttemptResult"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Grade and store an attempt
      tags:
        - attempts
      x-access: user
      x-requires-pro: false
  /auth/login:
    post:
      operationId: logIn
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LoginRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      summary: Sign in with a password
      tags:
        - auth
      x-access: public
      x-requires-pro: false
  /auth/logout:
    post:
      operationId: logOut
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      summary: Revoke the session
      tags:
        - auth
      x-access: public
      x-requires-pro: false
  /auth/magic-link:
    post:
      operationId: requestMagicLink
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MagicLinkRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      summary: Mail a sign-in link and code
      tags:
        - auth
      x-access: public
      x-requires-pro: false
  /auth/magic-link/redeem:
    post:
      operationId: redeemMagicLink
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RedeemCodeRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      summary: Sign in with a mailed code
      tags:
        - auth
      x-access: public
      x-requires-pro: false
  /auth/password-reset:
    post:
      operationId: resetPassword
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordResetRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      summary: Set a password with a mailed code
      tags:
        - auth
      x-access: public
      x-requires-pro: false
  /auth/refresh:
    post:
      operationId: refreshSession
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      summary: Rotate the session's tokens
      tags:
        - auth
      x-access: public
      x-requires-pro: false
  /auth/signup:
    post:
      operationId: signUp
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignUpRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      summary: Create an account
      tags:
        - auth
      x-access: public
      x-requires-pro: false
  /me:
    delete:
      operationId: deleteAccount
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Erase the caller's account
      tags:
        - profile
      x-access: user
      x-requires-pro: false
    get:
      operationId: getProfile
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get the caller's account
      tags:
        - profile
      x-access: user
      x-requires-pro: false
    patch:
      operationId: updateProfile
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateProfileRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Change name, language or notification toggles
      tags:
        - profile
      x-access: user
      x-requires-pro: false
  /me/email-confirmation:
    post:
      operationId: requestEmailConfirmation
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Mail a new confirmation code
      tags:
        - profile
      x-access: user
      x-requires-pro: false
  /me/email-confirmation/redeem:
    post:
      operationId: confirmEmail
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConfirmEmailRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Confirm the address with a mailed code
      tags:
        - profile
      x-access: user
      x-requires-pro: false
  /me/notifications:
    get:
      operationId: listNotifications
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List the caller's notifications
      tags:
        - notifications
      x-access: user
      x-requires-pro: false
  /me/notifications/read:
    post:
      operationId: markNotificationsRead
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MarkReadRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Mark notifications as read
      tags:
        - notifications
      x-access: user
      x-requires-pro: false
  /me/password:
    put:
      operationId: setPassword
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SetPasswordRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Set the password and revoke other sessions
      tags:
        - profile
      x-access: user
      x-requires-pro: false
  /me/push-token:
    put:
      operationId: registerPushToken
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushTokenRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Register this phone for pushes until sign-out
      tags:
        - notifications
      x-access: user
      x-requires-pro: false
  /teams:
    get:
      operationId: listTeams
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List the caller's teams
      tags:
        - teams
      x-access: user
      x-requires-pro: false
    post:
      operationId: createTeam
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateTeamRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Team"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Create a team and open its first cycle
      tags:
        - teams
      x-access: user
      x-requires-pro: false
  /teams/join:
    post:
      operationId: joinTeam
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/JoinTeamRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Team"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Join a team by invite code
      tags:
        - teams
      x-access: user
      x-requires-pro: false
  /teams/{teamId}:
    delete:
      operationId: deleteTeam
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - description: The team's name, typed as confirmation.
          explode: false
          in: query
          name: name
          required: true
          schema:
            description: The team's name, typed as confirmation.
            maxLength: 100
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Delete the team and all its data
      tags:
        - teams
      x-access: admin
      x-requires-pro: false
    put:
      operationId: updateTeam
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateTeamRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Team"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Change the name and restaurant type
      tags:
        - teams
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/assistant:
    get:
      operationId: getAssistantStatus
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssistantStatus"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get the assistant's status and the caller's quota
      tags:
        - assistant
      x-access: member
      x-requires-pro: true
  /teams/{teamId}/assistant/messages:
    get:
      operationId: listAssistantMessages
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: cursor
          schema:
            format: int64
            minimum: 0
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssistantMessagePage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List the caller's questions and replies
      tags:
        - assistant
      x-access: member
      x-requires-pro: true
    post:
      operationId: askAssistant
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AskAssistantRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssistantMessage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Ask the assistant a question
      tags:
        - assistant
      x-access: member
      x-requires-pro: true
  /teams/{teamId}/auto-pilot:
    put:
      operationId: updateAutoPilot
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AutoPilotSettings"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Change the Auto-Pilot settings
      tags:
        - cycles
      x-access: admin
      x-requires-pro: true
  /teams/{teamId}/auto-pilot/preview:
    get:
      operationId: previewAutoPilot
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: activePerCycle
          required: true
          schema:
            format: int64
            maximum: 14
            minimum: 1
            type: integer
        - explode: false
          in: query
          name: restInterval
          schema:
            format: int64
            maximum: 14
            minimum: 2
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AutoPilotPreview"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Preview Auto-Pilot's selection and rests
      tags:
        - cycles
      x-access: admin
      x-requires-pro: true
  /teams/{teamId}/content-summary:
    get:
      operationId: getContentSummary
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContentSummary"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Count the content that needs attention
      tags:
        - content
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/cycle-reminders:
    get:
      operationId: listCycleReminders
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CycleReminderList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List the caller's upcoming due notices and reminders
      tags:
        - cycles
      x-access: member
      x-requires-pro: false
  /teams/{teamId}/cycle-rules:
    put:
      operationId: updateCycleRules
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CycleRules"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Change the schedule, required count and goal
      tags:
        - cycles
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/cycle-settings:
    get:
      operationId: getCycleSettings
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CycleSettings"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get the cycle rules and Auto-Pilot settings
      tags:
        - cycles
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/cycles:
    get:
      operationId: listPastCycles
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: beforeIndex
          schema:
            format: int64
            maximum: 1000000
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PastCyclePage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List the closed cycles with their winners
      tags:
        - leaderboard
      x-access: member
      x-requires-pro: false
  /teams/{teamId}/cycles/{cycleId}/leaderboard:
    get:
      operationId: getCycleLeaderboard
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: cycleId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Leaderboard"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get one cycle's standings
      tags:
        - leaderboard
      x-access: member
      x-requires-pro: false
  /teams/{teamId}/documents:
    get:
      operationId: listDocuments
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DocumentList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List the documents
      tags:
        - documents
      x-access: admin
      x-requires-pro: true
    post:
      operationId: uploadDocument
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          multipart/form-data:
            encoding:
              file:
                contentType: application/octet-stream
            schema:
              properties:
                file:
                  contentEncoding: binary
                  contentMediaType: application/octet-stream
                  format: binary
                  type: string
              required:
                - file
              type: object
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Upload a PDF, DOCX or TXT file
      tags:
        - documents
      x-access: admin
      x-requires-pro: true
  /teams/{teamId}/documents/{documentId}:
    delete:
      operationId: deleteDocument
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: documentId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Delete a document
      tags:
        - documents
      x-access: admin
      x-requires-pro: true
  /teams/{teamId}/documents/{documentId}/generate:
    post:
      operationId: generateDrafts
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: documentId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Start drafting questions from a document
      tags:
        - documents
      x-access: admin
      x-requires-pro: true
  /teams/{teamId}/documents/{documentId}/keep:
    post:
      operationId: keepDocument
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: documentId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Keep a document whose generation failed
      tags:
        - documents
      x-access: admin
      x-requires-pro: true
  /teams/{teamId}/documents/{documentId}/replace:
    post:
      operationId: replaceDocument
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: documentId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          multipart/form-data:
            encoding:
              file:
                contentType: application/octet-stream
            schema:
              properties:
                file:
                  contentEncoding: binary
                  contentMediaType: application/octet-stream
                  format: binary
                  type: string
              required:
                - file
              type: object
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Replace a document's file
      tags:
        - documents
      x-access: admin
      x-requires-pro: true
  /teams/{teamId}/documents/{documentId}/retry:
    post:
      operationId: retryDocument
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: documentId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Repeat the step that failed
      tags:
        - documents
      x-access: admin
      x-requires-pro: true
  /teams/{teamId}/drafts:
    get:
      operationId: listDrafts
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: documentId
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DraftList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List draft questions with their sources
      tags:
        - documents
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/entitlement:
    get:
      operationId: getEntitlement
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Entitlement"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get the team's subscription
      tags:
        - billing
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/gaps:
    get:
      operationId: listGaps
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: status
          schema:
            default: open
            enum:
              - open
              - resolved
            type: string
        - explode: false
          in: query
          name: cursor
          schema:
            format: int64
            minimum: 0
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GapPage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List unanswered questions
      tags:
        - gaps
      x-access: admin
      x-requires-pro: true
  /teams/{teamId}/gaps/{gapId}/resolve:
    post:
      operationId: resolveGap
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: gapId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ResolveGapRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Resolve a gap and notify those who asked
      tags:
        - gaps
      x-access: admin
      x-requires-pro: true
  /teams/{teamId}/home:
    get:
      operationId: getStaffHome
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffHome"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get the due quizzes, progress and review deck
      tags:
        - home
      x-access: member
      x-requires-pro: false
  /teams/{teamId}/invite-code:
    post:
      operationId: regenerateInviteCode
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Team"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Replace the invite code
      tags:
        - teams
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/leaderboard:
    get:
      operationId: getLeaderboard
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Leaderboard"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get the open cycle's standings
      tags:
        - leaderboard
      x-access: member
      x-requires-pro: false
  /teams/{teamId}/leave:
    post:
      operationId: leaveTeam
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Leave the team
      tags:
        - teams
      x-access: member
      x-requires-pro: false
  /teams/{teamId}/map:
    get:
      operationId: getKnowledgeMap
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - description: Defaults to the caller. Only an admin may name another member.
          explode: false
          in: query
          name: memberId
          schema:
            description: Defaults to the caller. Only an admin may name another member.
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/KnowledgeMap"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get a member's knowledge map
      tags:
        - knowledge
      x-access: member
      x-requires-pro: false
  /teams/{teamId}/map/topics/{topicId}:
    get:
      operationId: listTopicQuestions
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - description: Defaults to the caller. Only an admin may name another member.
          explode: false
          in: query
          name: memberId
          schema:
            description: Defaults to the caller. Only an admin may name another member.
            format: uuid
            type: string
        - explode: false
          in: query
          name: offset
          schema:
            format: int64
            maximum: 1000000
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 100
            minimum: 1
            type: integer
        - in: path
          name: topicId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicQuestionPage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List a topic's questions with a member's states
      tags:
        - knowledge
      x-access: member
      x-requires-pro: false
  /teams/{teamId}/members:
    get:
      operationId: listMembers
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List the active members
      tags:
        - members
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/members/{memberId}:
    delete:
      operationId: removeMember
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: regenerateInviteCode
          schema:
            type: boolean
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Remove a member
      tags:
        - members
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/members/{memberId}/history:
    get:
      operationId: getMemberHistory
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberHistory"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get a member's latest cycles and attempts
      tags:
        - overview
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/members/{memberId}/role:
    put:
      operationId: setMemberRole
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SetRoleRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Change a member's role
      tags:
        - members
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/mistakes:
    get:
      operationId: listMistakes
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - description: Defaults to the caller. Only an admin may name another member.
          explode: false
          in: query
          name: memberId
          schema:
            description: Defaults to the caller. Only an admin may name another member.
            format: uuid
            type: string
        - explode: false
          in: query
          name: offset
          schema:
            format: int64
            maximum: 1000000
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MistakePage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List a member's mistakes
      tags:
        - knowledge
      x-access: member
      x-requires-pro: false
  /teams/{teamId}/overview:
    get:
      operationId: getOverview
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Overview"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get the admin's Home
      tags:
        - overview
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/question-export:
    get:
      operationId: exportQuestions
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/octet-stream:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: OK
          headers:
            Content-Disposition:
              schema:
                type: string
            Content-Type:
              schema:
                type: string
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Download the questions in the import format
      tags:
        - transfer
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/question-import:
    post:
      operationId: importQuestions
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          multipart/form-data:
            encoding:
              file:
                contentType: application/octet-stream
            schema:
              properties:
                file:
                  contentEncoding: binary
                  contentMediaType: application/octet-stream
                  format: binary
                  type: string
              required:
                - file
              type: object
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TransferResult"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Import the rows that have no problem
      tags:
        - transfer
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/question-import/preview:
    post:
      operationId: previewImport
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          multipart/form-data:
            encoding:
              file:
                contentType: application/octet-stream
            schema:
              properties:
                file:
                  contentEncoding: binary
                  contentMediaType: application/octet-stream
                  format: binary
                  type: string
              required:
                - file
              type: object
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportPreview"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Check a CSV or XLSX file row by row
      tags:
        - transfer
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/question-import/template:
    get:
      operationId: getImportTemplate
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/octet-stream:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: OK
          headers:
            Content-Disposition:
              schema:
                type: string
            Content-Type:
              schema:
                type: string
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Download the import template
      tags:
        - transfer
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/question-reports:
    get:
      operationId: listQuestionReports
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: offset
          schema:
            format: int64
            maximum: 1000000
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionReportPage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List open reports
      tags:
        - content
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/question-reports/{reportId}/dismiss:
    post:
      operationId: dismissQuestionReport
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: reportId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Dismiss a report
      tags:
        - content
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/questions:
    get:
      operationId: listQuestions
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: offset
          schema:
            format: int64
            maximum: 1000000
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 100
            minimum: 1
            type: integer
        - description: Words that must all occur, ignoring case and accents.
          explode: false
          in: query
          name: search
          schema:
            description: Words that must all occur, ignoring case and accents.
            maxLength: 100
            type: string
        - explode: false
          in: query
          name: status
          schema:
            enum:
              - draft
              - approved
              - retired
            type: string
        - explode: false
          in: query
          name: topicId
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: sourceDocumentId
          schema:
            format: uuid
            type: string
        - description: Only questions with a changed source or a withheld translation.
          explode: false
          in: query
          name: needsReview
          schema:
            description: Only questions with a changed source or a withheld translation.
            type: boolean
        - explode: true
          in: query
          name: ids
          schema:
            items:
              type: string
            maxItems: 100
            type: array
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionPage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Search questions
      tags:
        - content
      x-access: admin
      x-requires-pro: false
    post:
      operationId: createQuestion
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuestionRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Question"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Create a question
      tags:
        - content
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/questions/{questionId}:
    get:
      operationId: getQuestion
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: questionId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Question"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get a question
      tags:
        - content
      x-access: admin
      x-requires-pro: false
    put:
      operationId: updateQuestion
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: questionId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuestionRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Question"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Edit a question
      tags:
        - content
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/questions/{questionId}/reports:
    post:
      operationId: reportQuestion
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: questionId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuestionReportRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Report a problem with a question
      tags:
        - content
      x-access: member
      x-requires-pro: false
  /teams/{teamId}/questions/{questionId}/status:
    put:
      operationId: setQuestionStatus
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: questionId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuestionStatusRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Question"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Approve, discard, retire or restore a question
      tags:
        - content
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/quiz-copies:
    post:
      operationId: copyQuizzes
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CopyQuizzesRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TransferResult"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Copy quizzes to another team
      tags:
        - transfer
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/quizzes:
    get:
      operationId: listQuizzes
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: offset
          schema:
            format: int64
            maximum: 1000000
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuizPage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List quizzes
      tags:
        - content
      x-access: admin
      x-requires-pro: false
    post:
      operationId: createQuiz
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuizRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Quiz"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Create a quiz
      tags:
        - content
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/quizzes/{quizId}:
    get:
      operationId: getQuiz
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: quizId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Quiz"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get a quiz
      tags:
        - content
      x-access: admin
      x-requires-pro: false
    put:
      operationId: updateQuiz
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: quizId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuizRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Quiz"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Edit, activate or archive a quiz
      tags:
        - content
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/quizzes/{quizId}/preview:
    get:
      operationId: previewQuiz
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: quizId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuizCards"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get a quiz's cards as staff see them
      tags:
        - home
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/receipts:
    post:
      operationId: redeemReceipt
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RedeemReceiptRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Entitlement"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Store the entitlement of a signed receipt
      tags:
        - billing
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/reminders:
    post:
      operationId: remindMembers
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RemindRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RemindResult"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Remind staff who are behind, once a day each
      tags:
        - overview
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/starter-packs:
    get:
      operationId: listStarterPacks
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StarterPackList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List the starter packs with their questions
      tags:
        - transfer
      x-access: admin
      x-requires-pro: false
    post:
      operationId: addStarterPacks
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AddStarterPacksRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TransferResult"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Add packs and activate their quizzes
      tags:
        - transfer
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/team-map:
    get:
      operationId: getTeamMap
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamMap"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Get the team map
      tags:
        - knowledge
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/team-mistakes:
    get:
      operationId: listTeamMistakes
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: offset
          schema:
            format: int64
            maximum: 1000000
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MistakePage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List the staff's mistakes
      tags:
        - knowledge
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/topics:
    get:
      operationId: listTopics
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: List topics
      tags:
        - content
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/topics/{topicId}:
    put:
      operationId: renameTopic
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: topicId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TopicRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Rename a topic
      tags:
        - content
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/topics/{topicId}/merge:
    post:
      operationId: mergeTopic
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: topicId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MergeTopicRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Merge a topic into another
      tags:
        - content
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/training-record:
    get:
      operationId: exportTrainingRecord
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
        - description: First day, in the team's timezone.
          explode: false
          in: query
          name: from
          required: true
          schema:
            description: First day, in the team's timezone.
            format: date
            type: string
        - description: Last day, inclusive.
          explode: false
          in: query
          name: to
          required: true
          schema:
            description: Last day, inclusive.
            format: date
            type: string
        - description: Omit for the whole team.
          explode: false
          in: query
          name: memberId
          schema:
            description: Omit for the whole team.
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/octet-stream:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: OK
          headers:
            Content-Disposition:
              schema:
                type: string
            Content-Type:
              schema:
                type: string
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Download the attempts of a date range
      tags:
        - transfer
      x-access: admin
      x-requires-pro: false
  /teams/{teamId}/translation-drafts:
    post:
      operationId: draftTranslation
      parameters:
        - in: path
          name: teamId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TranslationDraftRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TranslationDraft"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
          description: Error
      security:
        - bearer: []
      summary: Draft a question's translation
      tags:
        - content
      x-access: admin
      x-requires-pro: true
