export const cycleSettings = {
  title: 'Cycle rules',
  saved: 'Cycle rules saved',
  goal: {
    title: 'Goal',
    appliesNow: 'Changes apply right away.',
    requiredPerCycle: 'Quizzes required',
    requiredPerCycleHint: 'Per person, each cycle',
    accuracyGoal: 'Accuracy goal',
    accuracyGoalHint: 'On first tries',
    nothingDue: 'No quiz is due, so nothing is required for now.',
    exceedsDue_one: 'Only 1 quiz is due, so only 1 is required for now.',
    exceedsDue_other:
      'Only {{count}} quizzes are due, so only {{count}} are required for now.',
  },
  schedule: {
    title: 'Schedule',
    length: 'Cycle length',
    lengths: {daily: 'Daily', weekly: 'Weekly', fortnightly: 'Every 2 weeks'},
    weekday: 'Starts on',
    hour: 'Starts at',
    hourHint: 'Pick a time after your late shift ends.',
    timezone: 'Timezone',
    appliesNow:
      'Nobody has taken a quiz this cycle, so changes apply right away.',
    appliesNextCycle:
      'Your staff have already started this cycle, so changes apply from the next one.',
  },
  autoPilot: {
    title: 'Auto-Pilot',
    saved: 'Auto-Pilot saved',
    enable: 'Rotate quizzes for me',
    enableHint:
      'Each cycle gets fresh quizzes, starting with the ones your team misses most.',
    offHint: 'While Auto-Pilot is off, every active quiz is due.',
    activePerCycle: 'Quizzes per cycle',
    activePerCycleHint: 'At least the {{count}} you require',
    rests: 'Give people a rest',
    restsHint: 'They take turns skipping a cycle.',
    restInterval: 'Rest interval',
    restIntervalHint: 'Once every {{count}} cycles',
    startsNow: 'Nothing is due yet, so Auto-Pilot starts right away.',
    startsNextCycle: 'Changes apply from the next cycle.',
    stopsNow: 'Once you save, every active quiz is due right away.',
  },
  preview: {
    title: 'Next cycle',
    titleNow: 'This cycle',
    hint: 'The picks can change as more answers come in.',
    mistakes_zero: 'No mistakes yet',
    mistakes_one: '1 team mistake',
    mistakes_other: '{{count}} team mistakes',
    repeat: 'Repeat',
    resting_one: '1 person rests',
    resting_other: '{{count}} people rest',
    noQuizzes: 'Auto-Pilot picks from your active quizzes, and there are none.',
    tooFewQuizzes:
      'Every active quiz is picked. Activate more to get a real rotation.',
    openQuizzes: 'Open quizzes',
  },
  errors: {
    invalid_timezone:
      "Truebite doesn't know this timezone. Pick a nearby city.",
    required_exceeds_active:
      "Auto-Pilot picks fewer quizzes than this. Raise Auto-Pilot's quizzes per cycle first.",
    active_below_required:
      'Auto-Pilot must pick at least as many quizzes as you require.',
  },
};
