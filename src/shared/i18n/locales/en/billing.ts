export const billing = {
  proName: 'Truebite Pro',
  headline: 'Let your manuals do the teaching',
  benefits: {
    documents: {
      title: 'Questions from your documents',
      subtitle: 'Upload a manual, approve the drafts',
    },
    assistant: {
      title: 'An assistant for your staff',
      subtitle: 'Answers that name their source',
    },
    autoPilot: {
      title: 'Auto-Pilot',
      subtitle: 'Fresh quizzes and rest periods',
    },
  },
  upgrade: 'Upgrade {{teamName}}',
  renew: 'Renew Pro',
  restore: 'Restore purchase',
  notNow: 'Not now',
  askAdmin: 'Ask your admin to upgrade {{teamName}} to Pro.',
  gotIt: 'Got it',
  upgraded: '{{teamName}} is on Pro',
  locked: {
    action: 'See what Pro includes',
    documents: {
      title: 'Documents come with Pro',
      message: 'Upload a manual and get draft questions from it.',
    },
    assistant: {
      title: 'The assistant comes with Pro',
      message: "Ask anything and get the answer from your team's documents.",
    },
    gaps: {
      title: 'Gaps come with Pro',
      message: "See what your staff ask that your documents don't cover.",
    },
    autoPilot: {
      title: 'Auto-Pilot comes with Pro',
      message: 'It picks fresh quizzes each cycle and schedules rests.',
    },
  },
  activation: {
    title: 'Enter your activation code',
    message:
      'To get a code, send your team ID to whoever provides Truebite to you.',
    field: 'Activation code',
    submit: 'Activate Pro',
  },
  teamId: {
    label: 'Team ID',
    copy: 'Copy team ID',
    copied: 'Team ID copied',
  },
  subscription: {
    title: 'Subscription',
    currentPlan: 'Current plan',
    free: 'Free',
    freeDetail: 'Quizzes, the leaderboard and knowledge maps for everyone.',
    activeUntil: 'Active until {{date}}',
    active: 'Active',
    lapsed:
      'Pro ended on {{date}}. Your questions and documents are kept, and Auto-Pilot is off.',
    included: 'Included in your plan',
    offered: 'Pro adds',
  },
  errors: {
    pro_required: 'This needs Truebite Pro.',
    receipt_invalid:
      "That code isn't valid. Check that you copied all of it, then try again.",
    receipt_wrong_team: 'That code belongs to another team.',
    receipt_expired: 'That code has expired. Ask for a new one.',
    billing_refused: "The purchase was declined. Your plan hasn't changed.",
    billing_unreachable:
      "Billing isn't responding. Your plan hasn't changed; try again later.",
    nothing_to_restore: 'No earlier purchase was found for this team.',
  },
};
