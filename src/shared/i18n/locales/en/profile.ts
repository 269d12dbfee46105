export const profile = {
  title: 'Profile',
  sections: {
    preferences: 'Preferences',
    notifications: 'Notifications',
  },
  name: {change: 'Change name', saved: 'Name saved.'},
  email: {
    confirm: 'Confirm your e-mail',
    confirmHint: 'Enter the code we sent you',
    sheetMessage:
      'Enter the code we sent to {{email}}. A code works for 10 minutes.',
    submit: 'Confirm',
    resend: 'Send a new code',
    confirmed: 'E-mail confirmed.',
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    setHint: 'For now you sign in by e-mail',
    current: 'Current password',
    message: 'A new password signs you out on other phones.',
  },
  language: {title: 'Language', system: 'Same as phone'},
  theme: {
    title: 'Theme',
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
  notifications: {
    quizDue: {title: 'New quizzes', hint: 'When a cycle starts'},
    reminder: {title: 'Reminders', hint: "When you haven't met the goal yet"},
    winner: {title: 'Winners', hint: 'When a cycle ends'},
    gap: {
      title: 'Unanswered questions',
      hint: "When the documents don't cover a question",
    },
    teamActivity: {
      title: 'Team activity',
      hint: 'New members, reported questions and failed documents',
    },
  },
  signOut: {
    action: 'Sign out',
    unsentTitle: 'Sign out with unsent results?',
    unsentMessage_one:
      "1 result is still waiting to be sent. It stays on this phone until you sign in here again, and won't be ranked if the cycle ends first.",
    unsentMessage_other:
      "{{count}} results are still waiting to be sent. They stay on this phone until you sign in here again, and won't be ranked if the cycle ends first.",
    confirm: 'Sign out anyway',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      "This erases your account, answers and messages from every team and from this phone. Past leaderboards keep a row without your name. It can't be undone.",
    confirm: 'Delete my account',
    done: 'Your account was deleted.',
    lastAdminTitle_zero: "You're a team's only admin",
    lastAdminTitle_one: "You're the only admin of {{teamNames}}",
    lastAdminTitle_other: "You're the only admin of {{teamNames}}",
    lastAdminMessage_one:
      'Open Settings in that team, and make someone else an admin or delete the team. Then come back here.',
    lastAdminMessage_other:
      'Open Settings in each team, and make someone else an admin or delete the team. Then come back here.',
  },
  errors: {},
};
