export const today = {
  nothingLogged: 'Nothing logged today',
  nothingLoggedHelp: 'Start with a meal or a glucose reading.',
  add: {
    meal: { label: 'Meal', spoken: 'Add a meal' },
    glucose: { label: 'Glucose', spoken: 'Add a glucose reading' },
    exercise: { label: 'Exercise', spoken: 'Add exercise' },
    more: { label: 'More', spoken: 'More to log' },
  },
  schedule: 'Your day',
  nextAt: 'Next · {{clock}}',
  doneAt: 'Done · {{clock}}',
  nothingPlanned: 'Plan your meals',
  nothingPlannedHelp: 'They show here, to log with one tap.',
} as const;

export const energy = {
  eaten: 'Eaten',
  burned: 'Burned',
  target: 'Target',
  noTarget: 'Needs a weight',
  kcalLeft: 'kcal left',
  kcalOver: 'kcal over',
  kcalEaten: 'kcal eaten',
} as const;

/** A meal's type inside a sentence. */
export const mealNames = {
  breakfast: 'breakfast',
  lunch: 'lunch',
  dinner: 'dinner',
  snack: 'snack',
} as const;

export const meals = {
  kcal: '{{kcal}} kcal',
  quickEntry: 'Quick entry',
  log: 'Log',
  logPlanned: 'Log planned {{meal}}',
  loggedAt: '{{meal}} logged at {{clock}}',
} as const;
