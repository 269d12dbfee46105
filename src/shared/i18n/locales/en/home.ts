export const home = {
  greeting: 'Hi, {{name}}',
  summary: {
    remaining_one: 'One quiz to go',
    remaining_other: '{{count}} quizzes to go',
    goalMet: 'Goal met!',
    done: 'Quizzes done',
    resting: 'Nothing required',
    completed: '{{completedCount}} of {{requiredCount}} quizzes done',
    goal: 'Goal {{goal}}',
    rank: 'Rank',
    unranked: 'Not ranked yet',
    streak: {
      daily: 'Day streak',
      weekly: 'Week streak',
      fortnightly: 'Cycle streak',
    },
  },
  due: {
    daily: 'Due today',
    weekly: 'Due this week',
    fortnightly: 'Due this cycle',
    resting: 'Optional while you rest',
  },
  quiz: {
    size: '{{count}} cards · about 1 min',
    answered: '{{answeredCount}} of {{count}} answered',
    start: 'Start',
    resume: 'Resume',
    actionLabel: '{{action}} {{title}}',
    readyOffline: 'Ready offline',
    queued: 'Waiting to send',
  },
  review: {
    title_one: 'Review 1 card',
    title_other: 'Review {{count}} cards',
    learning: 'The ones you are still learning',
    mixed: '{{count}} still to learn, then a refresher',
    known: 'Keep what you know fresh',
  },
  rest: {
    title: "You're resting this cycle",
    message: 'Nothing is required and your streak is safe. You can still play.',
  },
  win: {
    title: 'You won the last cycle!',
    action: 'See the standings',
  },
  empty: {
    title: 'No active quizzes',
    message: "When your admin activates a quiz, you'll find it here.",
  },
  errors: {},
};
