export const settings = {
  sections: {people: 'People', training: 'Training', team: 'Team and account'},
  rows: {
    memberCount_one: '1 person',
    memberCount_other: '{{count}} people',
    inviteCode: 'Code {{code}}',
    cycleRules_one: '{{length}} · 1 quiz · {{goal}} goal',
    cycleRules_other: '{{length}} · {{count}} quizzes · {{goal}} goal',
    on: 'On',
    off: 'Off',
    proOnly: 'Included with Pro',
    trainingRecord: 'Training record',
    trainingRecordHint: 'Export who took what, and when',
    subscription: 'Subscription',
    freePlan: 'Free plan',
    proPlan: 'Pro',
    proPlanUntil: 'Pro until {{date}}',
  },
  invite: {
    title: 'Invite staff',
    code: 'Invite code',
    copy: 'Copy code',
    copied: 'Code copied.',
    share: 'Share invite',
    shareText:
      'Join {{teamName}} on Truebite: {{url}}\nOr enter this code in the app: {{code}}',
    qrLabel: 'QR code to join {{teamName}}',
    qrHint: 'Staff scan this with their camera to join {{teamName}}.',
    regenerate: 'Get a new code',
    regenerateTitle: 'Replace the invite code?',
    regenerateMessage:
      'The current code, link and QR code stop working. Everyone who has joined stays in the team.',
    regenerateConfirm: 'Replace code',
    regenerated: 'Your new code is ready.',
  },
  members: {
    title: 'Members',
    search: 'Search by name',
    you: '{{name}} (you)',
    summary: '{{role}} · joined {{date}}',
    actions: 'Actions for {{name}}',
    emptyTitle: "It's just you so far",
    emptyMessage: 'Share your invite, and people show up here as they join.',
    onlyAdmin: "You're the only admin. Make someone else an admin first.",
  },
  setRole: {
    admin: {
      action: 'Make admin',
      hint: 'Can edit content, rules and members',
      title: 'Make {{name}} an admin?',
      message:
        "Admins see every answer and everyone's results, and can change or delete the team. They aren't ranked.",
      done: '{{name}} is now an admin.',
    },
    staff: {
      action: 'Make staff',
      hint: 'Takes quizzes and is ranked',
      title: 'Make {{name}} staff?',
      message:
        "Staff take quizzes and are ranked, and can't manage the team. Only an admin can undo this.",
      done: '{{name}} is now staff.',
    },
  },
  remove: {
    action: 'Remove from team',
    title: 'Remove {{name}}?',
    message:
      'They lose access right away, and their results show as “Former member”.',
    record: 'Save their training record first',
    recordHint: "You can't export it under their name afterwards.",
    regenerate: 'Also replace the invite code',
    regenerateHint:
      'This keeps them from joining with another account. Invites you already shared stop working.',
    confirm: 'Remove',
    done: '{{name}} was removed.',
  },
  details: {title: 'Team details', saved: 'Team details saved.'},
  leave: {
    action: 'Leave team',
    title: 'Leave {{teamName}}?',
    message:
      'Your results will show as “Former member”. You can come back as staff with an invite code.',
    unsentResults_one:
      "1 result hasn't been sent yet and is lost if you leave.",
    unsentResults_other:
      "{{count}} results haven't been sent yet and are lost if you leave.",
    confirm: 'Leave',
    done: 'You left {{teamName}}.',
    lastAdminTitle: "You're the only admin",
    chooseAdmin: 'Choose an admin',
  },
  deleteTeam: {
    action: 'Delete team',
    title: 'Delete {{teamName}}?',
    message:
      "This erases its questions, documents and results for everyone, and ends any Pro plan. It can't be undone.",
    name: 'Team name',
    nameHint: 'Type “{{teamName}}” to confirm.',
    confirm: 'Delete for everyone',
    done: '{{teamName}} was deleted.',
  },
  errors: {
    last_admin:
      'A team needs an admin. Make someone else an admin first, or delete the team.',
    team_name_mismatch: "That isn't the team's name.",
  },
};
