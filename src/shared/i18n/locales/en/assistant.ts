export const assistant = {
  segments: {chat: 'Chat', gaps: 'Gaps'},
  chat: {
    placeholder: 'Ask about your restaurant',
    send: 'Send',
    searching: 'Checking your documents…',
    sourceWithPage: '{{fileName}} · page {{page}}',
    sourceRemoved: 'This document has since been removed.',
    showPassage: 'Show the whole passage',
    hidePassage: 'Show less',
    remaining_one: '1 question left today',
    remaining_other: '{{count}} questions left today',
    limitReached:
      "You've used today's questions. You can ask again on {{weekday}} at {{time}}.",
    empty: {
      title: 'Ask anything about the job',
      message:
        "Answers come from your team's documents and show where they were found. If something is missing, your admin sees the question, without your name.",
    },
    noDocuments: {
      title: 'No documents yet',
      adminMessage:
        'Upload a manual, menu or checklist, and your staff can ask about it here.',
      staffMessage:
        'Ask anyway: your admin sees the question, without your name, and can add what you need.',
    },
    notSetUp: {
      title: "The assistant isn't set up",
      adminMessage:
        'Ask whoever runs your Truebite server to connect a text model.',
      staffMessage: 'For now, take your questions to your manager.',
    },
  },
  uploadDocument: 'Upload a document',
  gaps: {
    status: {open: 'Open', resolved: 'Resolved'},
    askCount_one: 'Asked once',
    askCount_other: 'Asked {{count}} times',
    reason: {
      not_covered: 'Not in your documents',
      model_unavailable: 'Assistant was unavailable',
    },
    resolvedChip: 'Resolved',
    resolve: 'Resolve',
    resolveLabel: 'Resolve: {{question}}',
    resolveTitle: 'Resolve this gap',
    link: 'Link a document',
    linkHint: 'Choose the one that now has the answer',
    write: 'Write a question',
    writeHint: 'Teach the answer in a quiz',
    markResolved: 'Mark as resolved',
    markResolvedHint: "You've handled it another way",
    noDocuments: 'None of your documents is ready yet.',
    resolved: 'Resolved. Everyone who asked will be told.',
    empty: {
      open: {
        title: 'No unanswered questions',
        message:
          "When your documents can't answer someone, their question shows up here.",
      },
      resolved: {
        title: 'Nothing resolved yet',
        message: 'The gaps you resolve are kept here.',
      },
    },
  },
  errors: {
    model_not_configured:
      "AI features aren't set up on your Truebite server yet.",
    model_unavailable: "The AI model isn't responding. Try again in a moment.",
    question_limit_reached: "You've used today's questions. Try again later.",
  },
};
