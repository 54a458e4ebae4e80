import { ALL_KINDS } from '@metabolic/core/sync/kinds';
import { memoryStorage } from '@metabolic/core/sync/storage';
import { contentsOf, newStore, testMeal } from '../../../core/test/support/records';
import { exampleOfEveryKind } from './records';

const sentAt = '2027-01-05T07:00:00Z';
const message = {
  id: 'm',
  tempId: 't',
  threadId: 'me',
  number: 1,
  from: 'coach',
  text: 'Hi',
  sentAt,
  status: 'read',
};

/** A device's stored keys, with every kind, a tombstone, a cursor and unsent records, and what they read as. */
export async function exampleStore() {
  const values = new Map();
  const store = newStore({ storage: memoryStorage(values) });
  const changes = exampleOfEveryKind();
  await store.receive(store.nextRequest(), { epoch: 'e', cursor: 30, more: false, verdicts: [], changes });
  await store.save([
    { kind: 'meal', body: testMeal('2027-01-06T00:30:00+01:00') },
    { kind: 'thread', body: { threadId: 'me', messages: [message] } },
    { kind: 'queuedMessage', body: { threadId: 'me', text: 'Still to send', turn: 1 } },
    { kind: 'deviceValue', id: 'portionUnit', body: { value: 'oz' } },
  ]);
  const missing = ALL_KINDS.filter((kind) => store.logbook.list(kind).length === 0);
  if (missing.length > 0) throw new Error(`Add an example to exampleStore.ts for: ${missing.join(', ')}`);
  return { values: Object.fromEntries(values), contents: contentsOf(store, ALL_KINDS) };
}
