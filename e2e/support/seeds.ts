import { readFileSync } from 'node:fs';
import { newReadingChanges } from '../../core/src/glucose/readings';
import { newStore } from '../../core/test/support/records';

export const everydayFoods = JSON.parse(
  readFileSync(`${__dirname}/../../catalog/generated/everyday-foods.json`, 'utf8'),
);

/** The records of one origin that holds these readings. */
export const sensorRecords = (readings, type = 'file') => [
  {
    kind: 'glucoseOrigin',
    id: type,
    body: { type, label: 'Readings', addedAt: '2027-01-01T00:00:00+00:00' },
  },
  ...newReadingChanges(newStore().logbook, type, readings).changes,
];
