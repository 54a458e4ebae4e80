export const health = {} as const;

export const notifications = {
  channels: { doses: 'Medication', reminders: 'Reminders', glucose: 'Glucose alerts' },
  taken: 'Taken',
  skip: 'Skip',
  hiddenDose: 'Unlock to see which',
} as const;
