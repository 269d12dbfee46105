export const leaderboard = {
  title: 'Leaderboard',
  period: {
    daily: 'Today',
    weekly: 'This week',
    fortnightly: 'These two weeks',
  },
  endsAt_one: 'Ends {{day}} at {{time}}',
  endsAt_other: 'Ends {{day}} at {{time}}',
  dateRange: '{{first}} – {{last}}',
  status: {
    met_goal: 'Goal met',
    below_goal: 'Below goal',
    incomplete: 'Incomplete · {{quizCount}} of {{requiredCount}}',
    resting: 'Resting',
    nothing_due: 'Nothing due',
    former: 'Not ranked',
  },
  you: 'You',
  score: '{{accuracy}} · {{duration}}',
  rankedEntry: 'Rank {{rank}}, {{name}}, {{accuracy}} correct in {{duration}}',
  rule_one:
    'Finish 1 quiz to be ranked. Accuracy comes first, and time breaks ties. Only first tries count.',
  rule_other:
    'Finish {{count}} quizzes to be ranked. Accuracy comes first, and time breaks ties. Only first tries count.',
  empty: {
    title: 'No attempts this cycle yet.',
    staffMessage: 'Be the first on the board.',
    staffAction: 'Go to my quizzes',
    adminMessage: 'Ranks appear here as your staff finish their quizzes.',
    nothingDueMessage: 'Ranks appear here once there is a quiz to take.',
    nothingDueAction: 'Activate a quiz',
    noStaffAction: 'Invite your staff',
  },
  nobodyRanked: {
    open: 'First place is still open',
    closed: 'No winner this time',
  },
  past: {
    tab: 'Past winners',
    noWinner: 'No winner',
    emptyTitle: 'No winners yet',
    emptyMessage: 'The first winner is named when this cycle ends.',
  },
  standings: {
    title: 'Final standings',
    emptyTitle: 'Nobody took part in this cycle.',
  },
  errors: {},
};
