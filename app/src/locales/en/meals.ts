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
  ofKcal: 'of {{kcal}} kcal',
  allowance: 'Target {{target}} + burned {{burned}}',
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
  nutrient: '{{name}}\u00a0{{grams}}\u00a0g',
  ounces: '{{ounces}} oz',
  add: 'Add a meal',
  span: 'Period',
  spans: { day: 'Day', week: 'Week' },
  none: 'No meals logged',
  noneTodayHelp: 'Add what you eat, and the totals fill in here.',
  nonePastHelp: 'You can still add what you ate that day.',
  quickEntryGap: 'Quick entries add no protein, fat or fibre.',
  guideNote:
    'The gram amounts are a general guide from your calorie target. Your care team’s advice comes first.',
  lookUp: 'Look up a food',
  lookUpHelp: 'See its GI and lower-GI swaps',
  optionsFor: 'Options for {{meal}} at {{clock}}',
  copyToToday: 'Copy to today',
  copyToDay: 'Copy to another day',
  copied: '{{meal}} copied: {{when}}',
  planAgain: 'Plan this again',
  deleted: '{{meal}} deleted',
  gone: 'This meal has been deleted',
} as const;

export const mealLoad = {
  whole: 'Load {{load}}',
  part: 'Load {{load}}+',
  none: 'Load not known',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  unrated: 'No GI for {{grams}} g of carbs',
} as const;

export const mealWeek = {
  range: '{{from}} – {{to}}',
  previous: 'Previous week',
  next: 'Next week',
  none: 'No meals this week',
  noneHelp: 'Log a meal, and each day shows here against your target.',
  notLogged: 'nothing logged',
  kcal: {
    title: 'Calories',
    amount: '{{amount}} kcal',
    aDay: 'kcal a day on average',
    target: 'Dashed line: your target, {{amount}} kcal',
  },
  carbs: {
    title: 'Carbs',
    amount: '{{amount}} g of carbs',
    aDay: 'g a day on average',
    target: 'Dashed line: the guide amount, {{amount}} g',
  },
  averageDay: 'An average day',
  averagedOver_one: 'From the one day with a meal logged.',
  averagedOver_other: 'From the {{count}} days with a meal logged.',
} as const;

export const mealPlans = {
  title: 'Week plan',
} as const;
