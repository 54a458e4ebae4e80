export const alerts = {
  titles: { veryLow: 'Very low glucose', low: 'Low glucose', veryHigh: 'Very high glucose' },
  reading: '{{value}} at {{time}}',
  beyondRange: { low: 'Below the sensor’s range', high: 'Above the sensor’s range' },
  needsCalibration: 'The sensor needs calibration, so check with a meter if you can.',
  care: {
    veryLow:
      'This needs attention now. Follow your care plan: commonly 15 g of fast-acting carbohydrate, such as juice or glucose tablets, and a recheck in 15 minutes.',
    low: 'Follow your care plan: commonly 15 g of fast-acting carbohydrate, such as juice or glucose tablets, and a recheck in 15 minutes.',
    veryHigh:
      'Follow your care plan, which may include water and a ketone test, and check again later. If it stays this high, contact your care team.',
  },
  emergency: {
    low: 'Call emergency services if you are confused, very drowsy or unable to swallow, or if it does not come up. Take nothing by mouth if swallowing is hard, and do not drive while low.',
    high: 'Call emergency services if you are vomiting, confused, very drowsy or short of breath.',
  },
  notAnAlarm: 'This is not a medical alarm.',
  recheck: 'Add a new reading',
  correct: 'Edit reading',
  notificationsOff: 'Notifications are off, so lows and highs show only while the app is open.',
} as const;

export const evidence = {
  sensor_one: '{{count}} meal',
  sensor_other: '{{count}} meals, {{lowest}} to {{highest}}',
  meter_one: '{{count}} meal by meter',
  meter_other: '{{count}} meals by meter, {{lowest}} to {{highest}}',
  inSearch: 'Your meals with it: {{mean}}\u00a0{{unit}}\n{{summary}}',
} as const;

export const steps = {
  dismiss: 'Dismiss this step',
  dismissed: 'Step put away',
  firstReading: {
    sensor: {
      title: 'Bring in your sensor’s readings',
      text: 'Connect it, read your phone’s health data or import a file. Each meal then gets its own curve and score.',
      action: 'Connect sensor',
    },
    meter: {
      title: 'Take your first reading',
      text: 'One just before a meal and one two hours after show what that meal did.',
      action: 'Add reading',
    },
    notYet: {
      title: 'No meter yet? Start with a food',
      text: 'Look up something you eat often, and see what has a lower GI. Readings can come whenever you have them.',
      action: 'Look up a food',
    },
  },
  firstMeal: {
    title: 'What did you last eat?',
    weight: 'A rough portion is enough. The ring above then shows what is left for today.',
    glucose: 'A rough portion and the time are enough to set it beside your glucose.',
    action: 'Log that meal',
  },
  usualMeal: {
    title: 'Had {{meal}} today?',
    text: 'You usually have it around {{time}}. If you did, it takes a moment to add.',
    action: 'Log {{meal}}',
  },
  unexplainedRise: {
    title: 'Glucose rose at {{time}}. Did you eat?',
    text: 'It went up {{rise}} {{unit}}. If that was food or a drink, add it to see what it did.',
    action: 'Add a meal at {{time}}',
  },
  meterCheck: {
    later: 'Check at {{time}}',
    due: 'Time for your two-hour check',
    paired: 'You were at {{before}} before your {{meal}}. A reading two hours after shows what it did.',
    unpaired:
      'A reading two hours after your {{meal}} shows where it left you. Check before eating too, next time, to see the change.',
    remind: 'Remind me',
    reminderSet: 'Reminder set. Cancel it',
    noReminders: 'Notifications are off, so there will be no reminder.',
    notification: 'A reading now shows what your {{meal}} did.',
    action: 'Add reading',
  },
  meterPair: {
    title: 'Test one meal this week',
    text: 'Check just before you eat, and log the meal. You can then set a reminder for two hours after.',
    action: 'Add a before-meal reading',
  },
  weighIn: {
    title: 'A weigh-in, when it suits you',
    text: 'Your last was on {{day}}. One a week is enough to see the trend and keep your calorie target right.',
    action: 'Log weight',
  },
  noWeight: {
    title: 'Add your weight',
    text: 'None is on record, and your calorie target and exercise calories are worked out from it.',
    action: 'Add weight',
  },
  trySwap: {
    title: 'Worth a try: {{food}} (GI\u00a0{{gi}})',
    measured: 'In place of {{food}}, after which you averaged {{mean}} {{unit}} ({{summary}}).',
    frequent: 'In place of {{food}}, a main part of {{count}} meals in the last two weeks.',
    action: 'See alternatives',
  },
} as const;

export const insights = {
  title: 'Insights',
  views: { label: 'View', feed: 'Latest', foods: 'Your foods' },
  types: { glucose: 'Glucose', weight: 'Weight', habit: 'Habit' },
  all: 'All insights',
  earlier: 'Show earlier',
  nothingNew: 'Insights grow from your logs',
  nothingNewHelp: {
    glucose: 'Meals that stand out show here, with a recap each Monday.',
    weight: 'Your progress shows here after a week, with a recap each Monday.',
  },
  addMeal: 'Add a meal',
  withMedicines:
    'If you take insulin or another medication that lowers glucose, ask your care team before changing what you eat.',
  sampleUnused: 'Sample data is left out here. It says nothing about you.',
  swap: 'Try next time',
  swapTo: '{{food}} · GI\u00a0{{gi}}',
  swapFrom: 'in place of {{food}} · GI\u00a0{{gi}}',

  alert: {
    title_one: '{{kind}}',
    title_other: '{{kind}}, {{count}} alerts',
    readings_one: 'Your reading was {{readings}}.',
    readings_other: 'Your readings were {{readings}}.',
    low: 'If lows keep coming, your care team will want to know.',
    high: 'If this keeps happening, your care team will want to know.',
  },
  sharpMeal: {
    title: 'Up {{rise}} {{unit}} after {{meal}}',
    titleBeyond: 'Up over {{rise}} {{unit}} after {{meal}}',
    snack: 'a snack',
    sensor: 'Glucose reached {{reached}} after {{time}}.',
    beyond: 'Glucose went above the sensor’s range.',
    meter: 'Your meter read {{reached}} after {{time}}.',
    tips: {
      drink: 'Sugar in a drink is taken up fast. Water or an unsweetened drink would leave it out.',
      portion: 'A smaller portion, or a short walk afterwards, often softens a rise.',
      littleCarb: 'The meal had little carbohydrate, so something else may have played a part.',
    },
  },
  gentleMeal: {
    title: 'A gentler {{meal}} than usual',
    text: 'The change was {{change}} {{unit}}, against your usual {{mean}} ({{summary}}). It may be worth having again.',
  },
  swapResult: {
    titles: {
      gentler: 'Your swap looks gentler',
      alike: 'Your swap came out much the same',
      sharper: 'Your swap was not gentler',
    },
    text: 'The average rise after your meals with each, in {{unit}}. Portions and the rest of the plate count too.',
  },
  glucoseWeek: {
    title: 'Your week in glucose',
    inRange: 'In range',
    average: 'Average',
    below: 'Under {{low}}',
    sensor: '{{period}}, from {{days}} days of readings in {{unit}}.',
    before: 'The week before was {{percent}}% in range.',
    meter: '{{period}}: your meter’s averages, in {{unit}}.',
    meterTag: '{{tag}}, {{count}} readings',
    sharpest: '{{meal}} had the largest rise: {{mean}} on average ({{summary}}).',
  },
  habitWeek: {
    title: 'Your week in habits',
    days: 'Days logged',
    kcal: 'kcal a day',
    carbs: 'Carbs a day',
    exercise: 'Days active',
    average: 'The average is of the {{count}} days with all three meals logged.',
    target: 'Your target was {{target}} kcal, before exercise.',
    veryLow:
      'They averaged under {{kcal}} kcal. If that was everything, it is worth raising with a health professional.',
  },
  period: '{{from}} to {{to}}',
  weight: {
    down: 'Down {{change}} since {{day}}',
    up: 'Up {{change}} since {{day}}',
    steady: 'Steady since {{day}}',
    reached: 'You reached your target',
    holding: 'Holding your target',
    below: 'Below your target',
    toGo: 'You weighed {{weight}}, {{toGo}} from your target of {{target}}.',
    there: 'You weighed {{weight}}, and your target is {{target}}.',
    further: 'Weight moves from day to day, so the trend over weeks says more.',
    newGoal:
      'Your calorie target is still set for losing weight. To stay here, choose the Glucose goal in Profile.',
    cautions: {
      underweight:
        'That is under the healthy range for your height, and worth raising with a health professional.',
      fast: 'That is a fast pace, and worth mentioning to a health professional.',
    },
  },
} as const;

export const yourFoods = {
  intro:
    'The average rise after your meals with each food, in {{unit}}, over the last {{days}} days. Portions, activity and medications count too, and one meal can be chance.',
  levels: { gentle: 'Gentle rise', moderate: 'Moderate rise', sharp: 'Sharp rise' },
  gentlestMeals: 'Gentlest meals',
  sharpestMeals: 'Sharpest meals',
  nearlyKnown: 'One more meal to go',
  nearlyKnownHelp: 'One response can be chance, so a food gets its figure after three meals.',
  emptyTitle: 'Learn which foods suit you',
  emptyMessage:
    'A food shows here once it has been a main part of three meals with glucose around them: a sensor’s curve, or a meter reading before and two hours after.',
} as const;
