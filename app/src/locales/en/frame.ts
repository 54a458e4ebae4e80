export const common = {
  appName: 'Metabolic Wellness',
  back: 'Back',
  next: 'Next',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  done: 'Done',
  undo: 'Undo',
  retry: 'Try again',
  loading: 'Loading',
  saveFailed: 'That could not be saved. Check that your phone has free space, then try again.',
  discardTitle: 'Discard what you entered?',
  discardMessage: 'It has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  enableInSettings: 'Enable in Settings',
  informationalOnly: 'For information only. This does not replace a health professional’s advice.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your saved logs are safe on this device.',
} as const;

export const tabs = {
  Today: 'Today',
  Meals: 'Meals',
  Glucose: 'Glucose',
  Health: 'Health',
  Coach: 'Coach',
  Inbox: 'Inbox',
  Slots: 'Slots',
  unread: '{{tab}}, {{count}} unread',
} as const;

export const mealTypes = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
} as const;

export const nutrients = {
  carbs: 'Carbs',
  protein: 'Protein',
  fat: 'Fat',
  fiber: 'Fibre',
  grams: '{{grams}} g',
  ofGrams: 'of {{grams}} g',
  unknown: 'Unknown',
  kcal: 'kcal',
} as const;

export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursMinutes: '{{hours}} h {{minutes}}',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  ago: '{{elapsed}} ago',
  justNow: 'just now',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  chooseDay: 'Choose a day',
  chooseDayFrom: '{{day}}. Choose a day',
} as const;

export const fields = {
  date: 'Date',
  time: 'Time',
  weekdays: 'Days',
  required: 'Enter a number.',
  notANumber: 'Use digits only, such as 82.5.',
  ambiguous: 'That could be read in two ways. Leave out the thousands separator, or use fewer decimals.',
  notWhole: 'Enter a whole number.',
  outOfRange: 'Enter {{min}} to {{max}}.',
  tooLong: 'Use at most {{max}} characters.',
  unstorable: 'This holds a character that cannot be saved. Please type it again.',
  inFuture: 'That time has not come yet.',
  noWeekday: 'Choose at least one day.',
} as const;

export const account = {
  menu: 'Your account',
  profile: 'Profile',
  devices: 'Devices',
  about: 'About',
  signOut: 'Sign out',
  signOutAnyway: 'Sign out anyway',
  unsentTitle_one: '{{count}} change or message has not been sent yet',
  unsentTitle_other: '{{count}} changes or messages have not been sent yet',
  unsentMessage:
    'Unsent changes stay on this device, and are sent when you sign in here again with the same number.',
  restoringTitle: 'Fetching your logs',
  restoringMessage: 'This takes a moment on a new device.',
  restoringOffline: 'Your logs will arrive as soon as you are back online.',
  otherTabTitle: 'Open in another tab',
  otherTabMessage:
    'To keep your logs safe, the app runs in one tab at a time. Reload this page to use it here.',
} as const;

export const sync = {
  offline: 'Offline',
  waiting: '{{count}} waiting to send',
  refused_one: '{{count}} log was not accepted',
  refused_other: '{{count}} logs were not accepted',
  refusedTitle: 'Not accepted',
  refusedHelp: 'These are on this device only. Edit one to send it again, or discard it.',
  kinds: {
    profile: 'Profile',
    customFood: 'Custom food',
    meal: 'Meal',
    mealPlan: 'Planned meal',
    typedReading: 'Glucose reading',
    sensorDay: 'Sensor readings',
    exercise: 'Exercise',
    sleep: 'Sleep',
    stress: 'Stress',
    weight: 'Weight',
    bloodPressure: 'Blood pressure',
    pulse: 'Pulse',
    medication: 'Medication',
    dose: 'Dose',
  },
  otherKind: 'Setting',
  noneRefused: 'Everything has been accepted',
  discardTitle: 'Discard this log?',
  discardMessage: 'If the server has an earlier version, that one comes back.',
} as const;
