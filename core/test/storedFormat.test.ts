import { expect, test } from 'bun:test';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { rulesOf } from '../src/sync/kinds';
import { memoryStorage } from '../src/sync/storage';
import { contentsOf, newStore } from './support/records';

const FIXTURES = join(import.meta.dir, 'fixtures');

test.each(readdirSync(FIXTURES).filter((name) => name.startsWith('store-')))(
  '%s, as its release wrote it, opens whole',
  async (name) => {
    const { values, contents } = await Bun.file(join(FIXTURES, name)).json();
    const store = newStore({ storage: memoryStorage(new Map(Object.entries(values))) });
    expect(contentsOf(store, Object.keys(contents.entries))).toEqual(contents);

    // An edit passes each through today's schema, which must accept it and keep every field.
    for (const [kind, entries] of Object.entries(contents.entries)) {
      for (const { id: _id, ...body } of entries)
        expect(rulesOf(kind).schema.parse(body)).toMatchObject(body);
    }
  },
);
