export const welcome = {
  skip: 'Skip',
  start: 'Get started',
  position: 'Panel {{place}} of {{count}}',
  meals: {
    title: 'Log a meal in seconds',
    text: 'Find a food, pick a portion, and see its calories, carbs and glycemic index.',
  },
  glucose: {
    title: 'See what each meal does',
    text: 'Put your glucose beside your meals, and find swaps with a lower glycemic index.',
  },
  coach: {
    title: 'Talk it over with a coach',
    text: 'Ask a question or book an appointment. Your logs stay private unless you share them.',
  },
} as const;

export const signIn = {
  phoneTitle: 'What’s your number?',
  phoneText: 'We’ll text you a code to sign in or sign up. No password needed.',
  country: 'Country',
  chosenCountry: 'Country: {{name}}',
  findCountry: 'Search by name or code',
  noCountry: 'No country matches',
  noCountryHelp: 'Try its name in English, or its calling code, such as +44.',
  phone: 'Mobile number',
  send: 'Send code',
  codeTitle: 'Enter your code',
  codeText: 'We texted {{length}} digits to {{phone}}.',
  code: 'Sign-in code',
  verify: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{time}}',
  resent: 'A new code is on its way. The earlier one no longer works.',
  changeNumber: 'Use another number',
  lockedTitle: 'Sign-in is locked',
  lockedText: 'After 5 wrong codes, {{phone}} is locked for 10 minutes to keep the account safe.',
  lockLeft: 'to wait',
  unlockedTitle: 'You can try again',
  unlockedText: 'We’ll text a new code to {{phone}}.',
  ended: {
    expired: 'You were signed out. Sign in with the same number, and anything not yet sent will be kept.',
    deleted: 'Your account was deleted, and its data has been erased from this device.',
  },
  phoneProblems: {
    missing: 'Enter your mobile number.',
    tooShort: 'That is too short for a number in this country ({{country}}).',
    tooLong: 'That is too long for a number in this country ({{country}}).',
    notAPhone: 'That does not look like a mobile number. Check it and the country.',
  },
  failures: {
    incomplete: 'Enter all {{length}} digits.',
    wrongCode: 'That code is not right. Check the text and try again.',
    expired: 'That code has expired. Ask for a new one.',
    tooMany: 'Too many codes have been sent. Try again in {{wait}}.',
    notSent: 'The text could not be sent. Check the number, or try again in a moment.',
    unreachable: 'Signing in needs a connection. Check yours and try again.',
    other: 'Something went wrong on our side. Try again in a moment.',
  },
} as const;

export const onboarding = {
  position: 'Step {{place}} of {{count}}',
  finish: 'Finish',
  signedInAs: 'Signed in as {{phone}}',
  contact: { title: 'What’s your name?', text: 'It is what your coach will call you.' },
  body: { title: 'Height and weight', text: 'They set your daily calorie target.' },
  goal: { title: 'What matters most?', text: 'You can change this at any time.' },
  access: { title: 'Nearly there', text: 'Allow these now, or later.' },
  allow: 'Allow',
  health: {
    title: 'Health data',
    allow: 'Allow health data',
    reason: 'Brings in your workouts and glucose, so you need not type them.',
    denied: 'You can still log exercise and glucose by hand.',
    unavailable: 'This device has none to share. You can log exercise and glucose by hand.',
    hidden: 'Apple Health keeps your answer private. Whatever you allowed will come in.',
  },
  notifications: {
    title: 'Notifications',
    allow: 'Allow notifications',
    reason: 'Reminders for doses, meals and sleep, and a word when glucose is low or high.',
    denied: 'Reminders and glucose alerts will show only inside the app.',
    unavailable: 'This device cannot show them. Your schedule still shows on Today.',
  },
  enableInBrowser: 'Enable in Settings: look for this site’s permissions in your browser.',
  statuses: { granted: 'Allowed', asked: 'Asked', denied: 'Not allowed', unavailable: 'Not available' },
} as const;

export const disclaimer = {
  title: 'This is not medical advice',
  advice:
    'Targets, insights and coaching here are for information only. They do not replace a health professional’s advice.',
  treatment:
    'Don’t change a medication or work out a dose from this app. If you take insulin, are pregnant or have had an eating disorder, talk to your care team before changing how you eat.',
  emergency:
    'Glucose alerts are not a medical alarm, and can be late or missing. In an emergency, call your emergency number.',
  accept: 'I am 18 or older, and I accept this',
  accepted: 'You accepted this on {{date}}.',
} as const;

export const profile = {
  name: 'Name',
  email: 'E-mail (optional)',
  units: 'Units',
  unitSystems: { metric: 'cm and kg', imperial: 'ft/in and lb' },
  height: 'Height',
  heightFeet: 'Height, feet',
  heightInches: 'Height, inches',
  feetAndInches: '{{feet}} ft {{inches}} in',
  weight: 'Weight',
  birthYear: 'Birth year (optional)',
  sex: 'Sex (optional)',
  sexes: { female: 'Female', male: 'Male', other: 'Other' },
  whyAgeAndSex: 'Age and sex make your calorie target more exact.',
  goal: 'Goal',
  goals: {
    weight: { title: 'Weight', detail: 'A steady daily calorie target' },
    glucose: { title: 'Glucose', detail: 'Gentler rises after meals' },
    both: { title: 'Both', detail: 'Weight and glucose together' },
  },
  targetWeight: 'Target weight',
  optionalTargetWeight: 'Target weight (optional)',
  target: {
    daily: '{{kcal}} kcal a day',
    hold: 'About {{hold}} holds your weight steady.',
    lose: '{{hold}} to hold your weight, less {{less}} to lose it.',
    withheld: 'Nothing is taken off, since your weight is already low for your height.',
    floored: 'The target never goes under {{floor}}.',
    noLower: 'Your target is not below your weight. To hold steady, choose Glucose.',
    rough: 'A rough figure, until you add your birth year and sex.',
    how: 'How it’s worked out',
    method:
      'The Mifflin-St Jeor equation estimates what you burn at rest from your height, weight, age (45 if not given) and sex. That is multiplied by 1.3 for daily life. Exercise that you log is added on top.',
  },
  measuresWith: 'How do you measure glucose?',
  waysToMeasure: { sensor: 'Sensor', meter: 'Meter', notYet: 'Not yet' },
  glucoseUnit: 'Glucose unit',
  glucoseExample: 'A reading looks like {{reading}}.',
  problems: {
    name: 'Enter your name.',
    email: 'Enter an address like name@example.com, or leave this blank.',
    height: 'Enter your height.',
    feet: 'Enter whole feet here, and the inches beside them.',
    inches: 'Enter 0 to 11 inches. 12 inches make another foot.',
    weight: 'Enter your weight.',
    birthYear: 'Enter a year from {{min}} to {{max}}.',
    minor: 'This app is for people aged {{age}} or older.',
    goal: 'Choose a goal.',
    target: 'Enter a target weight.',
    underweight: 'That would be underweight for your height. Choose {{lowest}} or more.',
    disclaimer: 'Please accept this to finish.',
  },
  sections: {
    contact: 'You',
    body: 'Body',
    goal: 'Goal',
    glucose: 'Glucose',
    data: 'Your data',
    account: 'Account',
  },
  saved: 'Profile saved',
  exports: {
    everything: { title: 'Export everything', detail: 'Profile, logs and messages, as JSON' },
    meals: { title: 'Export meals', detail: 'For a spreadsheet, as CSV' },
    glucose: { title: 'Export glucose', detail: 'For a spreadsheet, as CSV' },
    preparing: 'Preparing your file',
    failed: 'The file could not be made. Check that your phone has free space, then try again.',
    deviceOnly: 'You are offline, so this holds what is on this device.',
  },
  deletion: {
    start: 'Delete account',
    title: 'Delete your account?',
    message:
      'This erases your profile, logs, messages and bookings from our server and your devices. It cannot be undone, so export anything that you want to keep first.',
    confirm: 'Delete everything',
    offline: 'Deleting your account needs a connection. Nothing on this device was erased.',
    failed: 'Your account could not be deleted, and nothing was erased. Try again in a moment.',
  },
} as const;

export const about = {
  version: 'Version {{version}}',
  sources: 'Where the figures come from',
  modelLabelled:
    'The matching of foods to their nutrient and GI figures is model-labelled: a language model chose each match. Each food with a GI names the food that was tested.',
} as const;
