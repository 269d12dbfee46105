export const knowledge = {
  segments: {
    topics: 'Topics',
    mistakes: 'Mistakes',
    map: 'Team map',
    leaderboard: 'Leaderboard',
  },
  states: {known: 'Known', learning: 'Learning', unasked: 'Not asked yet'},
  counts: {
    known_one: '{{count}} known',
    known_other: '{{count}} known',
    learning_one: '{{count}} learning',
    learning_other: '{{count}} learning',
    unasked_one: '{{count}} not asked',
    unasked_other: '{{count}} not asked',
  },
  map: {
    ownSummary: 'You know {{knownCount}} of {{questionCount}}',
    memberSummary: 'Knows {{knownCount}} of {{questionCount}}',
    noQuestions: 'No questions yet',
    rule: 'A question is known after two right answers in a row.',
    emptyTitle: 'No topics yet',
    emptyMessage: 'Topics appear here once the team has questions.',
  },
  topic: {
    emptyTitle: 'No questions in this topic',
    emptyMessage: 'Approved questions will appear here.',
  },
  mistakes: {
    wrongCount: '{{wrongCount}} of {{answerCount}} wrong',
    team: 'Team',
    choosePerson: 'Choose a person',
    emptyTitle: 'No mistakes',
    emptyOwn: 'Questions you get wrong land here, so you can learn them.',
    emptyMember: 'Questions this person gets wrong will appear here.',
    emptyTeam:
      'Once your staff take a quiz, the questions they miss appear here.',
  },
  teamMap: {
    teamRow: 'Team',
    belowGoal_one: '{{topics}} is below your {{goal}}% goal',
    belowGoal_other: '{{topics}} are below your {{goal}}% goal',
    topicBelowGoal: '{{topic}}, below goal',
    cell: '{{name}}, {{topic}}: {{percent}} known',
    caption:
      'Percent known: right twice in a row. Tap a cell to see its questions.',
    noStaffTitle: 'No staff yet',
    noStaffMessage: 'Invite your team to see who knows what, side by side.',
    invite: 'Invite staff',
    noTopicsMessage: 'Add questions, and each topic becomes a column here.',
    addQuestions: 'Add questions',
  },
  errors: {},
};
